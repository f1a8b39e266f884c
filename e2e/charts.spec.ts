import { uploadCutModel } from '@salon/contract/cut-models';
import sharp from 'sharp';
import { chooseFile, importCharts, madeUpChart, madeUpPhoto, portrait, storedIn } from './support/charts.ts';
import { button, select } from './support/controls.ts';
import { ADMIN_EMAIL, expect, expectAccessible, screenshot, test } from './support/fixtures.ts';
import { doubleTap } from './support/writes.ts';

test.use({ empty: true });

const slider = (page, name) => page.getByRole('slider', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const row = (page, title) => page.getByRole('button', { name: title });
const photo = (page) => page.getByRole('img', { name: 'Photo', exact: true });
const storedPhotos = (page) => storedIn(page, 'salon-photos', 'photos');
const storedData = (page) => storedIn(page, 'salon-device', 'stores');

async function setByKeys(page, name, level) {
  await slider(page, name).press('Home');
  for (let tens = 0; tens < Math.floor(level / 10); tens++) await page.keyboard.press('PageUp');
  for (let ones = 0; ones < level % 10; ones++) await page.keyboard.press('ArrowRight');
}

async function expectLevels(page, levels) {
  for (const [name, level] of Object.entries(levels))
    await expect(slider(page, name)).toHaveAttribute('aria-valuenow', String(level));
}

/** A finger through points given as shares of the control's box. */
async function drag(page, control, points) {
  await control.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const box = await control.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (const [index, [x, y]] of points.entries()) {
    const touchPoints = [{ x: box.x + x * box.width, y: box.y + y * box.height }];
    await session.send('Input.dispatchTouchEvent', { type: index ? 'touchMove' : 'touchStart', touchPoints });
  }
  // A finger that lifts while it moves would fling the page, and the next would land elsewhere than measured.
  await page.waitForTimeout(150);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Nothing scrolls or covers the dial and the four sliders. */
async function expectControlsInView(page) {
  const { y: footerY } = await button(page, 'Save').boundingBox();
  for (const name of ['Overall', 'Fringe', 'Sides', 'Top', 'Back']) {
    await expect(slider(page, name)).toBeInViewport({ ratio: 1 });
    const { y, height } = await slider(page, name).boundingBox();
    expect(y + height).toBeLessThan(footerY);
  }
}

async function addChart(page, title) {
  await button(page, 'New').click();
  await field(page, 'Title').fill(title);
  await button(page, 'Save').click();
  await expect(row(page, title)).toBeVisible();
}

test('acceptance 1: a chart with a camera photo and 20/40/60/80 reopens with the same values', {
  tag: '@devices',
}, async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No charts yet')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'charts-empty');
  await button(page, 'New').click();
  await expect(slider(page, 'Overall')).toBeVisible();
  await screenshot(page, 'charts-editor-blank');
  await button(page, 'Camera').click();
  await expect(button(page, 'Take photo')).toBeEnabled();
  await screenshot(page, 'charts-camera');
  await button(page, 'Take photo').click();
  await expect(photo(page)).toBeAttached();
  await expectControlsInView(page);
  await screenshot(page, 'charts-editor');

  await test.step('the dial turns under a finger, and stops at its end', async () => {
    await drag(page, slider(page, 'Overall'), [
      [0.25, 0.35],
      [0.26, 0.15],
      [0.5, 0.1],
    ]);
    await expectLevels(page, { Overall: 50 });
    await drag(page, slider(page, 'Overall'), [
      [0.6, 0.1],
      [0.8, 0.2],
      [0.9, 0.5],
      [0.8, 0.85],
      [0.5, 0.9],
      [0.2, 0.8],
    ]);
    await expectLevels(page, { Overall: 100 });
  });
  await test.step('a slider follows a sideways drag, and neither it nor the dial takes a scroll', async () => {
    await drag(page, slider(page, 'Top'), [
      [0.2, 0.5],
      [0.35, 0.5],
      [0.5, 0.6],
    ]);
    await expectLevels(page, { Top: 50 });
    for (const name of ['Top', 'Overall'])
      await drag(page, slider(page, name), [
        [0.6, 0.3],
        [0.6, 0],
        [0.6, -1],
      ]);
    await expectLevels(page, { Top: 50, Overall: 100 });
  });

  const levels = { Overall: 0, Fringe: 20, Sides: 40, Top: 60, Back: 80 };
  await setByKeys(page, 'Fringe', 3);
  await expectLevels(page, { Fringe: 3 });
  for (const [name, level] of Object.entries(levels)) await setByKeys(page, name, level);
  await expect(page.getByText('Back: very short, but the dial says “Just tidy”')).toBeVisible();
  await screenshot(page, 'charts-sliders');
  await field(page, 'Note').fill('👨‍👩‍👧'.repeat(201));
  await button(page, 'Save').click();
  await expect(page.getByText('This browser may erase your charts')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'charts-list-first');

  await page.reload();
  await row(page, '10 Mar 2027').click();
  await expectLevels(page, levels);
  await expect(field(page, 'Note')).toHaveValue('👨‍👩‍👧'.repeat(200));
  await expect(photo(page)).toHaveJSProperty('naturalWidth', 1280);
  for (const name of ['Exact lengths', 'Details', 'Comfort']) await button(page, name).click();
  await expectAccessible(page);
  await button(page, 'Ears showing').click();
  await button(page, 'Tapered neckline').click();
  await button(page, 'Short sideburns').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await screenshot(page, 'charts-details');
  await button(page, 'Quiet, please').click();
  await screenshot(page, 'charts-comfort');
});

test('acceptance 2: with the camera denied, Camera is disabled and a Settings link shows', {
  tag: '@devices',
}, async ({ openPhone }) => {
  const page = await openPhone({ permissions: [] });
  await page.goto('/chart/new');
  await button(page, 'Camera').click();
  await expect(button(page, 'Camera')).toBeDisabled();
  await expect(button(page, 'Library')).toBeEnabled();
  await screenshot(page, 'charts-denied');
  await page.getByRole('link', { name: 'Settings' }).click();
  await expect(page.getByText('Allow it in your browser')).toBeVisible();
  await button(page, 'Close').click();
  await page.context().grantPermissions(['camera']);
  await expect(button(page, 'Camera')).toBeEnabled();
});

test('acceptance 3: Show to stylist fills the screen and keeps it awake for 2 minutes', async ({ page }) => {
  await page.addInitScript(() => {
    const request = navigator.wakeLock.request.bind(navigator.wakeLock);
    window.locks = [];
    navigator.wakeLock.request = async (type) => window.locks[window.locks.push(await request(type)) - 1];
  });
  const held = () => page.evaluate(() => window.locks.filter((lock) => !lock.released).length);
  const levels = { dial: 45, fringe: 20, sides: 70, top: 40, back: 85 };
  await importCharts(page, [
    madeUpChart({
      title: 'Usual',
      ...levels,
      note: 'Keep the parting',
      stylistLanguage: 'ja',
      photos: { front: madeUpPhoto() },
    }),
  ]);
  await page.clock.install();
  await page.goto('/');
  await row(page, 'Usual').click();
  await expect(button(page, 'Show to stylist')).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, 'Show to stylist').click();

  const view = page.getByLabel('Cut card');
  await view.getByText('Keep the parting').waitFor();
  await page.touchscreen.tap(200, 300);
  await page.clock.resume();
  await page.clock.fastForward('02:01');
  expect(await view.boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
  await expect(view.getByRole('img', { name: 'Photo: Like this' })).toHaveJSProperty('naturalHeight', 1280);
  const shown = await view
    .getByRole('progressbar')
    .evaluateAll((bars) => bars.map((bar) => Number(bar.ariaValueNow)));
  expect(shown).toEqual(Object.values(levels));
  await expect(view.getByText('前髪')).toBeVisible();
  await expect.poll(held).toBe(1);
  await expectAccessible(page);
  await screenshot(page, 'charts-card');

  await drag(page, view, [
    [0.2, 0.4],
    [0.4, 0.4],
    [0.7, 0.4],
  ]);
  // The browser's own Back gesture would take a moment to finish.
  await page.waitForTimeout(1_100);
  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(200, 320, { steps: 3 });
  await page.mouse.up();
  await button(page, '質問する').click();
  await screenshot(page, 'charts-ask');
  await page.getByRole('button', { name: 'バリカンを使ってもいいですか？' }).click();
  await screenshot(page, 'charts-answer');
  await page.getByRole('button', { name: 'Scissors only' }).click();
  await expect(page.getByRole('status').getByText('ハサミのみ')).toBeVisible();
  await screenshot(page, 'charts-answered');
  await page.keyboard.press('Escape');
  await expect(page.getByText('ハサミのみ')).toBeHidden();

  await page.touchscreen.tap(200, 300);
  await expect(view).toBeHidden();
  await expect.poll(held).toBe(0);
  await expectLevels(page, { Overall: 45 });
});

test('photos are stored upright without EXIF, and files follow drafts, cancels and deletes', {
  tag: '@devices',
}, async ({ page }) => {
  await page.goto('/');
  await button(page, 'New').click();
  // What a camera stores under each EXIF orientation, for a viewer to turn upright.
  const asStored = {
    2: (image) => image.flop(),
    3: (image) => image.rotate(180),
    6: (image) => image.rotate(270),
    8: (image) => image.rotate(90),
  };
  const seen = new Set();
  async function nextPhoto() {
    let files = {};
    await expect(async () => {
      files = await storedPhotos(page);
      expect(Object.keys(files).map((name) => seen.has(name))).toEqual([false, false]);
    }).toPass({ intervals: [100] });
    for (const name of Object.keys(files)) seen.add(name);
    return Buffer.from(Object.entries(files).find(([name]) => !name.includes('small'))[1]);
  }
  for (const [orientation, turn] of Object.entries(asStored)) {
    const tagged = turn(portrait(2000))
      .withMetadata({ orientation: Number(orientation) })
      .withExifMerge({ IFD0: { Make: 'Private' } });
    await chooseFile(page, 'Library', await tagged.jpeg().toBuffer());
    const kept = sharp(await nextPhoto());
    expect(await kept.metadata()).toMatchObject({ width: 960, height: 1280 });
    expect((await kept.metadata()).exif).toBeUndefined();
    const [red, green] = await kept.extract({ left: 40, top: 40, width: 1, height: 1 }).raw().toBuffer();
    expect(red - green, `orientation ${orientation}`).toBeGreaterThan(200);
  }
  await chooseFile(page, 'Library', Buffer.from('not a photo'));
  await expect(page.getByText('That photo could not be added')).toBeVisible();

  await test.step('a draft outlives the app being killed with the camera open', async () => {
    await field(page, 'Title').fill('Half done');
    await button(page, 'Camera').click();
    await expect(button(page, 'Take photo')).toBeVisible();
    await page.reload();
    await expect(field(page, 'Title')).toHaveValue('Half done');
    await page.goto('/');
    await page.getByRole('link', { name: 'Continue' }).click();
    await expect(photo(page)).toBeAttached();
    await button(page, 'Save').click();
    await expect(row(page, 'Half done')).toBeVisible();
    await expect(page.getByText('unfinished')).toBeHidden();
  });

  const saved = Object.keys(await storedPhotos(page));
  await test.step('cancelling keeps the old photo', async () => {
    await row(page, 'Half done').click();
    await chooseFile(page, 'Library', await portrait(100).png().toBuffer());
    await expect(photo(page)).toHaveJSProperty('naturalHeight', 100);
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await row(page, 'Half done').click();
    await expect(photo(page)).toHaveJSProperty('naturalHeight', 1280);
    expect(Object.keys(await storedPhotos(page))).toEqual(saved);
  });

  await button(page, 'Delete').click();
  await doubleTap(button(page.getByLabel('Delete this chart?'), 'Delete'));
  await expect(page.getByText('No charts yet')).toBeVisible();
  expect(await storedPhotos(page)).toEqual({});
});

test('two tabs, a full disk and a damaged store lose no chart', async ({ page, context }) => {
  const other = await context.newPage();
  await Promise.all([page.goto('/'), other.goto('/')]);
  const tabs = [page, other];
  for (const [index, tab] of tabs.entries()) {
    await button(tab, 'New').click();
    await field(tab, 'Title').fill(`Tab ${index}`);
  }
  await Promise.all(tabs.map((tab) => button(tab, 'Save').click()));
  for (const tab of tabs) await expect(row(tab, /Tab \d/)).toHaveCount(2);

  await test.step('edits of one chart in both tabs are both kept', async () => {
    for (const [index, tab] of tabs.entries()) {
      await row(tab, 'Tab 0').click();
      await field(tab, 'Title').fill(`Edit ${index}`);
    }
    for (const tab of tabs) await button(tab, 'Save').click();
    await expect(row(page, /Edit \d|Tab 1/)).toHaveCount(3);
    await other.close();
  });

  await test.step('a failed save says so, and can be repeated', async () => {
    await button(page, 'New').click();
    await field(page, 'Title').fill('No room');
    await page.evaluate(() => {
      window.put = IDBObjectStore.prototype.put;
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('Full', 'QuotaExceededError');
      };
    });
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('could not save');
    await expect(page.getByText('No room', { exact: true })).toHaveCount(0);
    await page.evaluate(() => {
      IDBObjectStore.prototype.put = window.put;
    });
    await button(page, 'Save').click();
    await expect(row(page, 'No room')).toBeVisible();
  });

  await test.step('a damaged store is reported, and outlives the next save', async () => {
    await page.evaluate(async () => {
      const opening = indexedDB.open('salon-device');
      await new Promise((resolve) => opening.addEventListener('success', resolve));
      const writing = opening.result.transaction('stores', 'readwrite');
      writing.objectStore('stores').put('[{"charts": {"cut off', 'charts');
      await new Promise((resolve) => writing.addEventListener('complete', resolve));
    });
    await page.reload();
    await expect(page.getByRole('alert')).toContainText('could not be read');
    await addChart(page, 'Afterwards');
    expect(Object.values(await storedData(page))).toContain('[{"charts": {"cut off');
  });
});

test('offline: a child’s chart gets feedback, is used again, and moves to a new phone', async ({
  openPhone,
}) => {
  const page = await openPhone({ serviceWorkers: 'allow' });
  await page.goto('/');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();
  await addChart(page, 'Mine');

  await button(page, 'Family').click();
  await button(page, 'Add a person').click();
  await field(page, 'Name').fill('Haru');
  await doubleTap(button(page, 'Save'));
  await expect(page.getByRole('heading', { name: 'Haru' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'charts-family');
  await button(page, 'Add a person').click();
  await field(page, 'Name').fill(' ｈａｒｕ');
  await button(page, 'Save').click();
  await expect(page.getByText('Someone has this name already')).toBeVisible();
  await field(page, 'Name').fill('W'.repeat(30));
  await button(page, 'Save').click();
  await page.getByRole('link', { name: 'New chart for Haru' }).click();
  await field(page, 'Title').fill('School cut');
  await button(page, 'Exact lengths').click();
  await page.getByLabel('Sides length').selectOption('leave-6');
  await doubleTap(button(page, 'Save'));
  await expect(page.getByRole('heading', { name: 'Family' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Haru')).toHaveAttribute('aria-pressed', 'true');
  await expect(button(page, /^W+$/).getByText('W')).toBeInViewport({ ratio: 1 });

  await page.getByRole('link', { name: 'How was the cut?' }).click();
  await doubleTap(button(page.getByRole('group', { name: 'Sides' }), 'Too short'));
  await button(page.getByRole('group', { name: 'Fringe' }), 'Too long').click();
  await chooseFile(page, 'Library', await portrait(400).jpeg().toBuffer());
  await expect(photo(page)).toBeAttached();
  await page.getByLabel('Day of the cut').selectOption({ index: 36 });
  await expectAccessible(page);
  await screenshot(page, 'charts-after-cut');
  await doubleTap(button(page, 'Done'));
  await doubleTap(button(page, 'Use again'));
  await expect(page.getByText('Made from your last cut. 5 weeks ago.')).toBeVisible();
  await expectLevels(page, { Overall: 30, Fringe: 50, Sides: 10, Top: 30, Back: 30 });
  await expectControlsInView(page);
  await screenshot(page, 'charts-again');
  await expect(slider(page, 'Sides')).toHaveAttribute('aria-valuetext', /Leave 9\smm/);
  await expect(button(page, 'Last time')).toHaveAttribute('aria-pressed', 'true');
  await button(page, 'Save').click();
  await expect(row(page, 'School cut')).toHaveCount(2);
  await screenshot(page, 'charts-list');
  await button(page, 'Show card').click();
  await button(page, 'Hand over').click();
  await expect(page.getByRole('img', { name: 'QR code of this card' })).toBeVisible();

  await page.goto('/transfer');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export').click()]);
  const file = Buffer.concat(await (await download.createReadStream()).toArray());

  const newPhone = await openPhone();
  await newPhone.goto('/transfer');
  await chooseFile(newPhone, 'Import', file.subarray(0, -200));
  await expect(newPhone.getByRole('alert')).toContainText('damaged or incomplete');
  await expectAccessible(newPhone);
  await screenshot(newPhone, 'charts-transfer');
  expect((await storedData(newPhone)).charts).toBeUndefined();
  await chooseFile(newPhone, 'Import', file);
  await expect(newPhone.getByText('Imported 3 charts and 2 people.')).toBeVisible();
  await chooseFile(newPhone, 'Import', file);
  await expect(newPhone.getByText('here already')).toBeVisible();
  expect((await storedData(newPhone)).charts).toEqual((await storedData(page)).charts);
  expect(await storedPhotos(newPhone)).toEqual(await storedPhotos(page));
});

test('a chart starts in the chain’s language, and no edit is saved unasked or twice', async ({
  openPhone,
}) => {
  const page = await openPhone({ locale: 'ko-KR' });
  await page.goto('/chart/new');
  await expect(select(page, "Stylist's language")).toHaveValue('ja');
  await field(page, 'Title').fill('Usual');
  await field(page, 'Note').fill(`${'a'.repeat(199)}z`);
  await field(page, 'Note').press('ControlOrMeta+Home');
  await page.keyboard.type('X');
  await expect(field(page, 'Note')).toHaveValue(`${'a'.repeat(199)}z`);
  await doubleTap(button(page, 'Show to stylist'));
  await expect(page.getByLabel('Cut card').getByText('앞머리')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByRole('heading', { name: 'Edit chart' })).toBeVisible();

  await test.step('going on from an edited chart asks, and leaves the draft alone', async () => {
    await setByKeys(page, 'Top', 70);
    await button(page, 'Use again').click();
    await button(page, 'Keep editing').click();
    await expect
      .poll(async () => JSON.stringify((await storedData(page)).chartDrafts))
      .toContain('top\\":70');
  });

  await test.step('an older draft joins the chart as it is now', async () => {
    await page.goto('/');
    await row(page, 'Usual').click();
    await expectLevels(page, { Top: 30 });
    await field(page, 'Title').fill('Usual, renamed');
    await button(page, 'Save').click();
    await page.getByRole('link', { name: 'Continue' }).click();
    await expectLevels(page, { Top: 70 });
    await button(page, 'Save').click();
    await expect(row(page, 'Usual')).toHaveText([/renamed/]);
  });
});

test('Save waits for a model’s picture, and a slow one never replaces a later choice', async ({
  page,
  demo,
}) => {
  const admin = demo.as(await demo.signIn(ADMIN_EMAIL));
  await admin(uploadCutModel, {
    query: { name: 'made-up.jpg', gender: 'female', length: 'short' },
    file: await portrait(400).jpeg().toBuffer(),
  });
  await page.clock.install();
  const held = [];
  async function chooseModel() {
    await button(page, 'Models').click();
    await page.getByRole('button', { name: 'Model 1' }).click();
  }
  await page.route('**/*', (route) => {
    const request = route.request();
    return request.resourceType() === 'fetch' && request.url().includes('cut-models/')
      ? held.push(route)
      : route.fallback();
  });

  await page.goto('/');
  await button(page, 'New').click();
  await chooseModel();
  await chooseFile(page, 'Library', await portrait(100).png().toBuffer());
  await expect(photo(page)).toHaveJSProperty('naturalHeight', 100);
  await Promise.all([
    page.waitForEvent('requestfinished', (request) => request === held[0].request()),
    held[0].continue(),
  ]);
  await field(page, 'Title').fill('Like the model');
  await expect(photo(page)).toHaveJSProperty('naturalHeight', 100);

  await chooseModel();
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toHaveAttribute('aria-busy', 'true');
  await held[1].continue();
  await row(page, 'Like the model').click();
  await expect(photo(page)).toHaveJSProperty('naturalHeight', 400);
  await expect.poll(async () => Object.keys(await storedPhotos(page))).toHaveLength(2);

  await test.step('one that never comes is given up, and the Save that waited for it says so', async () => {
    await chooseModel();
    await button(page, 'Save').click();
    await page.clock.fastForward('00:16');
    await expect(page.getByRole('alert')).toContainText('could not be fetched');
    await expect(button(page, 'Save')).toBeEnabled();
    await expect(button(page, 'Models')).toBeEnabled();
  });
});
