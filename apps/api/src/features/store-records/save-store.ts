import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@salon/contract/errors';
import type { StoreFields, StoreRecord } from '@salon/contract/store-records';
import { idempotent } from '../../db/idempotent.ts';
import { transact } from '../../db/transact.ts';
import type { Operator } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { noSuchStore } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';
import { defaultFields, zoneNamed } from '../stores/store-fields.ts';
import { readRecord } from './store-records.ts';
import { lockStores, recordChanges, writeStores } from './write-stores.ts';

type NewStore = { code: string } & Pick<StoreFields, 'name' | 'address'> & Partial<StoreFields>;

function invalid(field: keyof StoreFields, message: string): Refusal {
  return new Refusal('invalid_request', `${field}: ${message}`, { field });
}

/** The checks and tidying that the wire schema cannot do. */
function proper(fields: StoreFields): StoreFields {
  const timeZone = zoneNamed(fields.timeZone);
  if (!timeZone) throw invalid('timeZone', 'Name an IANA time zone, such as Asia/Tokyo');
  if ((fields.lat === null) !== (fields.lon === null))
    throw invalid('lat', 'Give both lat and lon, or neither');
  const nameTranslations = Object.fromEntries(
    Object.entries(fields.nameTranslations).filter(([, name]) => name),
  );
  const isNowhere = fields.lat === 0 && fields.lon === 0;
  return { ...fields, timeZone, nameTranslations, ...(isNowhere && { lat: null, lon: null }) };
}

export function createStore(
  deps: Deps,
  actor: Operator,
  store: NewStore,
  key: string | undefined,
): Promise<StoreRecord> {
  const { code, ...fields } = store;
  const after = proper({ ...defaultFields(deps.config.timeZone), ...fields });
  const nowMs = deps.clock.now();
  return transact(deps, (tx, announce) =>
    idempotent(tx, { key, caller: actor, request: ['add store', store], nowMs }, async () => {
      const added = await tx
        .insert(stores)
        .values({ ...after, code })
        .onConflictDoNothing()
        .returning({ id: stores.id });
      if (added.length === 0) throw new Refusal('conflict', `The code ${code} is taken`);
      await recordChanges(tx, announce, [{ code, before: null, after }], {
        actor,
        action: 'store.add',
        nowMs,
      });
      return readRecord(tx, code);
    }),
  );
}

export function changeStore(
  deps: Deps,
  actor: Operator,
  code: string,
  { version, ...fields }: { version: number } & Partial<StoreFields>,
): Promise<StoreRecord> {
  return transact(deps, async (tx, announce) => {
    const [stored] = await lockStores(tx, [code]);
    if (!stored) throw noSuchStore(code);
    const [before, after] = [stored.fields, proper({ ...stored.fields, ...fields })];
    // Nothing is overwritten when the store already has these values, as on a retry whose first reply was lost.
    if (isDeepStrictEqual(before, after)) return readRecord(tx, code);
    if (stored.version !== version) {
      throw new Refusal('conflict', 'Someone changed this store after you read it', {
        version: stored.version,
      });
    }
    const verb = before.active === after.active ? 'update' : after.active ? 'activate' : 'deactivate';
    await writeStores(tx, announce, [{ code, before, after }], {
      actor,
      action: `store.${verb}`,
      nowMs: deps.clock.now(),
    });
    return readRecord(tx, code);
  });
}
