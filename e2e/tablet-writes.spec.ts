import {
  closeCounter,
  getCounterQueue,
  issueTicket,
  reopenCounter,
  updateCounter,
} from '@salon/contract/counter';
import { syncCounter } from '@salon/contract/counter-line';
import { giveUpPlace } from '@salon/contract/queue';
import { button } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { inChair, listed, openStore, press, region, TABLET } from './support/tablets.ts';
import { doubleTap, watchWrites } from './support/writes.ts';

test.use({ empty: true });

for (const mishap of ['is tapped twice', 'loses its reply'])
  test(`each write of a kiosk, a counter and a ticket's page happens once when it ${mishap}`, async ({
    demo,
    page,
    openPhone,
  }) => {
    const store = await openStore(demo);
    const [kiosk, counter] = [await openPhone(TABLET), await openPhone(TABLET)];
    const watches = new Map();
    for (const each of [kiosk, counter, page]) watches.set(each, await watchWrites(each));
    await kiosk.goto(await store.pair('kiosk'));
    await counter.goto(await store.pair('counter'));
    const chair = region(counter, 'Chair 1');

    async function loseReply(endpoint, control, tap?) {
      const screen = control.page();
      watches.get(screen).dropNextReply(endpoint, tap);
      await expect(control).toBeEnabled();
      await Promise.all([
        screen.waitForEvent('requestfailed', (request) => request.method() === endpoint.method),
        // The counter shows a tap at once, and disables its tools from the loss until it has sent the tap again.
        tap && screen.waitForResponse((reply) => tap.test(reply.request().postData())),
        control.press('Enter'),
      ]);
    }
    async function write(endpoint, control, shown, tap?) {
      await (mishap === 'is tapped twice' ? doubleTap(control) : loseReply(endpoint, control, tap));
      await expect(shown).toBeVisible();
      await expect(counter.getByText(/will be sent/)).toBeHidden();
    }
    async function steps() {
      const { tickets } = await store.machine(getCounterQueue);
      return Object.fromEntries(
        tickets.map((each) => [each.number, each.steps.map(({ step }) => step).join()]),
      );
    }

    await write(issueTicket, button(kiosk, 'Take a ticket'), kiosk.getByRole('dialog', { name: /1$/ }));
    await write(issueTicket, button(counter, 'New ticket'), counter.getByRole('dialog'));
    // With no reply the counter prints a number of its own, which the line then takes.
    const second = await counter.locator('.ticket-number').innerText();
    await press(counter.getByRole('dialog'), 'Done');
    const third = await store.issue();
    await store.issue();
    await expect(listed(counter, 'Line')).toHaveText(['1', second, '3', '4']);

    await write(syncCounter, button(chair, 'Next'), inChair(counter, 1).getByText('1'), /"start"/);
    await write(syncCounter, button(chair, 'Not here'), inChair(counter, 1).getByText(second), /"not_here"/);
    await write(syncCounter, button(chair, 'Undo'), inChair(counter, 1).getByText('1'), /"undoes"/);
    await write(
      syncCounter,
      button(counter, `Remove ${second}`),
      button(counter, `Undo: Remove ${second}`),
      /"remove"/,
    );
    await expect(listed(counter, 'Line')).toHaveText(['3', '4']);

    await write(updateCounter, button(counter, 'Pause admissions'), button(counter, 'Resume admissions'));
    await write(updateCounter, button(counter, 'Resume admissions'), button(counter, 'Pause admissions'));
    await press(counter, 'Close now');
    await write(closeCounter, button(counter, 'Close the store'), button(counter, 'Reopen'));
    await write(reopenCounter, button(counter, 'Reopen'), button(counter, 'Close now'));

    await page.goto(`/t/${third.barcode}`);
    await press(page, 'Give up my place');
    await write(
      giveUpPlace,
      button(page.getByRole('dialog'), 'Give up my place'),
      page.getByText('Cancelled'),
    );

    expect(await steps()).toEqual({ 1: 'start', [second]: 'remove', 3: 'cancel', 4: '' });
    await expect(kiosk.getByRole('alert')).toBeEmpty();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
