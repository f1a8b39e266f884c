import type { PublicLine } from '@salon/contract/queue';
import type { CardLanguage } from '@salon/domain/charts/card-languages';
import { KIOSK_PHRASES } from '../../strings/kiosk-phrases.ts';
import { CLOSURE_PHRASES, sayIn, timeText } from '../../strings/phrases.ts';

/** Why the store gives out no tickets, and what a customer can do. Empty while it does. */
export function whyClosed(
  line: PublicLine | undefined,
  language: CardLanguage,
  timeZone: string,
): [reason?: string, advice?: string] {
  if (!line?.kioskClosed) return [];
  const say = sayIn(KIOSK_PHRASES, language);
  const { kioskClosed, closure, opensAt } = line;
  const opens = opensAt ? say('opens', timeText(opensAt, language, timeZone, 'day')) : undefined;
  if (kioskClosed === 'store_closed') return [say('closed'), opens];
  if (closure) return [say('admissionEnded'), sayIn(CLOSURE_PHRASES, language)(closure.reason)];
  if (kioskClosed === 'past_last_admission') return [say('admissionEnded'), opens];
  return [say('paused'), say('askStaff')];
}
