import { json } from 'node:stream/consumers';
import { UserError } from '../base/user-error.ts';
import { describeLocation, locate } from '../db/location.ts';
import { changeTimeZone, trustClock } from '../features/installation/confirm.ts';
import { askRunningServer } from './control.ts';
import type { DataOptions } from './options.ts';
import { withData } from './with-data.ts';

export async function confirmClock(options: DataOptions): Promise<void> {
  const location = locate(options.data, process.env.DATABASE_URL);
  const reply = await askRunningServer(location, 'clock');
  if (reply) console.error(`Asked the server that runs on ${describeLocation(location)}`);
  const hadLeapt = await (reply
    ? json(reply)
    : withData(options, (deps) => trustClock(deps, 'command line')));
  console.log(
    hadLeapt
      ? `Confirmed ${new Date().toISOString()}. Held jobs run within a minute.`
      : 'The clock is not in doubt.',
  );
}

export async function confirmTimeZone(options: DataOptions): Promise<void> {
  const wanted = process.env.SALON_TIME_ZONE;
  if (!wanted) throw new UserError('Set SALON_TIME_ZONE to the new zone first.');
  await withData(options, async (deps, { kind, timeZone }) => {
    if (kind === 'demo') throw new UserError("A demo's zone cannot be changed.");
    if (timeZone !== wanted) await changeTimeZone(deps, timeZone, wanted);
    console.log(`The chain's zone is ${wanted}. Restart each server with this setting.`);
  });
}
