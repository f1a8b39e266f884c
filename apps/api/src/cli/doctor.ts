import { json } from 'node:stream/consumers';
import type { Health } from '@salon/contract/health';
import { usableSettings, wrongSettings } from '../base/settings.ts';
import { UserError } from '../base/user-error.ts';
import { type DatabaseLocation, describeLocation, isDemoFolder, locate } from '../db/location.ts';
import { examineDatabase } from '../doctor/database.ts';
import type { Finding } from '../doctor/finding.ts';
import { examineHealth } from '../doctor/health.ts';
import { examineServices } from '../doctor/services.ts';
import { askRunningServer } from './control.ts';
import type { DataOptions } from './options.ts';

async function examineData(location: DatabaseLocation): ReturnType<typeof examineDatabase> {
  const reply = await askRunningServer(location, 'health');
  if (!reply) return examineDatabase(location);
  const text = `${describeLocation(location)}; a server runs on it`;
  const health = (await json(reply)) as Health;
  return { subject: 'Database', verdict: 'ok', text, isDemo: isDemoFolder(location.dataDir), health };
}

export async function doctor({ data }: DataOptions): Promise<void> {
  const wrong = wrongSettings(process.env);
  const settings = usableSettings(process.env);
  const database = wrong.some(({ name }) => name === 'DATABASE_URL')
    ? undefined
    : await examineData(locate(data, settings.DATABASE_URL));

  const findings: Finding[] = database ? [database] : [];
  // A demo uses no setting and no outside service.
  if (!database?.isDemo) {
    if (database?.health) findings.push(...examineHealth(database.health));
    for (const { name, message } of wrong)
      findings.push({ subject: 'Settings', verdict: 'FIX', text: `${name} ${message}` });
    findings.push(...(await examineServices(settings, data)));
  }

  for (const { verdict, subject, text } of findings)
    console.log(`${verdict.padEnd(5)}${subject.padEnd(13)}${text}`);
  const faults = findings.filter(({ verdict }) => verdict === 'FIX').length;
  if (faults > 0) throw new UserError(`\n${faults} to fix.`);
  console.log('\nNothing to fix.');
}
