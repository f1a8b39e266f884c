import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { MODEL_MAX_MEGABYTES } from '@salon/contract/cut-models';
import { MAX_UPLOAD_BYTES } from '@salon/contract/imports';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { afterAll, afterEach, expect, test } from 'vitest';
import { MAX_UNPACKED_BYTES } from '../apps/api/src/features/imports/workbook-parts.ts';
import { MAX_JSON_BYTES } from '../apps/api/src/http/input.ts';
import { makeStore } from '../apps/api/src/testing/stores.ts';
import { createChain } from '../bench/harness/chain.ts';
import { adminToken } from '../bench/harness/tokens.ts';

const chain = await createChain({ database: 'postgres' });
afterAll(chain.remove);
const token = await adminToken(chain);
await chain.withDeps((deps) => makeStore(deps, 'S01'));
const server = await chain.serve();
// Past this, the kernel refuses the server's allocations.
if (process.platform === 'linux') execFileSync('prlimit', [`--pid=${server.child.pid}`, `--data=${2 ** 30}`]);

afterEach(async () => {
  expect((await fetch(`${server.url}/readyz`)).status).toBe(200);
  expect(server.memory().peakMb).toBeLessThan(1024);
});

const MODELS = '/operator/cut-models?name=a.png&gender=male&length=short';
const refusalOf = async (path, body) => (await server.request('POST', path, { token, body })).json.error;

function open(path, headers) {
  const sending = request(`${server.url}/api/v1${path}`, {
    method: 'POST',
    agent: false,
    headers: { authorization: `Bearer ${token}`, connection: 'keep-alive', ...headers },
  });
  const refusal = once(sending, 'response').then(async ([response]) => (await json(response)).error);
  return { sending, refusal: refusal.finally(() => sending.destroy()) };
}

// "Quickly" is shown without a stopwatch: the refusal comes although the body never does, or never ends.
test.for([
  ['/auth/code', MAX_JSON_BYTES],
  [MODELS, MODEL_MAX_MEGABYTES * 2 ** 20],
  ['/operator/imports/stores', MAX_UPLOAD_BYTES],
  ['/operator/imports/waits', MAX_UPLOAD_BYTES],
])('%s refuses a body over %i bytes without waiting for it', async ([path, maxBytes]) => {
  const declared = open(path, { 'content-length': maxBytes + 1 });
  declared.sending.flushHeaders();
  expect((await declared.refusal).code).toBe('too_large');

  const endless = open(path);
  endless.sending.write(Buffer.alloc(maxBytes + 1, ' '));
  expect((await endless.refusal).code).toBe('too_large');
});

test('nesting', async () => {
  const body = `{"email":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;
  expect((await refusalOf('/auth/code', body)).message).toContain('nest');
});

test('image pixels', async () => {
  const side = 16_000;
  const bomb = await sharp({ create: { width: side, height: side, channels: 3, background: 'white' } })
    .png({ compressionLevel: 1 })
    .toBuffer();
  expect((await refusalOf(MODELS, bomb)).details.cause).toBe('too_many_pixels');
});

test('an xlsx that unpacks too far, also when it lies about its size', async () => {
  const bomb = Buffer.from(
    zipSync({ 'xl/workbook.xml': new Uint8Array(MAX_UNPACKED_BYTES + 1) }, { level: 1 }),
  );
  expect((await refusalOf('/operator/imports/waits', bomb)).code).toBe('too_large');
  // The uncompressed size in the zip's directory.
  bomb.writeUInt32LE(100, bomb.lastIndexOf('PK\x01\x02') + 24);
  expect((await refusalOf('/operator/imports/waits', bomb)).details.reason).toBe('not_a_table');
});

test('rows, and the length of one row', async () => {
  const stores = Array.from({ length: 1_000_000 }, (_, index) => `R${index},Name,Street,35,139\n`);
  expect(
    (await refusalOf('/operator/imports/stores', `code,name,address,lat,lon\n${stores.join('')}`)).code,
  ).toBe('too_large');
  const oneRow = `store,at,waiting\n${'S01,'.repeat(20_000_000)}`;
  expect((await refusalOf('/operator/imports/waits', oneRow)).code).toBe('import_invalid');
  expect((await server.request('GET', '/stores')).json.stores).toHaveLength(1);
});
