import * as v from 'valibot';
import { type DeviceKind, endpoint } from './endpoint.ts';
import { Id, Instant, StoreCode, StoreParams, text, translations } from './fields.ts';
import { MAX_LINE_CHARACTERS } from './stores.ts';

export const DEVICE_KINDS = ['counter', 'kiosk', 'board'] as const satisfies DeviceKind[];
/** A store with one of these accepts only the barcodes that it issued. */
export const ISSUING_KINDS = ['counter', 'kiosk'] as const satisfies DeviceKind[];
export const MAX_DEVICE_NAME = 60;

const Kind = v.picklist(DEVICE_KINDS);

export const pairDevice = endpoint({
  method: 'POST',
  path: '/operator/stores/:code/devices',
  summary: 'Pair a counter, kiosk or wall board. Its key is shown only this once',
  access: 'store-operator',
  idempotent: true,
  params: StoreParams,
  body: v.object({ name: text(MAX_DEVICE_NAME, 1), kind: v.optional(Kind, 'counter') }),
  reply: v.object({ id: Id, deviceKey: v.string(), url: v.string() }),
});

export const revokeDevice = endpoint({
  method: 'DELETE',
  path: '/operator/stores/:code/devices/:id',
  summary: "Revoke a device's key",
  access: 'store-operator',
  params: v.object({ code: StoreCode, id: Id }),
});

const PairedDevice = v.object({
  id: Id,
  name: v.string(),
  kind: Kind,
  pairedAt: Instant,
  /** An operator's address. */
  pairedBy: v.nullable(v.string()),
  seenAt: v.nullable(Instant),
});
export type PairedDevice = v.InferOutput<typeof PairedDevice>;

export const listDevices = endpoint({
  method: 'GET',
  path: '/operator/stores/:code/devices',
  summary: "A store's paired devices",
  access: 'store-operator',
  params: StoreParams,
  reply: v.object({ storeName: v.string(), storeActive: v.boolean(), devices: v.array(PairedDevice) }),
});

export const listEquipment = endpoint({
  method: 'GET',
  path: '/operator/devices',
  summary:
    "The kinds of device at each of the operator's stores, and at deactivated ones that still have any",
  access: 'operator',
  reply: v.object({
    stores: v.array(
      v.object({ code: StoreCode, name: v.string(), active: v.boolean(), kinds: v.array(Kind) }),
    ),
  }),
});

const OwnDevice = v.object({
  id: Id,
  kind: Kind,
  storeCode: StoreCode,
  storeName: v.string(),
  storeNameTranslations: translations(MAX_LINE_CHARACTERS),
  storeActive: v.boolean(),
  timeZone: v.string(),
});
export type OwnDevice = v.InferOutput<typeof OwnDevice>;

export const getOwnDevice = endpoint({
  method: 'GET',
  path: '/counter/device',
  summary: 'The store and job that this key is for',
  access: DEVICE_KINDS,
  reply: OwnDevice,
});
