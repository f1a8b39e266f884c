import { isRefusal, isTemporary } from '@salon/contract/errors';
import type { Strings } from '@salon/frontend/strings';
import { errorText } from '../../strings/errors';
import type { signInStrings } from '../../strings/sign-in';

export function failureText(t: Strings<typeof signInStrings>, error: unknown): string {
  if (isTemporary(error)) return t.unavailable;
  if (isRefusal(error, 'rate_limited'))
    return t.tooManyCodes(Math.ceil(Number(error.details?.retryAfterSeconds ?? 3600) / 60));
  return errorText(error);
}
