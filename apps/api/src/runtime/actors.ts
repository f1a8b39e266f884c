import type { DeviceKind } from '@salon/contract/endpoint';
import { Refusal } from '@salon/contract/errors';

export interface Customer {
  userId: string;
  /** Null for a token that the sign-in provider issued without us. */
  sessionId: string | null;
}

export interface Operator {
  email: string;
  role: 'admin' | 'staff';
  /** The stores of a staff member. An admin has every store, whatever this holds. */
  storeCodes: readonly string[];
}

/** Tells a device's key from a person's token. */
export const DEVICE_KEY_PREFIX = 'dev_';

export interface Device {
  deviceId: string;
  name: string;
  kind: DeviceKind;
  storeId: string;
  storeCode: string;
}

export function requireStore(operator: Operator, storeCode: string): void {
  if (operator.role !== 'admin' && !operator.storeCodes.includes(storeCode)) {
    throw new Refusal('forbidden', 'This store is not one of yours');
  }
}
