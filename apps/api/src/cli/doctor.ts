import { locate } from '../db/open.ts';
import { examineDatabase } from '../doctor/database.ts';
import type { Finding } from '../doctor/finding.ts';
import { examineServices } from '../doctor/services.ts';
import { usableSettings, wrongSettings } from '../runtime/settings.ts';
import { UserError } from '../runtime/user-error.ts';
import type { DataOptions } from './options.ts';

export async function doctor({ data }: DataOptions): Promise<void> {
  const wrong = wrongSettings(process.env);
  const settings = usableSettings(process.env);
  const database = wrong.some(({ name }) => name === 'DATABASE_URL')
    ? undefined
    : await examineDatabase(locate(data, settings.DATABASE_URL));

  const findings: Finding[] = database ? [database] : [];
  // A demo uses no setting and no outside service.
  if (!database?.isDemo) {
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
