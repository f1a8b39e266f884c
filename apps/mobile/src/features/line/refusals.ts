import { isRefusal, Unreachable } from '@salon/contract/errors';
import { REFUSAL_REASONS } from '@salon/domain/line/check-in';
import { errorText } from '../../strings/errors';
import { useFormats } from '../../strings/format';
import { stringsNow, useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import type { LatestCheckIn } from './use-check-in';

/** Why a check-in, a booking or "I'm here" did not go through. */
export function refusalText(error: unknown): string {
  const cause = isRefusal(error, 'check_in_closed') && error.details?.reason;
  const reason = REFUSAL_REASONS.find((known) => known === cause);
  return reason ? stringsNow(queueStrings)[reason] : errorText(error);
}

/** Why a store's line could not be read. */
export function lineFailureText(failure: unknown): string {
  return failure instanceof Unreachable ? stringsNow(queueStrings).offline : errorText(failure);
}

/** Says until when check-in is paused for this customer, if it is. */
export function useSuspension({ query }: LatestCheckIn): string | undefined {
  const t = useStrings(queueStrings);
  const formats = useFormats();
  const until = query.data?.suspendedUntil;
  return until ? t.suspended(formats.dateTime(Date.parse(until))) : undefined;
}
