import type { Endpoint } from '@salon/contract/endpoint';
import * as v from 'valibot';
import { type DeviceStore, deviceStore } from './device-store';

const REPLIES = 'replies';
const MAX_REPLIES = 80;

const publicReplies = deviceStore('public-replies');
const accountReplies = deviceStore('account-replies');

function cacheFor(endpoint: Endpoint): DeviceStore {
  return endpoint.access === 'public' ? publicReplies : accountReplies;
}

export interface KeptReply {
  data: unknown;
  /** By the device's clock. */
  atMs: number;
}

export function keepReply(endpoint: Endpoint, path: string, { data, atMs }: KeptReply): Promise<void> {
  return cacheFor(endpoint).change((store) => {
    store.setRow(REPLIES, path, { json: JSON.stringify(data), atMs });
    for (const oldest of store.getSortedRowIds(REPLIES, 'atMs', true, MAX_REPLIES))
      store.delRow(REPLIES, oldest);
  });
}

/** The last reply from this path, unless an earlier release kept it in a shape that no longer fits. */
export async function keptReply(endpoint: Endpoint, path: string): Promise<KeptReply | undefined> {
  const { store, loaded } = cacheFor(endpoint);
  await loaded;
  const { json, atMs } = store.getRow(REPLIES, path);
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), endpoint.reply ?? v.never()), json);
  return parsed.success ? { data: parsed.output, atMs: Number(atMs) } : undefined;
}

export function dropAccountReplies(): Promise<void> {
  return accountReplies.change((store) => store.delTables());
}
