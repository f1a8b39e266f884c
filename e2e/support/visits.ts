import { answerSurvey, scanTicket, type Ticket } from '@salon/contract/tickets';
import { localDate } from '@salon/domain/time/calendar';
import { HOUR_MS } from '@salon/domain/time/duration';
import { formatBarcode } from '@salon/domain/visits/barcode';
import { signIn } from '../../apps/api/src/testing/sign-in.ts';
import { ADMIN_EMAIL, type Demo } from './demo.ts';
import { importSheet } from './import-sheet.ts';

type Person = Awaited<ReturnType<typeof signIn>>;

let printed = 1_000;

/** Gives an empty demo the store S01, and signs its admin in. */
export async function openStore(demo: Demo): Promise<Person> {
  const admin = await signIn(demo, ADMIN_EMAIL);
  await importSheet(demo, admin.token, 'stores', [
    ['code', 'name', 'address', 'lat', 'lon'],
    ['S01', 'Kanda West Exit', '1-1 Kanda', 35.69, 139.77],
  ]);
  return admin;
}

export async function scanAtS01(demo: Demo, customer: Person): Promise<Ticket> {
  const barcode = formatBarcode('S01', localDate(await demo.nowMs(), 'Asia/Tokyo'), printed++);
  return customer.call(scanTicket, { body: { barcode } });
}

/** Takes an hour of the demo's clock. */
export async function earnStamps(demo: Demo, customers: Person[]): Promise<void> {
  const tickets = await Promise.all(customers.map((customer) => scanAtS01(demo, customer)));
  await demo.advanceClock(HOUR_MS);
  for (const [index, { id }] of tickets.entries())
    await customers[index]?.call(answerSurvey, { params: { id }, body: { scores: [4, 4, 4, 4, 4] } });
}
