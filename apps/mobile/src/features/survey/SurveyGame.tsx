import { getStamps } from '@salon/contract/stamps';
import { Answer, type Ticket } from '@salon/contract/tickets';
import { countCharacters } from '@salon/domain/text/characters';
import { MAX_COMMENT_CHARACTERS, QUESTIONS, type Score, scoreTotal } from '@salon/domain/visits/survey';
import { router, useLocalSearchParams } from 'expo-router';
import Stamp from 'lucide-react-native/icons/stamp';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, Suspense, useEffect, useState } from 'react';
import * as v from 'valibot';
import { useApiQuery } from '../../data/queries';
import { useStrings } from '../../strings/language';
import { surveyStrings } from '../../strings/survey';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Face } from '../../ui/Face';
import { Inline } from '../../ui/layout';
import { Motion } from '../../ui/Motion';
import { Screen } from '../../ui/Screen';
import { Stub } from '../../ui/Slip';
import { Loading } from '../../ui/states';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { visitsThisMonth } from '../stamps/this-month';
import { useStoreNamer } from '../stores/use-stores';
import { backToSurvey } from '../tickets/back-to-survey';
import { cancelSurveyAlert } from '../tickets/survey-alert';
import { useSubmit } from '../tickets/use-submit';
import { useOpenTickets } from '../tickets/use-tickets';
import { useWhose } from '../tickets/whose';
import { AnswerStrip } from './AnswerStrip';
import { dropSurveyDraft, keepSurveyDraft, surveyDrafts } from './draft';
import { QuestionStub } from './QuestionStub';

function Thanks({ scores }: { scores: Score[] }): ReactNode {
  const t = useStrings(surveyStrings);
  return (
    <Inline gap="l" role="status" aria-live="polite">
      <Motion
        from={{ scale: 0.3, rotate: '-90deg' }}
        animate={{ scale: 1, rotate: '0deg' }}
        transition={{ type: 'spring', duration: 240, dampingRatio: 0.6 }}
      >
        <Face level={Math.round(scoreTotal(scores) / scores.length) as Score} size={72} fill="accent" />
      </Motion>
      <Text variant="heading" level={2} style={{ flex: 1 }}>
        {t.finished}
      </Text>
    </Inline>
  );
}

export function SurveyGame({ ticket }: { ticket: Ticket }): ReactNode {
  const t = useStrings(surveyStrings);
  const [draft] = useState(() => surveyDrafts.get()[ticket.id]);
  const [scores, setScores] = useState<Score[]>(draft?.scores ?? []);
  const [comment, setComment] = useState(draft?.comment ?? '');
  const [step, setStep] = useState(scores.length);
  const stampsNow = visitsThisMonth(useApiQuery(getStamps).data).length;
  // Set when the survey before this one led straight here.
  const earlier = useLocalSearchParams<{ had?: string }>().had;
  const had = earlier ?? stampsNow;
  const next = useOpenTickets().find(({ id }) => id !== ticket.id);
  const whose = useWhose()(ticket);
  const storeName = useStoreNamer()(ticket);
  const { send, busy, failure } = useSubmit((outcome) => {
    dropSurveyDraft(ticket.id);
    if (next) router.replace(`/survey/${next.id}?had=${had}`);
    else if (outcome === 'sent') router.replace(`/stamps?had=${had}&store=${ticket.storeCode}`);
    else backToSurvey();
  });
  const question = QUESTIONS[step];
  const commentFits = v.is(Answer.entries.comment, comment);

  useEffect(() => cancelSurveyAlert(ticket.id), [ticket.id]);

  useEffect(() => {
    if (scores.length > 0) keepSurveyDraft(ticket.id, { scores, comment });
  }, [ticket.id, scores, comment]);

  function choose(score: Score): void {
    const next = [...scores];
    next[step] = score;
    setScores(next);
    setStep(next.length);
  }

  return (
    <Screen
      back={backToSurvey}
      title={storeName}
      footer={
        !question && (
          <Button
            kind="primary"
            icon={Stamp}
            label={t.submit}
            busy={busy}
            disabled={!commentFits}
            onPress={() => send({ kind: 'answer', ticketId: ticket.id, body: { scores, comment } })}
          />
        )
      }
    >
      {failure && <Callout tone="danger" text={failure} />}
      {earlier !== undefined && scores.length === 0 && <Callout tone="good" text={t.oneMore} />}
      {(ticket.forChild || next || earlier !== undefined) && (
        <Text variant="strong" center>
          {whose}
        </Text>
      )}
      <Suspense fallback={<Loading />}>
        <AnswerStrip scores={scores} step={step} onRevisit={setStep} />
        {question ? (
          <QuestionStub question={question} chosen={scores[step]} onChoose={choose} />
        ) : (
          <Stub
            tear={
              <TextField
                multiline
                label={t.comment}
                hint={t.commentHint}
                aside={`${countCharacters(comment)} / ${MAX_COMMENT_CHARACTERS}`}
                error={commentFits ? undefined : t.commentTooLong}
                value={comment}
                onChangeText={setComment}
              />
            }
          >
            <Thanks scores={scores} />
          </Stub>
        )}
        {step > 0 && (
          <Button kind="plain" compact icon={Undo} label={t.previous} onPress={() => setStep(step - 1)} />
        )}
      </Suspense>
    </Screen>
  );
}
