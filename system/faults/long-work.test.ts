import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { seededRandom } from '@salon/toolkit/random';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { rows } from '../../apps/api/src/db/raw.ts';
import { createChain } from '../../bench/harness/chain.ts';
import { adminToken } from '../../bench/harness/tokens.ts';
import { IS_LONG, SEED, TIMEOUT_MS } from './options.ts';

const SAMPLES = IS_LONG ? 500_000 : 40_000;
const ENTRANTS = IS_LONG ? 100_000 : 6_000;
const WINNERS = ENTRANTS / 2;

function countRows(chain, tables) {
  const counts = tables.map((table) => `(select count(*)::int from ${table}) as ${table}`);
  return chain.withDeps(async ({ db }) => (await rows(db, sql.raw(`select ${counts}`)))[0]);
}

/**
 * Kills the server later and later into `work`, until the work beats the kill. After every kill the tables hold
 * all of `whole` or nothing of it, and in the end all of it.
 */
async function killUntilDone(chain, work, whole) {
  const random = seededRandom(SEED);
  const tables = Object.keys(whole);
  const nothing = Object.fromEntries(tables.map((table) => [table, 0]));
  let cutShort = 0;
  for (let delayMs = IS_LONG ? 10 : 25; ; delayMs *= (IS_LONG ? 1.2 : 2.5) + random() / 2) {
    const server = await chain.serve();
    const reply = work(server).catch(() => undefined);
    await Promise.race([reply, setTimeout(delayMs)]);
    await server.stop('SIGKILL');
    const stored = await countRows(chain, tables);
    const acknowledged = await reply;
    if (acknowledged) {
      expect(acknowledged.status, acknowledged.text).toBe(200);
      expect(stored).toEqual(whole);
      expect(cutShort).toBeGreaterThan(0);
      return;
    }
    expect([nothing, whole]).toContainEqual(stored);
    cutShort++;
  }
}

describe.for(['postgres', 'embedded'])('killed half way, on %s', { timeout: TIMEOUT_MS }, (database) => {
  test('an import and a draw each leave all or nothing, and can be run again', async () => {
    const chain = await createChain({ database });
    onTestFinished(chain.remove);
    const token = await adminToken(chain);
    await chain.withDeps(({ db }) =>
      db.execute(
        sql`insert into stores (code, name, address, lat, lon, time_zone) values ('S01', 'One', 'Street', 35, 139, 'Asia/Tokyo')`,
      ),
    );

    const lines = Array.from(
      { length: SAMPLES },
      (_, index) => `S01,${new Date(1.7e12 + index * MINUTE_MS).toISOString()},3\n`,
    );
    const body = `store,at,waiting\n${lines.join('')}`;
    await killUntilDone(
      chain,
      (server) => server.request('POST', '/operator/imports/waits', { token, body }),
      {
        wait_samples: SAMPLES,
      },
    );

    await chain.withDeps(async ({ db }) => {
      await db.execute(sql`
        with made as (
          insert into users (auth_id, email, mailbox)
          select 'entrant' || n, n || '@faults.example', n || '@faults.example' from generate_series(1, ${ENTRANTS}::int) n
          returning id)
        insert into draw_entries (month, user_id, first_stamp_at, issued) select '2024-01', id, '2024-01-10', true from made`);
      const prizes = JSON.stringify([{ name: 'A free cut', count: WINNERS }]);
      await db.execute(
        sql`insert into draw_terms (month, details, prizes) values ('2024-01', '', ${prizes}::text::jsonb)`,
      );
    });
    await killUntilDone(chain, (server) => server.request('POST', '/operator/draws/2024-01/run', { token }), {
      draws: 1,
      draw_winners: WINNERS,
      vouchers: WINNERS,
    });
  });
});
