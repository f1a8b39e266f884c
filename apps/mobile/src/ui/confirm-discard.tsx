import type { ReactNode } from 'react';
import { commonStrings } from '../strings/common';
import { stringsNow } from '../strings/language';
import { ConfirmSheet, confirm, type Question } from './confirm';

function question(): Question {
  const t = stringsNow(commonStrings);
  return {
    title: t.discardTitle,
    confirmLabel: t.discard,
    cancelLabel: t.keepEditing,
    destructive: true,
  };
}

export function confirmDiscard(): Promise<boolean> {
  return confirm(question());
}

/** The same question, to render inside the sheet that it is about. */
export function DiscardSheet({ onAnswer }: { onAnswer: (agreed: boolean) => void }): ReactNode {
  return <ConfirmSheet {...question()} onAnswer={onAnswer} />;
}
