import { notifications } from '@mantine/notifications';
import { commonStrings } from '../strings/common.ts';
import { currentLanguage } from '../strings/language.ts';
import { describeError } from '../strings/refusals.ts';

let lastDone = '';

function show(message: string, color: string, autoClose: number | false): string {
  const closeButtonProps = { 'aria-label': commonStrings.close[currentLanguage()] };
  return notifications.show({ message, color, autoClose, closeButtonProps });
}

/** "Saved" above the next form would seem to speak of that one. */
export function dismissDone(): void {
  notifications.hide(lastDone);
}

export function notifyDone(message: string): void {
  dismissDone();
  lastDone = show(message, 'good', 4_000);
}

export function notifyError(error: unknown): void {
  show(describeError(error, currentLanguage()), 'danger', 10_000);
}

/** For something that the operator must act on, so it stays until it is closed. */
export function notifyWarning(message: string): void {
  show(message, 'warn', false);
}
