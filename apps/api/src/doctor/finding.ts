import { setTimeout } from 'node:timers/promises';
import { driverError } from '../db/errors.ts';

export interface Finding {
  subject: string;
  /** `off` is a service that is not configured, which is allowed. */
  verdict: 'ok' | 'off' | 'FIX';
  text: string;
}

const PATIENCE_MS = 15_000;

function reasonOf(error: unknown): string {
  const { message, code, cause } = driverError(error);
  const reason = (message || code || 'no reason given').replace(/\.$/, '');
  return cause instanceof Error ? `${reason}: ${reasonOf(cause)}` : reason;
}

export function within<T>(ms: number, complaint: string, work: Promise<T>): Promise<T> {
  const late = setTimeout(ms, undefined, { ref: false }).then(() => Promise.reject(new Error(complaint)));
  return Promise.race([work, late]);
}

/** `attempt` resolves to what works. If it throws or hangs, the finding gives the reason and then the advice. */
export async function examine(
  subject: string,
  advice: string,
  attempt: () => Promise<string>,
): Promise<Finding> {
  try {
    return { subject, verdict: 'ok', text: await within(PATIENCE_MS, 'No answer in time', attempt()) };
  } catch (error) {
    return { subject, verdict: 'FIX', text: `${reasonOf(error)}. ${advice}`.trim() };
  }
}
