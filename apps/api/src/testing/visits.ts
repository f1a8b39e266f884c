import { answerSurvey, scanTicket, type Ticket } from '@salon/contract/tickets';
import { localDate } from '@salon/domain/time/calendar';
import { HOUR_MS } from '@salon/domain/time/duration';
import { formatBarcode } from '@salon/domain/visits/barcode';
import type { TestSalon } from './salon.ts';
import type { SignedIn } from './sign-in.ts';

let printed = 1_000;

/** An unused barcode of today's, for a store in the chain's zone. */
export function freshBarcode({ clock, deps }: TestSalon, storeCode = 'S01'): string {
  return formatBarcode(storeCode, localDate(clock.now(), deps.config.timeZone), printed++);
}

export function scan(customer: SignedIn, barcode: string): Promise<Ticket> {
  return customer.call(scanTicket, { body: { barcode } });
}

export function answer(
  customer: SignedIn,
  { id }: { id: string },
  scores = [4, 4, 4, 4, 4],
): Promise<{ month: string }> {
  return customer.call(answerSurvey, { params: { id }, body: { scores } });
}

/** One each, at store S01. It takes an hour of the clock. */
export async function earnStamps(salon: TestSalon, customers: readonly SignedIn[]): Promise<void> {
  const scanned = await Promise.all(
    customers.map(async (customer) => ({ customer, ticket: await scan(customer, freshBarcode(salon)) })),
  );
  salon.clock.advance(HOUR_MS);
  await Promise.all(scanned.map(({ customer, ticket }) => answer(customer, ticket)));
}

/** `ok`, or the code of the refusal. */
export function outcomeOf(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'ok',
    (error: { code?: string }) => error.code ?? Promise.reject(error),
  );
}
