import { getInbox } from '@salon/contract/demo';
import type { DeviceKind } from '@salon/contract/endpoint';
import { getLine, type PublicLine } from '@salon/contract/queue';
import { editStore, getStoreRecord } from '@salon/contract/store-records';
import { type LiveWait, listWaits } from '@salon/contract/waits';
import { iso } from '@salon/domain/time/dates';
import { DAY_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { beforeEach } from 'vitest';
import type { StoreRow } from '../features/stores/schema.ts';
import type { TestSalon } from './salon.ts';
import { type SignedIn, signInAdmin } from './sign-in.ts';
import { makeStore } from './stores.ts';

type Reply = Awaited<ReturnType<TestSalon['request']>>;
type Headers = Record<string, string>;

/** A paired device, on the routes that a machine uses. `minute` dates a tap that was made earlier that day. */
export interface TestDevice {
  id: string;
  token: string;
  send(method: string, path: string, options?: { body?: unknown; headers?: Headers }): Promise<Reply>;
  issue(): Promise<Reply['json']>;
  step(number: number, step: string, minute?: number): Promise<Reply>;
  undo(number: number, step: string, minute?: number): Promise<Reply>;
  /** Returns the number that is then in the chair. */
  press(chair: number, action: string): Promise<number | null>;
  /** The waiting numbers. From a counter, this is also the heartbeat. */
  order(): Promise<number[]>;
}

/** A store, and its first counter. */
export interface TestStore extends TestDevice {
  code: string;
  pair(kind?: DeviceKind): Promise<TestDevice>;
  edit(fields: Partial<Pick<StoreRow, 'hours' | 'timeZone' | 'active'>>): Promise<unknown>;
  line(): Promise<PublicLine>;
  wait(): Promise<LiveWait | undefined>;
  checkIn(person: SignedIn, body?: object, headers?: Headers): Promise<Reply>;
}

export interface LineTests {
  admin: SignedIn;
  /** So many minutes after 11:00 on this test's day. */
  at(minute: number): string;
  pass(minutes: number): void;
  openStore(fields?: Partial<StoreRow>): Promise<TestStore>;
  /** All that has been pushed to someone. */
  pushes(person: SignedIn): Promise<string[]>;
}

/** A reply's status, with its refusal's code and reason. */
export function codeOf({ status, json }: Reply): string {
  return [status, json?.error?.code, json?.error?.details?.reason].filter(Boolean).join(' ');
}

/** For the top of a test file. Each test starts at 11:00 on a day of its own. */
export async function lineTests(salon: TestSalon): Promise<LineTests> {
  const admin = await signInAdmin(salon);
  let morningMs = salon.clock.now();
  let made = 0;
  beforeEach(() => {
    while (morningMs <= salon.clock.now()) morningMs += DAY_MS;
    salon.clock.set(morningMs);
  });
  const at = (minute: number): string => iso(morningMs + minute * MINUTE_MS);

  async function pair(code: string, kind?: DeviceKind): Promise<TestDevice> {
    const path = `/operator/stores/${code}/devices`;
    const { json } = await salon.request('POST', path, {
      token: await admin.renew(),
      body: { name: 'Front', kind },
    });
    const token = json.deviceKey;
    const send: TestDevice['send'] = (method, to, options) =>
      salon.request(method, `/counter${to}`, { token, ...options });
    const tap = (method: string) => (number: number, step: string, minute?: number) =>
      send(method, `/tickets/${number}/${step}${minute === undefined ? '' : `?at=${at(minute)}`}`);
    return {
      id: json.id,
      token,
      send,
      issue: async () => (await send('POST', '/tickets')).json,
      step: tap('POST'),
      undo: tap('DELETE'),
      press: async (chair, action) => (await send('POST', `/chairs/${chair}/${action}`)).json.number,
      order: async () =>
        (await send('GET', '/queue')).json.waiting.map(({ number }: { number: number }) => number),
    };
  }

  async function openStore(fields: Partial<StoreRow> = {}): Promise<TestStore> {
    const { code } = await makeStore(salon.deps, `Q${made++}`, { seats: 1, ...fields });
    const params = { code };
    return {
      ...(await pair(code)),
      code,
      pair: (kind) => pair(code, kind),
      async edit(changes) {
        const { version } = await admin.call(getStoreRecord, { params });
        return admin.call(editStore, { params, body: { version, ...changes } });
      },
      line: () => salon.call(getLine, { params }),
      wait: async () => (await salon.call(listWaits)).waits.find(({ storeCode }) => storeCode === code),
      checkIn: async (person, body = { partySize: 1 }, headers = {}) =>
        salon.request('POST', `/stores/${code}/check-ins`, { token: await person.renew(), body, headers }),
    };
  }

  async function pushes({ email }: SignedIn): Promise<string[]> {
    await salon.runJob('push');
    const { messages } = await salon.call(getInbox, { query: { to: email } });
    return messages.filter(({ channel }) => channel === 'push').map(({ text }) => text);
  }

  return { admin, at, openStore, pushes, pass: (minutes) => salon.clock.advance(minutes * MINUTE_MS) };
}
