import { notifications } from '@mantine/notifications';
import { commonStrings } from '../strings/common.ts';
import { currentLanguage } from '../strings/language.ts';
import { describeError } from '../strings/refusals.ts';

function show(message: string, color: string, autoClose: number | false): void {
  const closeButtonProps = { 'aria-label': commonStrings.close[currentLanguage()] };
  notifications.show({ message, color, autoClose, closeButtonProps });
}

export function notifyDone(message: string): void {
  show(message, 'good', 4_000);
}

export function notifyError(error: unknown): void {
  show(describeError(error, currentLanguage()), 'danger', 10_000);
}

/** For something that the operator must act on, so it stays until it is closed. */
export function notifyWarning(message: string): void {
  show(message, 'warn', false);
}
