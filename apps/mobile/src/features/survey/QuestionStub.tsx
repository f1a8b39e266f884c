import { QUESTIONS, type Question, SCORES, type Score } from '@salon/domain/visits/survey';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { feel } from '../../device/haptics';
import { useStrings } from '../../strings/language';
import { surveyStrings } from '../../strings/survey';
import { Inline } from '../../ui/layout';
import { Motion } from '../../ui/Motion';
import { Stub } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { SPACE, TYPE } from '../../ui/theme';
import { QuestionPicture } from './QuestionPicture';
import { ScoreFace } from './ScoreFace';
import { scoreWord } from './score-word';

interface Props {
  question: Question;
  chosen: Score | undefined;
  onChoose: (score: Score) => void;
}

/** The faces stay where the thumb is, and the next question is there at once: no tap waits for an animation. */
export function QuestionStub({ question, chosen, onChoose }: Props): ReactNode {
  const t = useStrings(surveyStrings);
  const { height } = useWindowDimensions();
  const [lastTap, setLastTap] = useState<{ score?: Score; count: number }>({ count: 0 });

  function choose(score: Score): void {
    feel('tap');
    setLastTap({ score, count: lastTap.count + 1 });
    onChoose(score);
  }

  return (
    <Stub
      tear={
        <Inline role="group" aria-label={t[question]} gap="none" align="flex-start" style={styles.faces}>
          {SCORES.map((score) => {
            const word = scoreWord(t, question, score);
            return (
              <ScoreFace
                key={score}
                {...{ score, word }}
                label={t.face(word, score)}
                chosen={score === chosen}
                reaction={score === lastTap.score ? lastTap.count : undefined}
                onPress={() => choose(score)}
              />
            );
          })}
        </Inline>
      }
    >
      <Text variant="label" color="inkSoft" center>
        {t.progress(QUESTIONS.indexOf(question) + 1)}
      </Text>
      <Motion
        key={question}
        from={{ opacity: 0, translateX: 56, rotate: '10deg' }}
        animate={{ opacity: 1, translateX: 0, rotate: '0deg' }}
        transition={{ type: 'timing', duration: 220 }}
        style={styles.picture}
      >
        <QuestionPicture question={question} height={Math.min(220, height * 0.25)} />
      </Motion>
      <View aria-live="polite" style={styles.question}>
        <Text variant="heading" level={2} center>
          {t[question]}
        </Text>
      </View>
    </Stub>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center' },
  // Room for two lines, so that the faces do not move between questions.
  question: { minHeight: 2 * TYPE.heading.lineHeight, justifyContent: 'center' },
  faces: { marginHorizontal: -SPACE.s },
});
