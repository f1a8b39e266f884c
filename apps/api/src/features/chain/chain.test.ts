import { readAuditLog } from '@salon/contract/audit';
import { ICON_NAMES, removeLogo, updateChain, uploadLogo } from '@salon/contract/chain';
import { listLegalTexts, publishLegalText, resetLegalText } from '@salon/contract/legal';
import {
  getStorePrices,
  listPrices,
  removeStorePrices,
  setChainPrices,
  setStorePrices,
} from '@salon/contract/prices';
import { getService } from '@salon/contract/service';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { salonForFile } from '../../testing/salon.ts';
import { signInAdmin } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';
import { hasReviewedLegal } from './legal/texts.ts';

const salon = await salonForFile();
const admin = await signInAdmin(salon);
const change = (body) => admin.call(updateChain, { body });
const entries = async (search) => (await admin.call(readAuditLog, { query: { search } })).entries;
const page = async (path, headers = {}) => (await fetch(salon.url + path, { headers })).text();
const icon = async (name) =>
  Buffer.from(await (await fetch(`${salon.url}/api/v1/chain/icons/${name}`)).arrayBuffer());

async function pixel(png, share) {
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const at = Math.floor(info.width * share);
  return [...data.subarray((at * info.width + at) * 4).subarray(0, 4)];
}

describe('settings', () => {
  test('show in the next read, leave the rest alone, and are audited once with both values', async () => {
    expect(await salon.call(getService)).toMatchObject({
      name: 'Salon',
      logoUrl: null,
    });
    await change({ accent: '#0b3d91' });
    await change({ name: ' Quick Cuts ' });
    await change({ name: 'Quick Cuts' });
    expect(await salon.call(getService)).toMatchObject({ name: 'Quick Cuts', accent: '#0B3D91' });
    expect((await entries('chain.update')).map(({ changes }) => changes)).toEqual([
      [{ field: 'name', from: 'Salon', to: 'Quick Cuts' }],
      [{ field: 'accent', from: '#C2085E', to: '#0B3D91' }],
    ]);
  });

  test.each([
    { name: ' ' },
    { name: 'Cuts\r\nBcc: someone@example.com' },
    { nameTranslations: { ja: 'カット\nカット' } },
    { accent: 'red;}body{display:none' },
    { languages: [] },
    { languages: ['en', 'en'] },
  ])('refuse %j', (body) => expect(change(body)).rejects.toMatchObject({ code: 'invalid_request' }));

  test('the free map is one switch, and the privacy draft then names its host', async () => {
    expect(await page('/legal/privacy')).not.toContain('openfreemap');
    await change({ freeMap: true });
    expect((await salon.call(getService)).mapStyleUrl).toMatch(/^https:\/\/tiles\.openfreemap\.org\//);
    for (const lang of ['en', 'ja'])
      expect(await page(`/legal/privacy?lang=${lang}`)).toContain('tiles.openfreemap.org');
    await change({ freeMap: false });
    expect((await salon.call(getService)).mapStyleUrl).toBeNull();
  });
});

describe('the logo', () => {
  const SCRIPT = '<script>alert(1)</script>';

  test('is refused as an SVG', async () => {
    const file = `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9">${SCRIPT}</svg>`;
    await expect(admin.call(uploadLogo, { file })).rejects.toMatchObject({
      details: { cause: 'not_an_image' },
    });
  });

  test('keeps only its pixels, and becomes each icon until it is removed', async () => {
    await change({ accent: '#0B3D91' });
    expect(await pixel(await icon('icon-512.png'), 0.35)).toEqual([0x0b, 0x3d, 0x91, 255]);
    const drawn = sharp({ create: { width: 300, height: 200, channels: 3, background: '#00ff00' } });
    const file = Buffer.concat([await drawn.png().toBuffer(), Buffer.from(SCRIPT)]);
    const { logoUrl } = await admin.call(uploadLogo, { file });
    expect((await salon.call(getService)).logoUrl).toBe(logoUrl);

    const served = await fetch(salon.url + logoUrl);
    expect(served.headers.get('content-type')).toBe('image/png');
    expect(Buffer.from(await served.arrayBuffer()).includes(SCRIPT)).toBe(false);
    const again = await fetch(salon.url + logoUrl, {
      headers: { 'if-none-match': served.headers.get('etag') },
    });
    expect(again.status).toBe(304);

    for (const name of ICON_NAMES) {
      const png = await icon(name);
      const side = Number(name.match(/\d+/)[0]);
      const hasAlpha = name.startsWith('adaptive');
      expect(await sharp(png).metadata(), name).toMatchObject({ width: side, height: side, hasAlpha });
      expect(await pixel(png, 0.5), name).toEqual([0, 255, 0, 255]);
    }

    expect((await admin.call(removeLogo)).logoUrl).toBeNull();
    expect((await fetch(salon.url + logoUrl)).status).toBe(404);
    expect(await pixel(await icon('icon-512.png'), 0.35)).toEqual([0x0b, 0x3d, 0x91, 255]);
  });
});

describe('legal pages', () => {
  test("start as marked drafts from the settings, in the reader's language if the chain uses it", async () => {
    await change({
      languages: ['ja', 'en'],
      name: 'Cut & <Go>',
      company: 'Cut and Go Ltd',
      supportEmail: 'help@example.com',
    });
    const rules = await page('/legal/draw-rules', { 'accept-language': 'ko, en-GB;q=0.8' });
    for (const words of [
      'Draft: Cut &amp; &lt;Go&gt; has not',
      'run by Cut and Go Ltd',
      'Apple and Google are not sponsors',
      'Asia/Tokyo',
      'within 90 days',
      'mailto:help@example.com',
    ])
      expect(rules).toContain(words);
    expect(await page('/legal/draw-rules')).toContain('<html lang="ja">');
    // This installation has no bucket.
    expect(await page('/legal/privacy?lang=en')).not.toContain('Pictures of cut models');

    await change({ languages: ['en'] });
    expect(await page('/legal/terms?lang=ja')).not.toMatch(/日本語|利用規約/);
    expect((await admin.call(listLegalTexts)).texts).toHaveLength(4);
    expect((await fetch(`${salon.url}/legal/other`)).status).toBe(404);
  });

  test("show the chain's own text as text, and can go back to the draft", async () => {
    const text = '# Ours\r\n<img src=x onerror=alert(1)>\r\n\r\n- one\r\n- two\r\nThe end';
    for (const page of ['privacy', 'terms']) {
      expect(await hasReviewedLegal(salon.deps.db)).toBe(false);
      await admin.call(publishLegalText, { params: { page, language: 'en' }, body: { text } });
    }
    expect(await hasReviewedLegal(salon.deps.db)).toBe(true);
    expect(await page('/legal/terms?lang=en')).toContain(
      'Updated 5 Jan 2027</p><h2>Ours</h2><p>&lt;img src=x onerror=alert(1)&gt;</p><ul><li>one</li><li>two</li></ul><p>The end</p>',
    );
    await admin.call(resetLegalText, { params: { page: 'terms', language: 'en' } });
    expect(await page('/legal/terms?lang=en')).toContain('Draft: ');
    expect((await entries('legal.reset'))[0].changes).toEqual([{ field: 'text', from: text, to: null }]);
  });
});

test("a store has its own prices, or else the chain's", async () => {
  for (const code of ['S01', 'S02']) await makeStore(salon.deps, code);
  const list = (amount) => ({ currency: 'jpy', items: [{ name: 'Cut', amount }], waysToPay: ['cash'] });
  const amounts = () =>
    Promise.all(
      ['S01', 'S02'].map(
        async (code) => (await salon.call(getStorePrices, { params: { code } })).prices?.items[0].amount,
      ),
    );
  const params = { code: 'S02' };
  expect(await amounts()).toEqual([undefined, undefined]);
  await admin.call(setStorePrices, { params, body: list(1600) });
  await Promise.all([1, 2].map(() => admin.call(setChainPrices, { body: list(1400) })));
  expect(await amounts()).toEqual([1400, 1600]);
  expect(await admin.call(listPrices)).toMatchObject({
    chain: { currency: 'JPY' },
    stores: [{ storeCode: 'S02' }],
  });
  await admin.call(removeStorePrices, { params });
  expect(await amounts()).toEqual([1400, 1400]);
  await admin.call(setChainPrices, { body: { currency: 'JPY', items: [] } });
  expect(await amounts()).toEqual([undefined, undefined]);
  await expect(salon.call(getStorePrices, { params: { code: 'NONE' } })).rejects.toMatchObject({
    code: 'not_found',
  });
});
