import { randomUUID } from 'node:crypto';
import { syncCounter } from '@salon/contract/counter-line';
import { chairsOf, pressChair, startInChair, undoChair } from '@salon/domain/line/chairs';
import { applyEntries, joinEntries, tapOn } from '@salon/domain/line/entries';
import { issueTickets, newBarcode } from '@salon/domain/line/issue';
import { lineAt } from '@salon/domain/line/store-line';
import { seededRandom } from '@salon/toolkit/random';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { codeOf, lineTests } from '../../testing/line-store.ts';
import { salonForFile } from '../../testing/salon.ts';
import { signIn } from '../../testing/sign-in.ts';
import { everyDay } from '../../testing/stores.ts';
import { stores } from '../stores/schema.ts';
import { places } from './schema.ts';

const salon = await salonForFile();
const { at, pass, openStore } = await lineTests(salon);
const now = salon.clock.now;
const DAYTIME = { seats: 2, hours: everyDay('10:00-20:00') };

/** A counter as its page runs it: the last line from the server, with what it has yet to hand in. */
async function tabletOn(device) {
  const call = salon.as(device.token);
  let snapshot = await call(syncCounter, { body: {} });
  let unsent = joinEntries();
  const tablet = {
    network: 'up',
    unfit: [],
    shown: () => applyEntries(lineAt(snapshot.line, now()), unsent, now()),
    async sync() {
      if (tablet.network === 'down') return;
      const reply = await call(syncCounter, { body: unsent });
      if (tablet.network === 'losing replies') return;
      [snapshot, unsent] = [reply, joinEntries()];
      tablet.unfit.push(...reply.unfit);
    },
    async make(entriesFor) {
      await tablet.sync();
      unsent = joinEntries(
        unsent,
        entriesFor(tablet.shown(), { id: randomUUID(), atMs: now(), device: snapshot.deviceId }),
      );
      await tablet.sync();
    },
    async issue() {
      const barcodes = [newBarcode(tablet.shown(), Math.random(), now())];
      if (tablet.network !== 'down') await device.send('POST', '/tickets', { body: { barcodes } });
      if (tablet.network === 'up') await tablet.sync();
      else
        await tablet.make((line) => ({
          tickets: issueTickets(line, { barcodes, series: snapshot.series }, now()),
        }));
      return tablet.shown().places.find(({ barcode }) => barcode === barcodes[0]);
    },
  };
  return tablet;
}

async function shop() {
  const store = await openStore(DAYTIME);
  const tablets = [await tabletOn(store), await tabletOn(await store.pair())];
  return { store, tablets, kiosk: await store.pair('kiosk'), barcodes: [] };
}

async function storedDay({ store, barcodes }) {
  const found = await salon.deps.db
    .select({ row: places })
    .from(places)
    .innerJoin(stores, eq(stores.id, places.storeId))
    .where(eq(stores.code, store.code));
  return found
    .map(({ row }) => ({ ...row, person: barcodes.indexOf(row.barcode) }))
    .sort((a, b) => a.person - b.person);
}

test.each([1, 2])(
  'a day on two tablets whose network is cut at random is the same day online (seed %i)',
  async (seed) => {
    const random = seededRandom(seed);
    const [steady, shaky] = [await shop(), await shop()];
    const both = (act) => Promise.all([steady, shaky].map(act));
    // What happens in the shop is the same in both. Each stylist scans the ticket of whoever has waited longest.
    const waiting = [];
    const seated = [false, false];
    for (let minute = 0; minute < 530; minute += 4) {
      salon.clock.set(at(minute));
      for (const tablet of shaky.tablets)
        if (random() < 0.15)
          tablet.network = ['up', 'down', 'down', 'losing replies'][Math.floor(random() * 4)];
      if (random() < 0.5) {
        const source = Math.floor(random() * 3);
        waiting.push(steady.barcodes.length);
        await both(async ({ tablets, kiosk, barcodes }) =>
          barcodes.push((await (tablets[source] ?? kiosk).issue()).barcode),
        );
      }
      pass(1);
      const side = Math.floor(random() * 2);
      const press = (entriesFor) =>
        both(({ tablets, barcodes }) =>
          tablets[side].make((line, stamp) => entriesFor(line, stamp, barcodes)),
        );
      const [luck, person] = [random(), waiting[0]];
      if (person !== undefined && luck < 0.6) {
        await press((line, stamp, barcodes) => startInChair(line, side + 1, barcodes[person], stamp));
        if (luck < 0.08) await press((line, stamp) => undoChair(line, side + 1, stamp));
        else if (luck < 0.14)
          await press((line, stamp, barcodes) => ({
            taps: [
              tapOn(
                line.places.find(({ barcode }) => barcode === barcodes[person]),
                'not_here',
                stamp,
                side + 1,
              ),
            ],
          }));
        if (luck >= 0.08) [seated[side]] = [luck >= 0.14, waiting.shift()];
      } else if (seated[side] && luck > 0.8) {
        await press((line, stamp) => pressChair(line, side + 1, luck > 0.95 ? 'break' : 'done', stamp));
        seated[side] = false;
      }
    }

    salon.clock.set(at(12 * 60));
    for (const tablet of shaky.tablets) {
      tablet.network = 'up';
      await tablet.sync();
    }
    await salon.runJob('settle-lines');
    const [online, offline] = await both(storedDay);
    const story = ({ person, issuedAt, state, ending, chair, startedAt, finishedAt, endedAt }) => ({
      person,
      issuedAt,
      state,
      ending,
      chair,
      startedAt,
      finishedAt,
      endedAt,
    });
    expect(offline.map(story)).toEqual(online.map(story));
    expect(online.filter(({ state }) => state === 'done').length).toBeGreaterThan(40);
    expect(new Set(offline.map(({ number }) => Math.floor(number / 1000)))).toEqual(new Set([0, 1, 2]));
    expect(new Set(offline.map(({ number }) => number)).size).toBe(online.length);
  },
);

test('a counter runs a day that began offline, and its tickets then fall into the line by time, and scan', async () => {
  const {
    store,
    tablets: [tablet],
    kiosk,
  } = await shop();
  await tablet.issue();
  tablet.network = 'down';
  pass(24 * 60);
  const tickets = [];
  for (const source of [tablet, tablet, kiosk, tablet]) {
    tickets.push(await source.issue());
    pass(1);
  }
  await tablet.make((line, stamp) => pressChair(line, 1, 'next', stamp));
  expect(chairsOf(tablet.shown(), now())[0].place.number).toBe(1001);
  const { token } = await signIn(salon);
  const scan = async () =>
    codeOf(
      await salon.request('POST', '/tickets', {
        token,
        body: { barcode: tickets[0].barcode, forChild: false },
      }),
    );
  expect(await scan()).toBe('409 ticket_not_issued');

  tablet.network = 'up';
  await tablet.sync();
  expect(await store.order()).toEqual([1002, 1, 1003]);
  expect(await store.line()).toMatchObject({ stylists: 1, turns: [{ number: 1001, chair: 1 }] });
  expect([await scan(), tablet.unfit]).toEqual(['200', []]);
});

test.each([
  ['is in a chair', [], [1, 2]],
  ['has had their cut', ['done'], [undefined, 2]],
])(
  'an offline Next that took someone who %s is reported, and Not here after it stands',
  async (_, more, seated) => {
    const { store, tablets } = await shop();
    for (const _ of [1, 2, 3]) await store.issue();
    for (const [side, tablet] of tablets.entries()) {
      await tablet.sync();
      tablet.network = 'down';
      for (const action of ['next', ...(side ? ['not_here'] : more)]) {
        pass(1);
        await tablet.make((line, stamp) => pressChair(line, side + 1, action, stamp));
      }
    }
    for (const tablet of [...tablets, ...tablets]) {
      tablet.network = 'up';
      await tablet.sync();
    }
    expect(tablets.map(({ unfit }) => unfit.map(({ number }) => number))).toEqual([[], [1, 1]]);
    for (const { shown } of tablets)
      expect(chairsOf(shown(), now()).map(({ place }) => place?.number)).toEqual(seated);
    expect(await store.order()).toEqual([3]);
  },
);

test("a counter cannot hand in another series' numbers or another store's barcodes", async () => {
  const [{ store }, other] = [await shop(), await openStore()];
  const foreign = await other.issue();
  const ticket = {
    barcode: foreign.barcode.replace(other.code, store.code),
    issuedAtMs: now(),
    promise: null,
    party: null,
  };
  const tickets = [
    { ...ticket, number: 5 },
    { ...ticket, number: 2001 },
    { ...ticket, number: 1001, barcode: foreign.barcode },
  ];
  const taps = [{ id: 'tap', atMs: now(), seen: 0, step: 'remove', barcode: foreign.barcode }];
  expect((await store.send('POST', '/sync', { body: { tickets, taps } })).json.unfit).toHaveLength(4);
  expect([await store.order(), await other.order()]).toEqual([[], [1]]);
  expect(codeOf(await store.send('POST', '/tickets', { body: { barcodes: [foreign.barcode] } }))).toBe(
    '400 invalid_request',
  );
  expect(codeOf(await store.send('POST', '/sync', { body: { taps: Array(301).fill(taps[0]) } }))).toBe(
    '400 invalid_request',
  );
});
