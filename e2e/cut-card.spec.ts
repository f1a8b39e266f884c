import { CARD_LANGUAGES } from '@salon/domain/charts/card-languages';
import { say } from '@salon/domain/charts/card-phrases';
import { COMFORTS } from '@salon/domain/charts/cut-request';
import { chooseFile, importCharts, madeUpChart, madeUpPhoto, portrait } from './support/charts.ts';
import { button } from './support/controls.ts';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.ts';
import { readQrCodes } from './support/read-qr.ts';

test.use({ empty: true });

const FULLEST = {
  title: 'Fullest',
  dial: 70,
  fringe: 10,
  sides: 85,
  top: 45,
  back: 65,
  amounts: {
    fringe: { kind: 'keep' },
    sides: { kind: 'leave', mm: 1.5 },
    top: { kind: 'take', mm: 150 },
    back: { kind: 'leave', mm: 13 },
  },
  versusLastTime: { fringe: 'longer', sides: 'shorter', top: 'longer', back: 'shorter' },
  details: {
    ears: 'earsHalf',
    neckline: 'napeTapered',
    sideburns: 'burnsNatural',
    thinning: 'thinNone',
    parting: 'partLeft',
    tools: 'scissorsOnly',
  },
  comforts: [...COMFORTS],
  photos: { front: madeUpPhoto('likeThis'), side: madeUpPhoto('lastTime'), back: madeUpPhoto('now') },
  note: 'つむじの周りは立ちやすいので長めに残してください。'.repeat(8),
};

/** Text that leaves the card's frame or its own box, or lies over other text. */
function misplacedText(card) {
  const frame = card.getBoundingClientRect();
  const texts = [...card.querySelectorAll('[dir=auto]')].map((text) => ({
    text,
    box: text.getBoundingClientRect(),
  }));
  const overlap = (a, b) =>
    a.left < b.right - 1 && b.left < a.right - 1 && a.top < b.bottom - 1 && b.top < a.bottom - 1;
  return texts
    .filter(
      ({ text, box }) =>
        box.left < frame.left ||
        box.right > frame.right ||
        box.bottom > frame.bottom ||
        text.scrollWidth > text.clientWidth + 1 ||
        texts.some((other) => other.text !== text && overlap(box, other.box)),
    )
    .map(({ text }) => text.textContent);
}

test('the fullest card fits 360x640 in all six languages: warnings, zones, then the note', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await importCharts(page, [madeUpChart(FULLEST)]);
  await page.goto('/');
  await page.getByRole('button', { name: 'Fullest' }).click();
  const card = page.getByTestId('cut-card');

  async function expectFit(language, name, note) {
    await page.getByLabel("Stylist's language").selectOption(language);
    await button(page, 'Show to stylist').click();
    await expect(card.getByRole('img', { name: 'Photo:' })).toHaveCount(3);
    await expect.poll(() => card.evaluate((frame) => frame.scrollHeight - frame.clientHeight), name).toBe(0);
    await screenshot(page, `card-${name}`);
    expect(await card.evaluate(misplacedText), name).toEqual([]);
    const inOrder = [say('scissorsOnly', language), say('fringe', language), say('back', language)].map(
      (text) => card.getByText(text, { exact: true }).first(),
    );
    const tops = await Promise.all(
      [...inOrder, card.getByText(note)].map(async (text) => (await text.boundingBox()).y),
    );
    expect(tops).toEqual(tops.toSorted((a, b) => a - b));
    await button(page, 'Close').click();
  }

  for (const language of CARD_LANGUAGES) await expectFit(language, language, FULLEST.note);
  for (const [name, note] of Object.entries({
    emoji: '💇'.repeat(200),
    lines: '髪\n'.repeat(100),
    word: 'W'.repeat(200),
  })) {
    await page.getByRole('textbox', { name: 'Note' }).fill(note);
    await expectFit('es', name, [...note][0].repeat(name === 'word' ? 9 : 1));
  }
});

test('no request carries any of a card while it is made, shown and handed over', async ({
  page,
  openPhone,
  demo,
}) => {
  const tablet = await openPhone({ viewport: { width: 820, height: 1180 }, locale: 'ja-JP' });
  const requests = [];
  for (const device of [page, tablet]) device.context().on('request', (request) => requests.push(request));

  await page.goto('/family');
  await button(page, 'Add a person').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Zephyrine');
  await button(page, 'Save').click();
  await page.getByRole('link', { name: 'New chart for Zephyrine' }).click();
  await chooseFile(page, 'Library', await portrait(800).jpeg().toBuffer());
  await page.getByRole('textbox', { name: 'Title' }).fill('Quokka');
  await page.getByRole('textbox', { name: 'Note' }).fill('Mind the <b>xylograph</b> scar');
  await page.getByLabel("Stylist's language").selectOption('ja');
  await button(page, 'Exact lengths').click();
  await page.getByLabel('Fringe length').selectOption('keep');
  await page.getByLabel('Sides length').selectOption('leave-6');
  await button(page, 'Show to stylist').click();
  await button(page, 'Hand over').click();
  const link = await page.getByRole('textbox', { name: 'Link' }).inputValue();
  await expectAccessible(page);
  await screenshot(page, 'card-hand-over');
  expect(await readQrCodes(page.getByRole('dialog'))).toEqual([link]);
  const [address, fragment] = link.split('#');
  expect(address).toBe(`${demo.url}/card`);

  await tablet.goto(link);
  for (const words of [
    '切らないで：前髪',
    'Do not cut: Fringe',
    '6 mmで刈り上げ',
    'Mind the <b>xylograph</b> scar',
  ])
    await expect(tablet.getByText(words)).toBeVisible();
  await expect(tablet.getByText(/Quokka|Zephyrine/)).toHaveCount(0);
  await expect(tablet.locator('img')).toHaveCount(0);
  await expectAccessible(tablet);
  await screenshot(tablet, 'card-tablet');
  await tablet.reload();
  await expect(tablet.getByText('切らないで：前髪')).toBeVisible();
  expect(tablet.url()).toBe(link);

  for (const [broken, message] of [
    [link.slice(0, -20), 'リンクが壊れています'],
    [`${address}#${'A'.repeat(40_000)}`, 'リンクが長すぎて開けません'],
    [`${address}#%E0%A4%A`, 'リンクが壊れています'],
    [address, 'このリンクにはカードがありません'],
  ]) {
    await tablet.goto(broken);
    await expect(tablet.getByText(message)).toBeVisible();
  }

  const sent = requests.filter((request) => request.url().startsWith('http'));
  expect(sent.length).toBeGreaterThan(5);
  expect(
    sent
      .filter((request) => request.method() !== 'GET' && !request.url().includes('/auth/'))
      .map((request) => request.url()),
  ).toEqual([]);
  const texts = await Promise.all(
    sent.map(async (request) =>
      JSON.stringify([request.url(), await request.allHeaders(), request.postData()]),
    ),
  );
  const everything = texts.join('\n') + demo.output();
  for (const secret of ['Zephyrine', 'Quokka', 'xylograph', fragment.slice(0, 24)])
    expect(everything).not.toContain(secret);
});
