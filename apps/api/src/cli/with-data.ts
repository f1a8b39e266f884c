import { isTimeZone } from '@salon/domain/calendar';
import { claim, connect, type DatabaseLocation, type Installation } from '../db/open.ts';
import { openDemoClock } from '../demo/clock.ts';
import { startCore } from '../runtime/core.ts';
import type { CoreDeps } from '../runtime/deps.ts';
import { createLog } from '../runtime/log.ts';
import { UserError } from '../runtime/user-error.ts';
import type { DataOptions } from './options.ts';

export function locationOf({ data }: DataOptions): DatabaseLocation {
  return { dataDir: data, url: process.env.DATABASE_URL || undefined };
}

/** Runs a command on a demo's data (by the demo's clock) or on real data. The chain's zone is null if none is known. */
export async function withData<T>(
  options: DataOptions,
  work: (deps: CoreDeps, installation: Installation) => Promise<T>,
): Promise<T> {
  const timeZone = process.env.SALON_TIME_ZONE || undefined;
  if (timeZone && !isTimeZone(timeZone))
    throw new UserError('SALON_TIME_ZONE must be an IANA time zone, such as Asia/Tokyo.');
  const database = await connect(locationOf(options));
  try {
    const installation = await claim(database, { timeZone });
    const core = await startCore(database, createLog('warn', process.stderr));
    return await work(
      installation.kind === 'demo' ? { ...core, clock: await openDemoClock(core) } : core,
      installation,
    );
  } finally {
    await database.close();
  }
}
