// npm run fixtures: writes this version's data folder and backup. A released version's are never made again.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { brotliCompressSync, constants } from 'node:zlib';
import { DAY_MS, MINUTE_MS } from '@salon/domain/time/duration';
import sharp from 'sharp';
import { create } from 'tar';
import type { RawReply } from '../../apps/api/src/testing/request.ts';
import { runSalon, spawnSalon } from '../../apps/api/src/testing/salon-process.ts';
import { scratchFolder } from '../../apps/api/src/testing/scratch.ts';
import { type SignedIn, signIn } from '../../apps/api/src/testing/sign-in.ts';
import { ROOT } from '../../scripts/paths.ts';
import { runCommand } from '../../scripts/run-command.ts';
import { type Expected, observe, rowCounts } from './observe.ts';

const { version } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
const folder = join(ROOT, 'system/formats', version);
const data = scratchFolder();
const START = '2027-01-31T11:00:00+09:00';
const salon = await spawnSalon(['demo', '--empty', '--data', data.path, '--now', START]);
const admin = await signIn(salon, 'admin@demo.example');
const customer = await signIn(salon, 'customer@demo.example');

async function send(
  who: SignedIn | string,
  method: string,
  path: string,
  body?: unknown,
): Promise<RawReply['json']> {
  const token = typeof who === 'string' ? who : await who.renew();
  const reply = await salon.request(method, path, {
    token,
    body,
    headers: { 'idempotency-key': crypto.randomUUID() },
  });
  if (reply.status >= 300) throw new Error(`${path}: ${reply.text}`);
  return reply.json;
}

async function visit(date: string): Promise<void> {
  await send('', 'POST', '/demo/clock', { now: `${date}T11:00:00+09:00` });
  const { id } = await send(customer, 'POST', '/tickets', { barcode: `S02-${date.replaceAll('-', '')}-7` });
  await send('', 'POST', '/demo/clock', { now: `${date}T12:10:00+09:00` });
  await send(customer, 'POST', `/tickets/${id}/answer`, {
    scores: [5, 4, 3, 4, 5],
    comment: 'ありがとう 💈',
  });
}

const stores = [
  'code,name,address,lat,lon,Seats,Monday hours,Special hours',
  'S01,Made-up Shibuya,1 Sample Street,35.658,139.701,3,10:00-20:00,2027-02-11: X',
  'S02,架空の新宿店,見本通り2,35.690,139.700,2,"10:00-13:00, 14:00-20:00",',
];
await send(admin, 'POST', '/operator/imports/stores', stores.join('\n'));
const samples = Array.from({ length: 28 * 4 }, (_, index) => {
  const atMs = Date.parse(START) - (1 + (index >> 2)) * DAY_MS + (index % 4) * 15 * MINUTE_MS;
  return `S02,${new Date(atMs).toISOString()},${index % 7}`;
});
await send(admin, 'POST', '/operator/imports/waits', ['store,at,waiting', ...samples].join('\n'));
await send(admin, 'PUT', '/operator/stores/S02/wait', { waiting: 4 });
await send(admin, 'POST', '/operator/operators', {
  email: 'staff@demo.example',
  role: 'staff',
  storeCodes: ['S01'],
});
await send(admin, 'PUT', '/operator/draws/2027-01', {
  details: 'Made up',
  prizes: [{ name: 'A free cut', count: 1 }],
});
const picture = await sharp({ create: { width: 60, height: 80, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();
await send(admin, 'POST', '/operator/cut-models?name=teal.png&gender=other&length=short', picture);
await send(customer, 'PATCH', '/me', {
  nickname: 'みほん',
  ageBand: '30s',
  reminderOn: true,
  cutIntervalDays: 45,
});
await visit('2027-01-31');
await visit('2027-02-01');
const { deviceKey } = await send(admin, 'POST', '/operator/stores/S01/devices', { name: 'Front desk' });
await send(deviceKey, 'POST', '/counter/tickets');
await send(customer, 'POST', '/stores/S01/check-ins', { partySize: 2 });

await send(admin, 'PATCH', '/operator/chain', { name: 'Made-up Cuts', accent: '#0B6B45' });
await send(admin, 'POST', '/operator/notices', {
  text: 'Made up',
  textTranslations: { ja: '架空のお知らせ' },
  storeCodes: ['S01'],
  startsAt: START,
  endsAt: '2027-03-01T00:00:00+09:00',
});
await send(customer, 'POST', '/stores/S02/messages', { text: 'A made-up question' });
await send(admin, 'POST', '/stores/S01/check-ins', { partySize: 1, arriveAt: '2027-02-01T18:00:00+09:00' });

const keys = { refreshTokens: { admin: admin.refreshToken, customer: customer.refreshToken }, deviceKey };
const replies = await observe(salon, keys);
const { now } = await send('', 'GET', '/service');
await salon.stop();
const expected: Expected = {
  now,
  ...keys,
  rowCounts: await rowCounts({ dataDir: data.path, url: undefined }),
  replies,
};

rmSync(folder, { recursive: true, force: true });
mkdirSync(folder);
writeFileSync(join(folder, 'expected.json'), JSON.stringify(expected));
await runCommand(['npx', 'biome', 'format', '--write', folder]);
// Brotli's wide window finds the three near-copies of the catalog that a Postgres folder holds.
const params = { [constants.BROTLI_PARAM_LGWIN]: 24, [constants.BROTLI_PARAM_QUALITY]: 10 };
const archive = await buffer(create({ cwd: data.path, portable: true }, ['.']));
writeFileSync(join(folder, 'data.tar.br'), brotliCompressSync(archive, { params }));
console.log((await runSalon(['backup', join(folder, 'backup.tar.gz'), '--data', data.path])).output);
data.remove();
