import { isTimeZone } from '@salon/domain/time/calendar';
import { UserError } from '../base/user-error.ts';
import type { CoreDeps } from '../db/core.ts';
import { startCore } from '../db/core.ts';
import type { Database } from '../db/database.ts';
import { locate } from '../db/location.ts';
import { claim, connect, describeOpened, type Installation } from '../db/open.ts';
import { installation } from '../db/schema.ts';
import { openDemoClock } from '../demo/clock.ts';
import { auditLog } from '../features/audit/schema.ts';
import { createLog } from '../runtime/log.ts';
import type { DataOptions } from './options.ts';

/** Every change that a command makes is audited. After a dry run or a refusal, a new folder still suits a demo. */
async function unclaimIfUnchanged({ db }: Database): Promise<void> {
  if ((await db.$count(auditLog)) === 0) await db.delete(installation);
}

/** Runs a command on a demo's data (by the demo's clock) or on real data. The chain's zone is null if none is known. */
export async function withData<T>(
  options: DataOptions,
  work: (deps: CoreDeps, installation: Installation) => Promise<T>,
): Promise<T> {
  const timeZone = process.env.SALON_TIME_ZONE || undefined;
  if (timeZone && !isTimeZone(timeZone))
    throw new UserError('SALON_TIME_ZONE must be an IANA time zone, such as Asia/Tokyo.');
  const location = locate(options.data, process.env.DATABASE_URL);
  const database = await connect(location);
  try {
    const { isNew, ...claimed } = await claim(database, { timeZone });
    console.error(describeOpened(location, isNew));
    const core = await startCore(database, createLog('warn', process.stderr));
    const deps = claimed.kind === 'demo' ? { ...core, clock: await openDemoClock(core) } : core;
    return await work(deps, claimed).finally(async () => {
      // On Postgres, a server may have started on it meanwhile.
      if (isNew && database.kind === 'embedded') await unclaimIfUnchanged(database);
    });
  } finally {
    await database.close();
  }
}
