// One signed-out client, against a server with a paired wall board and counter.
import { once } from 'node:events';
import { connect } from 'node:net';
import { afterAll, afterEach, expect, test } from 'vitest';
import { MAX_STREAMS } from '../apps/api/src/features/line/streams.ts';
import { MAX_HALF_SENT } from '../apps/api/src/http/half-sent.ts';
import { MAX_JSON_BYTES } from '../apps/api/src/http/input.ts';
import { makeStore } from '../apps/api/src/testing/stores.ts';
import { createChain } from '../bench/harness/chain.ts';
import { adminToken } from '../bench/harness/tokens.ts';

const chain = await createChain({ database: 'postgres' });
afterAll(chain.remove);
const token = await adminToken(chain);
await chain.withDeps((deps) => makeStore(deps, 'S01'));
const server = await chain.serve();
const pair = async (kind) =>
  (await server.request('POST', '/operator/stores/S01/devices', { token, body: { name: kind, kind } })).json
    .deviceKey;
const keys = { counter: await pair('counter'), board: await pair('board') };
const sockets = [];

function send(head, body = '') {
  const socket = connect(new URL(server.url).port, '127.0.0.1').on('error', () => {});
  sockets.push(socket);
  socket.write(`${head.join('\r\n')}\r\nhost: salon\r\n\r\n`);
  return { socket, sent: new Promise((resolve) => socket.write(body, resolve)) };
}

async function openStream(header) {
  const { socket } = send(['GET /api/v1/stores/S01/line/events HTTP/1.1', header]);
  return Number(String((await once(socket, 'data'))[0]).slice(9, 12));
}

async function inBatches(count, open) {
  const results = [];
  while (results.length < count)
    results.push(
      ...(await Promise.all(Array.from({ length: 100 }, (_, index) => open(results.length + index)))),
    );
  return results;
}

afterEach(async () => {
  expect(await openStream(`authorization: Bearer ${keys.board}`)).toBe(200);
  expect((await server.request('POST', '/counter/tickets', { token: keys.counter })).status).toBe(200);
  expect(server.memory().peakMb).toBeLessThan(300);
  for (const socket of sockets.splice(0)) socket.destroy();
});

test('of 4,000 half-sent bodies only the newest are held', async () => {
  const head = ['POST /api/v1/auth/code HTTP/1.1', `content-length: ${MAX_JSON_BYTES}`];
  const body = Buffer.alloc(MAX_JSON_BYTES - 1, ' ');
  await inBatches(4_000, () => {
    const { socket, sent } = send(head, body);
    socket.resume();
    return sent;
  });
  await expect
    .poll(() => sockets.filter(({ closed }) => !closed).length, { timeout: 60_000 })
    .toBe(MAX_HALF_SENT);
});

test('streams are limited for an address and for the process, but not for a paired device', async () => {
  const from = (index) => openStream(`x-forwarded-for: 2001:db8:${index}::1`);
  const opened = (statuses) => statuses.filter((status) => status === 200).length;
  const { phones, fromOneAddress } = MAX_STREAMS;
  expect(opened(await inBatches(fromOneAddress + 100, () => from(0)))).toBe(fromOneAddress);
  expect(opened(await inBatches(phones - fromOneAddress + 100, (index) => from(1 + index)))).toBe(
    phones - fromOneAddress,
  );
  expect(await openStream('authorization: Bearer dev_made-up')).toBe(503);
  sockets[0].destroy();
  await expect.poll(() => from(9999), { timeout: 30_000 }).toBe(200);
});
