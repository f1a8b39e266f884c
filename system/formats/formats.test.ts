import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { extract } from 'tar';
import { describe, expect, onTestFinished, test } from 'vitest';
import { SECRETS } from '../../apps/api/src/backup/format.ts';
import { connect } from '../../apps/api/src/db/open.ts';
import { demoClock } from '../../apps/api/src/demo/schema.ts';
import { runSalon, spawnSalon } from '../../apps/api/src/testing/salon-process.ts';
import { createChain } from '../../bench/harness/chain.ts';
import { observe, rowCounts } from './observe.ts';

/** Tables of sums, which are now worked out from other tables. */
const DROPPED = ['promise_tallies'];

const releases = readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name));

describe.for(releases)('what version %s stored', (release) => {
  const fixture = (name) => join(import.meta.dirname, release, name);
  const expected = JSON.parse(readFileSync(fixture('expected.json'), 'utf8'));

  async function expectWhole(chain) {
    const kept = Object.entries(expected.rowCounts).filter(
      ([table]) => ![...SECRETS, ...DROPPED].includes(table),
    );
    expect(await rowCounts(chain)).toMatchObject(Object.fromEntries(kept));
    // A demo's clock runs on while it is stopped, and the replies are those of the day that they were recorded.
    const database = await connect(chain);
    await database.db.delete(demoClock).finally(() => database.close());
    const args = ['demo', '--empty', '--now', expected.now, '--data', chain.dataDir];
    const salon = await spawnSalon(chain.url ? [...args, '--database', chain.url] : args);
    onTestFinished(() => salon.stop());
    expect(await observe(salon, expected)).toMatchObject(expected.replies);

    // The line that was left open goes on, and its day is in the reports.
    const asCounter = (method, path) => salon.request(method, path, { token: expected.deviceKey });
    expect((await asCounter('POST', '/counter/chairs/1/next')).json).toEqual({ number: 1 });
    expect((await asCounter('POST', '/counter/tickets')).json.number).toBe(4);
    const body = { refreshToken: expected.refreshTokens.admin };
    const token = (await salon.request('POST', '/auth/refresh', { body })).json.accessToken;
    const report = await salon.request('GET', '/operator/reports/days?from=2027-02-01&to=2027-02-01', {
      token,
    });
    expect(report.json.rows).toMatchObject([{ storeCode: 'S01', issued: 4, served: 1 }]);
  }

  async function emptyChain(database) {
    const chain = await createChain({ database });
    onTestFinished(chain.remove);
    return chain;
  }

  test('its data folder opens whole', async () => {
    const chain = await emptyChain('embedded');
    await extract({ file: fixture('data.tar.br'), cwd: chain.dataDir, brotli: true });
    await expectWhole(chain);
  });

  test('its backup of the embedded database restores whole into Postgres, and only once', async () => {
    const chain = await emptyChain('postgres');
    const restore = ['restore', fixture('backup.tar.gz')];
    await chain.run(restore);
    const again = await runSalon([...restore, '--data', chain.dataDir], { DATABASE_URL: chain.url });
    expect(again).toEqual({ status: 1, output: expect.stringContaining('already holds data') });
    await expectWhole(chain);
  });
});
