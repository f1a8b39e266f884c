import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR_MS } from '@salon/domain/time/duration';
import { By, Key } from 'selenium-webdriver';
import { afterAll, expect, test } from 'vitest';
import { scratchFolder, scratchLocation } from '../../apps/api/src/testing/scratch.ts';
import { portrait } from '../support/charts.ts';
import { DEMO_NOW, startDemo } from '../support/demo.ts';
import { openStore } from '../support/visits.ts';
import { openWebKit } from './browser.ts';

const folder = scratchFolder();
const startBrowser = () => openWebKit(join(folder.path, 'profile'));
let [demo, { driver, find, sees, press, close }] = await Promise.all([
  startDemo({ empty: true, now: DEMO_NOW }, await scratchLocation()),
  startBrowser(),
]);
afterAll(() => Promise.all([close().then(folder.remove), demo.remove()]));

const admin = await openStore(demo);
const paired = await demo.request('POST', '/operator/stores/S01/devices', {
  token: admin.token,
  body: { name: 'Front' },
});
const counter = async (path) => (await demo.request('POST', path, { token: paired.json.deviceKey })).json;
const open = (path) => driver.get(demo.url + path);
const labelled = (label) => find(By.css(`[aria-label="${label}"]`));

test('a chart keeps its photo and levels when the browser is closed and opened again', async () => {
  const file = join(folder.path, 'portrait.jpg');
  writeFileSync(file, await portrait(1600).jpeg().toBuffer());
  await open('/');
  // It moves the list down as it comes.
  await sees('Find a store');
  await press('New');
  await (await labelled('Sides')).sendKeys(Key.HOME, Key.PAGE_UP, Key.PAGE_UP, Key.ARROW_RIGHT);
  // Under automation the file dialog would open and be cancelled at once.
  await driver.executeScript('HTMLInputElement.prototype.click = () => {}');
  await press('Library');
  await (await find(By.css('input[type=file]'))).sendKeys(file);
  await labelled('Photo');
  await (await labelled('Title')).sendKeys('Spring cut');
  await press('Save');
  await sees('Spring cut');

  await close();
  ({ driver, find, sees, press, close } = await startBrowser());
  await open('/');
  await press('Spring cut');
  expect(await (await labelled('Sides')).getAttribute('aria-valuenow')).toBe('21');
  const photo = await find(By.css('[aria-label="Photo"] img, img[alt="Photo"]'));
  await expect.poll(() => photo.getAttribute('naturalHeight'), { timeout: 60_000 }).toBe('1280');
});

test('a customer checks in, follows the line live, and answers the survey for a stamp', async () => {
  const email = 'customer@example.com';
  await counter('/counter/tickets');
  await open('/sign-in');
  await (await find(By.css('input[autocomplete=email]'))).sendKeys(email, Key.ENTER);
  await (await find(By.css('input[autocomplete=one-time-code]'))).sendKeys(
    await demo.codeFor(email),
    Key.ENTER,
  );
  await sees('Signed in as');

  await open('/check-in/S01');
  await sees('Kanda West Exit');
  await press('Join the line');
  await labelled('Ahead of you: 1');
  await press("I'm here");
  await counter('/counter/chairs/1/next');
  await sees("You're next");
  await counter('/counter/chairs/1/next');
  await counter('/counter/chairs/1/done');
  await sees('Thank you for coming');

  await demo.advanceClock(HOUR_MS);
  await open('/survey');
  await press('Start survey');
  for (const face of ['Great', 'Good', 'Okay', 'Poor', 'Surely']) await press(face);
  await press('Submit');
  await find(By.css('[aria-label^="Stamp from Kanda West Exit"]'));
});

test("a ticket's page follows the line, and the counter's Next takes its holder", async () => {
  await counter('/counter/tickets');
  const { number, barcode } = await counter('/counter/tickets');
  await open(`/t/${barcode}`);
  await sees('Give up my place');
  await counter('/counter/chairs/2/next');
  await sees("You're next");

  await open(`/console/counter/#${paired.json.deviceKey}`);
  await sees(`Number ${number}`);
  await press('Next');
  const state = async () => (await demo.request('GET', `/line-tickets/${barcode}`)).json.state;
  await expect.poll(state, { timeout: 60_000 }).toBe('cutting');
});
