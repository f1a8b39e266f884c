import type { StoreRow } from '../features/stores/schema.ts';
import type { TestSalon } from './salon.ts';
import type { SignedIn } from './sign-in.ts';
import { makeStore } from './stores.ts';

export interface TestCounter {
  store: StoreRow;
  /** Posts to an address below `/counter/`, and fails on a refusal. */
  post(path: string): Promise<void>;
  /**
   * Plays steps such as `10:00 issue, 10:05 start 1, 10:20 chair 2 next`, moving the clock to each. An hour may be
   * past 23, and counts real hours from `midnight`.
   */
  play(midnight: string, steps: string): Promise<void>;
}

export async function storeWithCounter(
  salon: TestSalon,
  admin: SignedIn,
  code: string,
  fields: Partial<StoreRow> = {},
): Promise<TestCounter> {
  const store = await makeStore(salon.deps, code, fields);
  const pairing = { token: await admin.renew(), body: { name: 'Counter' } };
  const { deviceKey } = (await salon.request('POST', `/operator/stores/${code}/devices`, pairing)).json;

  async function post(path: string): Promise<void> {
    const { status, text } = await salon.request('POST', `/counter/${path}`, { token: deviceKey });
    if (status >= 300) throw new Error(`${path}: ${text}`);
  }
  async function play(midnight: string, steps: string): Promise<void> {
    for (const step of steps.split(',')) {
      const [time = '', verb, number, action] = step.trim().split(' ');
      const [hours = 0, minutes = 0] = time.split(':').map(Number);
      salon.clock.set(Date.parse(midnight) + (60 * hours + minutes) * 60_000);
      if (verb === 'issue') await post('tickets');
      else await post(verb === 'chair' ? `chairs/${number}/${action}` : `tickets/${number}/${verb}`);
    }
  }
  return { store, post, play };
}
