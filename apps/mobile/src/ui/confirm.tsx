import { type ReactNode, useEffect, useState } from 'react';
import { commonStrings } from '../strings/common';
import { useStrings } from '../strings/translate';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  /** Names the action: "Delete", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Asked = Question & { resolve: (agreed: boolean) => void };

let show: ((asked: Asked) => void) | undefined;

/** Asks before an action. React Native's own Alert does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => (show ? show({ ...question, resolve }) : resolve(false)));
}

export function ConfirmHost(): ReactNode {
  const t = useStrings(commonStrings);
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

  return (
    <Sheet title={asked.title} onClose={() => answer(false)}>
      {asked.message ? <Text>{asked.message}</Text> : null}
      <Button
        label={asked.confirmLabel}
        kind={asked.destructive ? 'danger' : 'primary'}
        onPress={() => answer(true)}
      />
      <Button label={asked.cancelLabel ?? t('cancel')} onPress={() => answer(false)} />
    </Sheet>
  );
}
