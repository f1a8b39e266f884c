import { MINUTE_MS } from '@salon/domain/time/duration';
import * as v from 'valibot';
import { serverNow } from '../../data/clock';
import { deviceValue } from '../../data/device-value';
import { sendCode, signIn } from './session';

const CODE_LASTS_MS = 10 * MINUTE_MS;
const CODES_KEPT = 5;

const Challenge = v.object({
  email: v.string(),
  /** One for each code that was sent, the newest last. Whichever mail is opened, its code works. */
  ids: v.array(v.string()),
  sentAtMs: v.number(),
  /** The customer went back to the address. */
  left: v.boolean(),
});
export type Challenge = v.InferOutput<typeof Challenge>;

/** On the device, since a phone may reload the app while its owner is reading their mail. */
export const challenge = deviceValue('sign-in', v.nullable(Challenge), null);

export function awaitsCode({ left, sentAtMs }: Challenge, sinceMs: number): boolean {
  return !left && sentAtMs > sinceMs - CODE_LASTS_MS;
}

export async function askForCode(email: string): Promise<void> {
  const id = await sendCode(email);
  await challenge.update((last) => ({
    email,
    ids: [...(last?.email === email ? last.ids : []), id].slice(-CODES_KEPT),
    sentAtMs: serverNow(),
    left: false,
  }));
}

export async function answerChallenge({ ids }: Challenge, code: string): Promise<void> {
  await signIn({ challengeId: ids.at(-1) ?? '', earlierChallengeIds: ids.slice(0, -1), code });
  await challenge.update(() => null);
}

export function leaveChallenge(): void {
  challenge.update((last) => last && { ...last, left: true }).catch(console.warn);
}
