import type { Access, Endpoint } from '@salon/contract/endpoint';
import * as v from 'valibot';
import { type DeviceStore, deviceStore } from './device-store';

const REPLIES = 'replies';
const MAX_REPLIES = 80;

/** Opened at first use: a large chain's replies must not be read before the first screen. */
const caches: { public?: DeviceStore; account?: DeviceStore } = {};

function cacheFor(access: Access): DeviceStore {
  const scope = access === 'public' ? 'public' : 'account';
  caches[scope] ??= deviceStore(`${scope}-replies`);
  return caches[scope];
}

export interface KeptReply {
  data: unknown;
  /** By the device's clock. */
  atMs: number;
}

export function keepReply(endpoint: Endpoint, path: string, { data, atMs }: KeptReply): Promise<void> {
  return cacheFor(endpoint.access).change((store) => {
    store.setRow(REPLIES, path, { json: JSON.stringify(data), atMs });
    for (const oldest of store.getSortedRowIds(REPLIES, 'atMs', true, MAX_REPLIES))
      store.delRow(REPLIES, oldest);
  });
}

/** The last reply from this path, unless an earlier release kept it in a shape that no longer fits. */
export async function keptReply(endpoint: Endpoint, path: string): Promise<KeptReply | undefined> {
  const { store, loaded } = cacheFor(endpoint.access);
  await loaded;
  const { json, atMs } = store.getRow(REPLIES, path);
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), endpoint.reply ?? v.never()), json);
  return parsed.success ? { data: parsed.output, atMs: Number(atMs) } : undefined;
}

export function dropAccountReplies(): Promise<void> {
  return cacheFor('customer').change((store) => store.delTables());
}
