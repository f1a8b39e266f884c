import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createClient } from '@salon/contract/client';
import { Unreachable } from '@salon/contract/errors';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { Unconfirmed, writerOn } from './writer.ts';

let heard: { key?: string; body: string }[];
/** What the server does with each request in turn. After these it says 204. */
let script: ('drop' | [status: number, code: string])[];

const server = createServer(async (request, response) => {
  heard.push({ key: request.headers['idempotency-key'], body: await text(request) });
  const step = script.shift();
  if (step === 'drop') request.socket.destroy();
  else if (step) response.writeHead(step[0]).end(JSON.stringify({ error: { code: step[1] } }));
  else response.writeHead(204).end();
});
await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
afterAll(() => void server.close());
const call = createClient({ baseUrl: `http://127.0.0.1:${server.address().port}` });

function writerOf(method, idempotent = false) {
  const endpoint = { method, path: '/thing', access: 'public', body: {}, idempotent };
  return writerOn(call, endpoint);
}

beforeEach(() => {
  heard = [];
  vi.stubGlobal('navigator', { onLine: true });
});

test('an intent keeps its key until it is answered, and the next gets a new one', async () => {
  const write = writerOf('POST', true);
  script = ['drop', 'drop', 'drop', [503, 'unavailable']];
  await expect(write({ body: 1 })).rejects.toBeInstanceOf(Unconfirmed);
  await expect(write({ body: 1 })).rejects.toMatchObject({ code: 'unavailable' });
  await write({ body: 1 });
  await write({ body: 1 });
  expect(heard.map(({ key }) => key === heard[0].key)).toEqual([true, true, true, true, true, false]);
});

test('a POST that could act twice is sent once, and is not said to have failed', async () => {
  script = ['drop'];
  await expect(writerOf('POST')({ body: 1 })).rejects.toBeInstanceOf(Unconfirmed);
  expect(heard).toHaveLength(1);
});

test('offline, a write fails at once as unsent', async () => {
  vi.stubGlobal('navigator', { onLine: false });
  script = ['drop'];
  const error = await writerOf('PUT')({ body: 1 }).catch((thrown) => thrown);
  expect(error.constructor).toBe(Unreachable);
});

test('a removal whose repeat finds nothing has succeeded, and one whose first try does has not', async () => {
  script = ['drop', [404, 'not_found'], [404, 'not_found']];
  const write = writerOf('DELETE');
  await write({ body: 1 });
  await expect(write({ body: 1 })).rejects.toMatchObject({ code: 'not_found' });
});

test('a repeat never lands after a later write', async () => {
  script = ['drop'];
  const write = writerOf('PUT');
  await Promise.all([write({ body: 3 }), write({ body: 4 })]);
  expect(heard.map(({ body }) => body)).toEqual(['3', '3', '4']);
});
