import { getCounterQueue } from '@salon/contract/counter';
import { button } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { inChair, listed, openStore, region, TABLET } from './support/tablets.ts';
import { doubleTap } from './support/writes.ts';

test.use({ empty: true });

/** From now on, the next write that says `what` takes effect, and its reply never comes. */
async function replyDropper(page) {
  const dropper = { what: null };
  await page.route('**/api/v1/**', async (route) => {
    const request = route.request();
    const said = `${request.method()} ${request.url()} ${request.postData()}`;
    if (!dropper.what?.test(said)) return route.fallback();
    dropper.what = null;
    await route.fetch();
    await route.abort('connectionreset');
  });
  return dropper;
}

for (const mishap of ['is tapped twice', 'loses its reply'])
  test(`each write of a kiosk, a counter and a ticket's page happens once when it ${mishap}`, async ({
    demo,
    page,
    openPhone,
  }) => {
    const store = await openStore(demo);
    const [kiosk, counter] = [await openPhone(TABLET), await openPhone(TABLET)];
    const droppers = new Map();
    for (const each of [kiosk, counter, page]) droppers.set(each, await replyDropper(each));
    await kiosk.goto(await store.pair('kiosk'));
    await counter.goto(await store.pair('counter'));
    const chair = region(counter, 'Chair 1');

    async function write(what, control, shown) {
      const dropper = droppers.get(control.page());
      if (mishap === 'is tapped twice') await doubleTap(control);
      else {
        dropper.what = what;
        await expect(control).toBeEnabled();
        await control.press('Enter');
        await expect.poll(() => dropper.what).toBeNull();
      }
      await expect(shown).toBeVisible();
      await expect(counter.getByText(/will be sent/)).toBeHidden();
    }
    async function steps() {
      const { tickets } = await store.machine(getCounterQueue);
      return Object.fromEntries(
        tickets.map((each) => [each.number, each.steps.map(({ step }) => step).join()]),
      );
    }

    await write(/POST \S+tickets/, button(kiosk, 'Take a ticket'), kiosk.getByRole('dialog', { name: /1$/ }));
    await write(/POST \S+tickets/, button(counter, 'New ticket'), counter.getByRole('dialog'));
    // With no reply the counter prints a number of its own, which the line then takes.
    const second = await counter.locator('.ticket-number').innerText();
    await button(counter.getByRole('dialog'), 'Done').press('Enter');
    const third = await store.issue();
    await store.issue();
    await expect(listed(counter, 'Line')).toHaveText(['1', second, '3', '4']);

    await write(/sync .*"start"/, button(chair, 'Next'), inChair(counter, 1).getByText('1'));
    await write(/sync .*"not_here"/, button(chair, 'Not here'), inChair(counter, 1).getByText(second));
    await write(/sync .*"undoes"/, button(chair, 'Undo'), inChair(counter, 1).getByText('1'));
    await write(
      /sync .*"remove"/,
      button(counter, `Remove ${second}`),
      button(counter, `Undo: Remove ${second}`),
    );
    await expect(listed(counter, 'Line')).toHaveText(['3', '4']);

    await write(/PATCH \S+queue/, button(counter, 'Pause admissions'), button(counter, 'Resume admissions'));
    await write(/PATCH \S+queue/, button(counter, 'Resume admissions'), button(counter, 'Pause admissions'));
    await button(counter, 'Close now').press('Enter');
    await write(/PUT \S+closure/, button(counter, 'Close the store'), button(counter, 'Reopen'));
    await write(/DELETE \S+closure/, button(counter, 'Reopen'), button(counter, 'Close now'));

    await page.goto(`/t/${third.barcode}`);
    await button(page, 'Give up my place').press('Enter');
    await write(/DELETE/, button(page.getByRole('dialog'), 'Give up my place'), page.getByText('Cancelled'));

    expect(await steps()).toEqual({ 1: 'start', [second]: 'remove', 3: 'cancel', 4: '' });
    await expect(kiosk.getByRole('alert')).toBeEmpty();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
