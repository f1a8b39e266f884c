import { getCounterQueue, issueTicket } from '@salon/contract/counter';
import { pairDevice } from '@salon/contract/devices';
import type { DeviceKind } from '@salon/contract/endpoint';
import { createCheckIn } from '@salon/contract/queue';
import { scanTicket } from '@salon/contract/tickets';
import { HOUR_MS } from '@salon/domain/time/duration';
import type { TestSalon } from './salon.ts';
import { type SignedIn, signIn, signInAdmin, signInStaff } from './sign-in.ts';
import { makeStore } from './stores.ts';

/** Two stores and one caller of each kind. Every record belongs to `customer` or to the store MINE. */
export interface SmallChain {
  admin: SignedIn;
  staff: SignedIn;
  otherStaff: SignedIn;
  customer: SignedIn;
  otherCustomer: SignedIn;
  devices: Record<DeviceKind, { id: string; deviceKey: string }>;
  barcode: string;
  /** A ticket whose survey is open. */
  ticketId: string;
  checkInId: string;
}

export async function smallChain(salon: TestSalon): Promise<SmallChain> {
  await Promise.all(['MINE', 'OTHER'].map((code) => makeStore(salon.deps, code)));
  const [admin, customer] = await Promise.all([signInAdmin(salon), signIn(salon)]);
  const params = { code: 'MINE' };
  const pair = (kind: DeviceKind): Promise<{ id: string; deviceKey: string }> =>
    admin.call(pairDevice, { params, body: { name: kind, kind } });
  const devices = { counter: await pair('counter'), kiosk: await pair('kiosk'), board: await pair('board') };
  const counter = salon.as(devices.counter.deviceKey);
  const { barcode } = await counter(issueTicket, { body: {} });
  const ticket = await customer.call(scanTicket, { body: { barcode } });

  salon.clock.advance(HOUR_MS);
  await Promise.all([admin.renew(), customer.renew(), counter(getCounterQueue)]);
  const checkIn = await customer.call(createCheckIn, { params, body: { partySize: 1 } });
  return {
    admin,
    customer,
    staff: await signInStaff(salon, ['MINE']),
    otherStaff: await signInStaff(salon, ['OTHER']),
    otherCustomer: await signIn(salon),
    devices,
    barcode,
    ticketId: ticket.id,
    checkInId: checkIn.id,
  };
}
