import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getCounterQueue, pressChairButton, takeCounterStep } from '@salon/contract/counter';
import { getLine } from '@salon/contract/queue';
import { listReportDays } from '@salon/contract/reports';
import { scanTicket } from '@salon/contract/tickets';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { seededRandom } from '@salon/toolkit/random';
import { runSalon, type SalonProcess, spawnSalon } from '../apps/api/src/testing/salon-process.ts';
import { scratchFolder } from '../apps/api/src/testing/scratch.ts';
import { startChangingServer } from './support/changing-server.ts';
import { button } from './support/controls.ts';
import { ADMIN_EMAIL, DEMO_NOW } from './support/demo.ts';
import { expect, inspect, test } from './support/fixtures.ts';
import {
  inChair,
  listed,
  offlineCopyReady,
  openStore,
  press,
  region,
  scan,
  TABLET,
} from './support/tablets.ts';

const SEED = Number(process.env.DAY_SEED ?? 3);
const STEPS = 44;
/** Whole steps never add up to the length of a hold or of a forgotten cut. */
const STEP_MS = 13 * MINUTE_MS;

test.describe('in a store of its own', () => {
  test.use({ empty: true });

  test('a day on two tablets, with the network cut at random, ends as the same day does online', async ({
    demo,
    openPhone,
  }) => {
    const random = seededRandom(SEED);
    const [online, patchy] = [await openStore(demo, 'S01'), await openStore(demo, 'S02')];
    const tablets = [];
    for (const chair of [1, 2]) {
      const page = await openPhone({ ...TABLET, serviceWorkers: 'allow' });
      await page.clock.install({ time: await demo.nowMs() });
      await page.goto(await patchy.pair('counter'));
      await page.getByLabel('Chairs on this device').selectOption(String(chair));
      // Where a scan's letters would choose another chair.
      await page.getByLabel('Chairs on this device').focus();
      await offlineCopyReady(page);
      tablets.push({ page, chair, connected: true, hasHeardAll: true });
    }
    /** Each customer's ticket in the patchy store, by their number in the online one. */
    const customers = new Map();
    const done = { offlineTickets: 0, offlineNexts: 0, scans: 0, offlineReloads: 0 };

    async function expectSameLine() {
      const { waiting } = await demo.call(getLine, { params: { code: 'S01' } });
      for (const { page } of tablets.filter(({ hasHeardAll }) => hasHeardAll))
        await expect(listed(page, 'Line')).toHaveText(
          waiting.map(({ number }) => customers.get(number).number),
        );
      return waiting.length;
    }

    async function connect(tablet, connected) {
      tablet.connected = connected;
      await tablet.page.context().setOffline(!connected);
      await expect(tablet.page.getByText('No connection')).toHaveCount(connected ? 0 : 1);
      if (!tablets.every((each) => each.connected)) return;
      for (const each of tablets) each.hasHeardAll = true;
      // Before the other is cut off, which may come next.
      await expectSameLine();
    }

    async function issue({ page, connected }) {
      await press(page, 'New ticket');
      const dialog = page.getByRole('dialog');
      const [number, barcode] = [
        await dialog.locator('.ticket-number').innerText(),
        await dialog.getByRole('code').innerText(),
      ];
      await press(dialog, 'Done');
      const twin = await online.issue();
      customers.set(twin.number, { number, barcode, twin });
      if (!connected) done.offlineTickets++;
    }

    async function pressChair({ page, chair, connected, hasHeardAll }, action, label) {
      const { number } = await online.machine(pressChairButton, { params: { chair: String(chair), action } });
      // A stylist whose tablet has missed something scans the ticket of the customer who is really next.
      if (hasHeardAll) await press(region(page, `Chair ${chair}`), label);
      else await scan(page, customers.get(number).barcode);
      done.scans += Number(!hasHeardAll);
      done.offlineNexts += Number(hasHeardAll && !connected);
      await expectSameLine();
    }

    for (let step = 0; step < STEPS; step++) {
      await demo.advanceClock(STEP_MS);
      for (const tablet of tablets) await tablet.page.clock.setSystemTime(await demo.nowMs());
      for (const tablet of tablets) if (random() < 0.25) await connect(tablet, !tablet.connected);
      const waiting = await expectSameLine();
      const [tablet, other] = random() < 0.5 ? tablets : tablets.toReversed();
      if (!tablet.connected || !other.connected) other.hasHeardAll = false;
      if (!tablet.connected && random() < 0.25) {
        await tablet.page.reload();
        await expect(button(tablet.page, 'New ticket')).toBeVisible();
        done.offlineReloads++;
      }

      const choice = random();
      if (waiting < 2 || choice < 0.45) await issue(tablet);
      else await pressChair(tablet, 'next', 'Next');
      if (waiting >= 2 && choice > 0.8 && tablet.hasHeardAll)
        await (choice > 0.9
          ? pressChair(tablet, 'undo', 'Undo')
          : pressChair(tablet, 'not-here', 'Not here'));
      await expectSameLine();
    }
    for (const tablet of tablets) await connect(tablet, true);

    const tickets = [...customers.values()];
    const states = await Promise.all(tickets.map(patchy.stateOf));
    expect(states).toEqual(await Promise.all(tickets.map(({ twin }) => online.stateOf(twin))));
    expect(states).toEqual(expect.arrayContaining(['waiting', 'cutting', 'done']));
    expect(new Set(tickets.map(({ number }) => number)).size).toBe(tickets.length);
    expect(Math.min(...Object.values(done)), JSON.stringify(done)).toBeGreaterThan(0);
    for (const { page } of tablets) await expect(page.getByText('changed nothing')).toHaveCount(0);

    const day = DEMO_NOW.slice(0, 10);
    const { rows } = await demo.as(await demo.signIn(ADMIN_EMAIL))(listReportDays, {
      query: { from: day, to: day },
    });
    const counts = rows.map(({ issued, served, missed }) => ({ issued, served, missed }));
    expect(counts).toEqual([{ ...counts[0], issued: tickets.length }, counts[0]]);

    const { barcode } = tickets.find(({ number }, index) => number > 1000 && states[index] === 'done');
    const customer = demo.as(await demo.signIn('walk-in@example.com'));
    expect(await customer(scanTicket, { body: { barcode, forChild: false } })).toHaveProperty('id');
  });

  test('a counter sends the taps that 0.1.0 left in it, issues once after a lost reply, and says when a tap fits nowhere', async ({
    demo,
    openPhone,
  }) => {
    const store = await openStore(demo);
    const tickets = [];
    for (let issued = 0; issued < 4; issued++) tickets.push(await store.issue());
    await store.machine(takeCounterStep, { params: { number: '4', step: 'remove' } });
    await demo.moveClockTo('2027-03-10T11:35:00+09:00');

    // Made in 0.1.0 at 11:30, offline: Start 1, Finish 1, Start 2, Undo, Start 3, Start 4.
    const stored = readFileSync(new URL('support/counter-storage-0.1.0.json', import.meta.url), 'utf8');
    const [path, key] = (await store.pair('counter')).split('#');
    const counter = await openPhone(TABLET);
    await counter.goto('/api/v1/service');
    await counter.evaluate(
      (items) => void Object.assign(localStorage, items),
      JSON.parse(stored.replace('DEVICE_KEY', key)),
    );
    await counter.goto(path);
    await expect(counter.getByText('A tap on 4 changed nothing')).toBeVisible();
    expect(await Promise.all(tickets.map(store.stateOf))).toEqual([
      'done',
      'waiting',
      'cutting',
      'cancelled',
    ]);
    await press(counter, 'OK');

    await counter.route('**/counter/sync', (route) => route.abort());
    await counter.route('**/counter/tickets', (route) => route.fetch().then(() => route.abort()));
    await press(counter, 'New ticket');
    await expect(counter.getByRole('dialog', { name: 'Your number 1001' })).toBeVisible();
    await press(counter.getByRole('dialog'), 'Done');

    await store.machine(takeCounterStep, { params: { number: '2', step: 'remove' } });
    await demo.advanceClock(MINUTE_MS);
    await counter.clock.setSystemTime(Date.now() + MINUTE_MS);
    await press(region(counter, 'Chair 1'), 'Next');
    await expect(inChair(counter, 1)).toHaveText('2');
    await expect(counter.getByText('2 taps will be sent')).toBeVisible();
    await inspect(counter, 'counter-offline');
    await counter.unrouteAll();
    await expect(counter.getByText('A tap on 2 changed nothing')).toBeVisible();
    await expect(counter.getByText(/No connection|could not be reached/)).toHaveCount(0);
    expect((await store.machine(getCounterQueue)).waiting).toEqual([{ number: 1001 }]);
    await inspect(counter, 'counter-unfit');
  });
});

test.describe('on the embedded database', () => {
  test.use({ empty: true, embedded: true });

  test('open tablets show a restored backup, though its line and its clock are behind theirs', async ({
    demo,
    openPhone,
  }) => {
    const store = await openStore(demo);
    for (const _ of [1, 2]) await store.issue();
    const [folder, server] = [scratchFolder(), await startChangingServer(demo.url)];
    const [file, data] = [join(folder.path, 'backup.tar.gz'), join(folder.path, 'data')];
    let restored: SalonProcess | undefined;
    try {
      const [counter, board] = [await openPhone(TABLET), await openPhone(TABLET)];
      await counter.goto(server.url + (await store.pair('counter')));
      await board.goto(server.url + (await store.pair('board')));
      expect(await runSalon(['backup', file, '--data', demo.dataDir])).toMatchObject({ status: 0 });

      await demo.advanceClock(10 * MINUTE_MS);
      for (const name of ['Remove 1', 'Remove 2']) await press(counter, name);
      await store.issue();
      const onBoard = region(board, 'Next').getByRole('listitem');
      for (const shown of [listed(counter, 'Line'), onBoard]) await expect(shown).toHaveText(['3']);

      expect(await runSalon(['restore', file, '--data', data])).toMatchObject({ status: 0 });
      restored = await spawnSalon(['demo', '--empty', '--data', data]);
      server.replaceWith(restored.url);
      for (const shown of [listed(counter, 'Line'), onBoard]) await expect(shown).toHaveText(['1', '2']);
      await press(region(counter, 'Chair 1'), 'Next');
      await expect(onBoard).toHaveText(['2']);
    } finally {
      server.close();
      await restored?.stop('SIGKILL');
      folder.remove();
    }
  });
});
