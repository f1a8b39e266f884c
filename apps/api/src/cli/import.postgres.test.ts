import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { testLocation } from '../testing/location.ts';
import { runSalon } from '../testing/salon-process.ts';

test('salon import asks for a zone, reports a dry run, and imports', async () => {
  const { dataDir, url, remove } = await testLocation();
  onTestFinished(remove);
  function run(kind, text, env = {}, ...flags) {
    const file = join(dataDir, `${kind}.csv`);
    writeFileSync(file, text);
    return runSalon(['import', kind, file, '--data', dataDir, ...flags], { DATABASE_URL: url, ...env });
  }
  const sheet = 'code,name,address,lat,lon\nS01,Shibuya,Dogenzaka,35.6,139.7';

  expect(await run('stores', sheet)).toEqual({
    status: 1,
    output: expect.stringMatching(/^Row 2, .*Set SALON_TIME_ZONE.*\nNothing was stored/m),
  });
  expect((await run('stores', sheet, { SALON_TIME_ZONE: 'Asia/Tokyo' })).output).toContain('1 added');
  const flags = [
    '--column',
    'code=Filiale',
    '--column',
    'Seats=Stühle',
    '--encoding',
    'utf-8',
    '--skip-bad-rows',
  ];
  const { output } = await run('stores', 'Filiale;Stühle;Chef\nS01;4;A\nS02;4;B', {}, ...flags);
  expect(output).toMatch(/seats: "" -> "4".*Ignored columns: "Chef".*skipped: 1.*Row 3, .*1 updated/s);
  const dryRun = await run(
    'waits',
    'at,waiting\n2099/1/5 10:30,2',
    { TZ: 'America/Los_Angeles' },
    '--dry-run',
    '--store=S01',
  );
  expect(dryRun.status).toBe(0);
  expect(dryRun.output).toMatch(/1 added.*from 2099-01-05T01:30:00.000Z.*ignored until then: 1.*dry run/s);
});
