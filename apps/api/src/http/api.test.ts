import { randomBytes } from 'node:crypto';
import { endpoint } from '@salon/contract/endpoint';
import { Refusal } from '@salon/contract/errors';
import { sql } from 'drizzle-orm';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { idempotent } from '../db/idempotent.ts';
import { countFailure, requireFewFailures, spend } from '../db/rate-limit.ts';
import { rows } from '../db/raw.ts';
import { transact } from '../db/transact.ts';
import { salonForFile } from '../testing/salon.ts';
import { prebuild } from './prebuilt-reply.ts';
import { publicRead, route } from './route.ts';

const common = { summary: 'A test route', access: 'public', reply: v.any() } as const;
const params = v.object({ name: v.string() });
const readTally = endpoint({ ...common, method: 'GET', path: '/tallies/:name', params });
const readTotal = endpoint({ ...common, method: 'GET', path: '/tallies' });
const addToTally = endpoint({
  ...common,
  method: 'POST',
  path: '/tallies/:name',
  params,
  body: v.object({ note: v.any() }),
  idempotent: true,
});
const upload = endpoint({ ...common, method: 'POST', path: '/upload', upload: { maxBytes: 1000 } });

let reads = 0;
let duringRead = async () => {};
const routes = [
  publicRead(readTally, {
    dependsOn: ({ params }) => [['tallies', params.name]],
    sharedMaxAgeSeconds: 30,
    async read({ deps, params }) {
      reads++;
      const [row] = await rows(deps.db, sql`select count(*)::int from tallies where name = ${params.name}`);
      await duringRead();
      return { ...row, padding: 'x'.repeat(2000) };
    },
  }),
  publicRead(readTotal, {
    dependsOn: () => ['tallies'],
    sharedMaxAgeSeconds: 30,
    async read({ deps }) {
      await duringRead();
      return (await rows(deps.db, sql`select count(*)::int from tallies`))[0];
    },
  }),
  route(addToTally, ({ deps, params, body, idempotencyKey: key }) =>
    transact(deps, (tx, announce) =>
      idempotent(
        tx,
        { key, caller: { deviceId: 'test' }, request: [params, body], nowMs: deps.clock.now() },
        async () => {
          await tx.execute(sql`insert into tallies values (${params.name})`);
          if (body.note === 'secret') await tx.execute(sql`select ${body.note}::text, 1 / 0`);
          announce('tallies', params.name);
          return { id: Math.random() };
        },
      ),
    ),
  ),
  route(upload, async ({ file }) => {
    let bytes = 0;
    for await (const chunk of file) bytes += chunk.length;
    return { bytes };
  }),
];

const salon = await salonForFile({ features: [{ routes }] });
await salon.deps.db.execute(sql`create table tallies (name text)`);
const add = (name, note = '', idempotencyKey = undefined) =>
  salon.call(addToTally, { params: { name }, body: { note }, idempotencyKey });
const count = async (name) => (await salon.call(readTally, { params: { name } })).count;

describe('public reads', () => {
  test('are read once for each change of their own key', async () => {
    const before = reads;
    expect(await Promise.all([count('a'), count('a')])).toEqual([0, 0]);
    await add('b');
    await salon.request('GET', '/tallies/a?unknown=1');
    expect(reads - before).toBe(1);
    await add('a');
    expect(await count('a')).toBe(1);
  });

  test('never give a read that began before a write to a caller who came after it', async () => {
    let late: unknown;
    duringRead = async () => {
      duringRead = async () => {};
      await add('c');
      late = count('c');
      await salon.request('GET', '/service');
    };
    expect(await count('c')).toBe(0);
    expect(await late).toBe(1);
    expect(await count('c')).toBe(1);
  });

  test('that everyone shares follow each write, and give an error rather than an old reply', async () => {
    const total = async () => (await salon.request('GET', '/tallies?from=app')).json;
    const before = (await total()).count;
    await add('shared');
    expect(await Promise.all([total(), total()])).toEqual(Array(2).fill({ count: before + 1 }));
    await add('shared');
    duringRead = () => Promise.reject(new Refusal('unavailable', 'The database is away'));
    expect((await total()).error.code).toBe('unavailable');
    duringRead = async () => {};
    expect(await total()).toEqual({ count: before + 2 });
  });

  test('hold no more memory than their bytes', async () => {
    const { gzipped } = await prebuild(JSON.stringify(randomBytes(10_000).toString('hex')), 30);
    expect(gzipped.body.buffer.byteLength).toBe(gzipped.body.length);
  });

  test('expire by the clock', async () => {
    await count('d');
    await salon.deps.db.execute(sql`insert into tallies values ('d')`);
    expect(await count('d')).toBe(0);
    salon.clock.advance(600_000);
    expect(await count('d')).toBe(1);
  });

  test('carry an ETag, suit a CDN, and are compressed only on request', async () => {
    const { headers } = await salon.request('GET', '/tallies/e');
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(headers.get('cache-control')).toBe('public, max-age=0, s-maxage=30');
    const get = (extra) => salon.request('GET', '/tallies/e', { headers: extra });
    expect((await get({ 'if-none-match': headers.get('etag') })).status).toBe(304);
    expect((await get({ 'accept-encoding': 'gzip;q=0' })).headers.get('content-encoding')).toBeNull();
    await add('e');
    expect((await get({ 'if-none-match': headers.get('etag') })).status).toBe(200);
    expect((await salon.request('HEAD', '/tallies/e')).status).toBe(200);
  });
});

describe('bad input', () => {
  test.each([
    ['broken JSON', '{"note":', 400],
    ['a NUL', '{"note":"\\u0000"}', 400],
    ['half an emoji', '{"note":"\\ud83d"}', 400],
    ['deep nesting', `{"note":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 400],
    ['a huge body', JSON.stringify({ note: 'x'.repeat(300_000) }), 413],
  ])('%s is refused', async (_, body, status) => {
    const reply = await salon.request('POST', '/tallies/f', { body });
    expect([reply.status, reply.json.error.code]).toEqual([
      status,
      status === 400 ? 'invalid_request' : 'too_large',
    ]);
  });

  test('an upload of unstated length is cut off at its limit', async () => {
    const send = (bytes) =>
      fetch(`${salon.url}/api/v1/upload`, {
        method: 'POST',
        body: new Blob([Buffer.alloc(bytes)]).stream(),
        duplex: 'half',
      });
    expect(await (await send(1000)).json()).toEqual({ bytes: 1000 });
    expect((await send(1001)).status).toBe(413);
  });

  test('a fault shows no values in the reply or the log, and writes nothing', async () => {
    const reply = await salon.request('POST', '/tallies/g', { body: { note: 'secret' } });
    expect(reply.status).toBe(500);
    expect(reply.text).toContain(reply.headers.get('x-request-id'));
    expect(reply.text + salon.logLines.join()).not.toContain('secret');
    expect(await count('g')).toBe(0);
  });
});

test('an Idempotency-Key gives simultaneous repeats the first reply, and fits one request only', async () => {
  const replies = await Promise.all(Array.from({ length: 20 }, () => add('h', '', 'key')));
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
  expect(await count('h')).toBe(1);
  await expect(add('h', 'other', 'key')).rejects.toMatchObject({ code: 'invalid_request' });
});

test('a rate limit counts simultaneous hits, and opens again by the clock', async () => {
  const args = [salon.deps.db, { name: 'test', hits: 3, windowMs: 60_000 }, 'someone'];
  const results = await Promise.allSettled(Array.from({ length: 10 }, () => spend(...args, 0)));
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
  await expect(spend(...args, 59_000)).rejects.toMatchObject({ details: { retryAfterSeconds: 1 } });
  await expect(spend(...args, 60_000)).resolves.toBeUndefined();
});

test('a limit on failures counts simultaneous ones', async () => {
  const args = [{ name: 'failures', hits: 8, windowMs: 60_000 }, 'someone'];
  const fail = () => salon.deps.database.transaction((tx) => countFailure(tx, ...args, 0));
  await Promise.all(Array.from({ length: 8 }, fail));
  const check = (atMs) => requireFewFailures(salon.deps.db, ...args, atMs);
  await expect(check(59_000)).rejects.toMatchObject({ details: { retryAfterSeconds: 1 } });
  await expect(check(60_000)).resolves.toBeUndefined();
});

test('COPY loads rows inside a transaction', async () => {
  await transact(salon.deps, (tx) => tx.copyIn('tallies (name)', ['i\ni\n', 'i\n']));
  expect(await count('i')).toBe(3);
});

test('a transaction that swallowed a failed statement is not reported as committed', async () => {
  await expect(transact(salon.deps, (tx) => tx.execute(sql`select 1 / 0`).catch(() => {}))).rejects.toThrow(
    'rolled back',
  );
});

test('a cached read is answered while a statement runs', async () => {
  await count('j');
  const finished = [];
  const slow = salon.deps.db.execute(sql`select pg_sleep(1)`).then(() => finished.push('statement'));
  await count('j').then(() => finished.push('read'));
  await slow;
  expect(finished).toEqual(['read', 'statement']);
});
