import type { CardLanguage } from '@salon/domain/charts/card-languages';
import { type Phrase, QUESTIONS, type Question, say } from '@salon/domain/charts/card-phrases';
import { type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../ui/Sheet';
import { Touchable } from '../../../ui/Touchable';
import { RADIUS, SPACE, TOUCH, useColors } from '../../../ui/theme';
import { CardTypeContext, Pair } from './card-type';

const wordsOf =
  (phrase: Phrase) =>
  (language: CardLanguage): string =>
    say(phrase, language);

function Choices<T extends Phrase>({
  phrases,
  onChoose,
}: {
  phrases: readonly T[];
  onChoose: (phrase: T) => void;
}): ReactNode {
  const colors = useColors();
  return phrases.map((phrase) => (
    <Touchable
      key={phrase}
      role="button"
      onPress={() => onChoose(phrase)}
      style={[styles.choice, { borderColor: colors.edge }]}
    >
      <Pair size="medium" words={wordsOf(phrase)} />
    </Touchable>
  ));
}

/** The stylist picks a question, the customer an answer. Whoever reads next gets the large type. */
export function AskBack({ onClose }: { onClose: () => void }): ReactNode {
  const { stylist, customer } = use(CardTypeContext);
  const colors = useColors();
  const [question, setQuestion] = useState<Question>();
  const [answer, setAnswer] = useState<Phrase>();

  function startOver(): void {
    setQuestion(undefined);
    setAnswer(undefined);
  }

  return (
    <Sheet title={say('ask', stylist)} onClose={onClose}>
      {!question && <Choices phrases={Object.keys(QUESTIONS) as Question[]} onChoose={setQuestion} />}
      {question && !answer && (
        <CardTypeContext value={{ stylist: customer, customer: stylist, scale: 1.2 }}>
          <Pair size="large" center words={wordsOf(question)} style={styles.said} />
          <Choices phrases={QUESTIONS[question]} onChoose={setAnswer} />
        </CardTypeContext>
      )}
      {question && answer && (
        <>
          <Pair size="medium" center words={wordsOf(question)} />
          <CardTypeContext value={{ stylist, customer, scale: 1.4 }}>
            <View role="status" aria-live="polite" style={[styles.said, { backgroundColor: colors.accent }]}>
              <Pair size="large" center color="onAccent" words={wordsOf(answer)} />
            </View>
          </CardTypeContext>
          <Choices phrases={['ask']} onChoose={startOver} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  said: { paddingVertical: SPACE.xl, paddingHorizontal: SPACE.m, borderRadius: RADIUS },
});
