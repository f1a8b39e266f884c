import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { endpoint } from '@salon/contract/endpoint';
import { Hono } from 'hono';
import * as v from 'valibot';
import { expect, onTestFinished, test } from 'vitest';
import { addressList } from '../base/address-list.ts';
import { salonForFile } from '../testing/salon.ts';
import { scratchFolder } from '../testing/scratch.ts';
import { signIn, signInAdmin, signInStaff } from '../testing/sign-in.ts';
import { makeStore } from '../testing/stores.ts';
import { clientAddress } from './client-address.ts';
import { route } from './route.ts';
import { serveWebFiles } from './web-files.ts';

const METRICS_TOKEN = 'a-token-for-the-scraper';
const whoAmI = endpoint({ method: 'GET', path: '/who', summary: '', access: 'public', reply: v.string() });
const salon = await salonForFile({
  config: { metricsToken: METRICS_TOKEN },
  features: [{ routes: [route(whoAmI, ({ deps, c }) => clientAddress(deps, c))] }],
});

test('metrics are for admins and the scraper alone, and count cached reads', async () => {
  await makeStore(salon.deps, 'S01');
  const scrape = (token) =>
    fetch(`${salon.url}/metrics`, { headers: token && { authorization: `Bearer ${token}` } });
  const [admin, staff, customer] = [
    await signInAdmin(salon),
    await signInStaff(salon, ['S01']),
    await signIn(salon),
  ];
  const tokens = [undefined, `${METRICS_TOKEN}x`, customer.token, staff.token, admin.token];
  expect(await Promise.all(tokens.map(async (token) => (await scrape(token)).status))).toEqual([
    401, 401, 403, 403, 200,
  ]);

  for (let count = 0; count < 4; count++) await salon.request('GET', '/stores');
  const text = await (await scrape(METRICS_TOKEN)).text();
  expect(text).toContain('\nsalon_cached_reads_total 3\n');
  expect(text).toContain(
    'salon_request_duration_seconds_count{method="GET",route="/api/v1/stores",status="200"} 1',
  );
});

test.for([
  [undefined, '203.0.113.9', '127.0.0.1'],
  [['10.0.0.0/8'], '203.0.113.9', '127.0.0.1'],
  [['127.0.0.1'], '198.51.100.1, 203.0.113.9', '203.0.113.9'],
  [['127.0.0.1', '10.0.0.0/8'], '198.51.100.1, 203.0.113.9, 10.1.2.3', '203.0.113.9'],
  [['127.0.0.1'], 'nonsense', '127.0.0.1'],
  [['127.0.0.1'], '::ffff:203.0.113.9', '203.0.113.9'],
  [['127.0.0.1'], '2001:DB8::1:2:3:4', '2001:0db8:0000:0000::/64'],
])('trusting %j, a request forwarded for "%s" is from %s', async ([proxies, forwardedFor, client]) => {
  salon.deps.config.trustedProxies = proxies && addressList(proxies);
  expect((await salon.request('GET', '/who', { headers: { 'x-forwarded-for': forwardedFor } })).json).toBe(
    client,
  );
});

test('pages are served compressed, cached by their kind, and only from their folder', async () => {
  const root = scratchFolder();
  onTestFinished(root.remove);
  const folder = join(root.path, 'site');
  for (const name of ['assets', 'kiosk']) mkdirSync(join(folder, name), { recursive: true });
  const files = {
    '../secret.txt': 'secret',
    'index.html': '<script>boot()</script><script src="/a.js"></script>home',
    'kiosk/index.html': 'kiosk',
    'assets/a-1.js': 'code',
    'assets/a-1.js.br': brotliCompressSync('code'),
  };
  for (const [name, bytes] of Object.entries(files)) writeFileSync(join(folder, name), bytes);
  const app = new Hono().get(
    '/console/*',
    serveWebFiles({ base: '/console', folder, outsideOrigins: ['https://pictures.example'] }),
  );
  const get = (path, headers) => app.request(`/console${path}`, { headers });

  const page = await get('/stores/S01');
  expect(await page.text()).toBe(files['index.html']);
  expect(page.headers.get('cache-control')).toBe('no-cache');
  const policy = page.headers.get('content-security-policy');
  expect(policy).toMatch(/script-src 'self' 'wasm-unsafe-eval' 'sha256-[^' ]+';/);
  expect(policy).toContain("img-src 'self' blob: data: https://pictures.example;");
  expect((await get('/', { 'if-none-match': page.headers.get('etag') })).status).toBe(304);
  expect(await (await get('/kiosk/')).text()).toBe('kiosk');
  expect((await get('')).headers.get('location')).toBe('/console/');

  const script = await get('/assets/a-1.js', { 'accept-encoding': 'gzip, br' });
  expect(script.headers.get('content-encoding')).toBe('br');
  expect(script.headers.get('cache-control')).toContain('immutable');
  expect(await (await get('/assets/a-1.js', { 'accept-encoding': 'gzip, br;q=0' })).text()).toBe('code');
  for (const path of ['/assets/gone.js', '/..%2fsecret.txt']) expect((await get(path)).status).toBe(404);
});
