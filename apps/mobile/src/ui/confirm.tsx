import { type ReactNode, useEffect, useState } from 'react';
import { commonStrings } from '../strings/common';
import { useStrings } from '../strings/language';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Question {
  title: string;
  message?: string;
  /** Names the action: "Delete", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Asked = Question & { resolve: (agreed: boolean) => void };

let show: ((asked: Asked) => void) | undefined;

/** Asks before an action. React Native's own Alert does nothing on the web. In a sheet, render `ConfirmSheet`. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => (show ? show({ ...question, resolve }) : resolve(false)));
}

export function ConfirmSheet(props: Question & { onAnswer: (agreed: boolean) => void }): ReactNode {
  const { title, message, confirmLabel, cancelLabel, destructive, onAnswer } = props;
  const t = useStrings(commonStrings);
  return (
    <Sheet title={title} onClose={() => onAnswer(false)}>
      {message ? <Text>{message}</Text> : null}
      <Button label={confirmLabel} kind={destructive ? 'danger' : 'primary'} onPress={() => onAnswer(true)} />
      <Button label={cancelLabel ?? t.cancel} onPress={() => onAnswer(false)} />
    </Sheet>
  );
}

export function ConfirmHost(): ReactNode {
  const [asked, setAsked] = useState<Asked>();
  useEffect(() => {
    show = setAsked;
    return () => {
      show = undefined;
    };
  }, []);
  if (!asked) return null;

  function answer(agreed: boolean): void {
    setAsked(undefined);
    asked?.resolve(agreed);
  }

  return <ConfirmSheet {...asked} onAnswer={answer} />;
}
