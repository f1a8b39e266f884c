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
    const replies = await observe(salon, expected).finally(() => salon.stop());
    expect(replies).toMatchObject(expected.replies);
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
