import { Refusal } from '@salon/contract/errors';
import type { StoreFields, StoreRecord } from '@salon/contract/store-records';
import { eq } from 'drizzle-orm';
import { transact } from '../../db/transact.ts';
import type { Operator } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { audit } from '../audit/audit.ts';
import { noSuchStore, STORES_TOPIC } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';
import { changedFields, defaultFields, zoneNamed } from '../stores/store-fields.ts';
import { readRecord } from './store-records.ts';

type NewStore = { code: string } & Pick<StoreFields, 'name' | 'address'> & Partial<StoreFields>;

function withProperZone<T extends { timeZone?: string }>(fields: T): T {
  if (fields.timeZone === undefined) return fields;
  const timeZone = zoneNamed(fields.timeZone);
  if (timeZone) return { ...fields, timeZone };
  throw new Refusal('invalid_request', 'timeZone: Name an IANA time zone, such as Asia/Tokyo', {
    field: 'timeZone',
  });
}

export function createStore(deps: Deps, actor: Operator, store: NewStore): Promise<StoreRecord> {
  const values = { ...defaultFields(deps.config.timeZone), ...withProperZone(store) };
  return transact(deps, async (tx, announce) => {
    const added = await tx.insert(stores).values(values).onConflictDoNothing().returning({ id: stores.id });
    if (added.length === 0) throw new Refusal('conflict', `The code ${store.code} is taken`);
    await audit(tx, {
      actor,
      action: 'store.add',
      subject: store.code,
      details: { name: store.name },
      nowMs: deps.clock.now(),
    });
    announce(STORES_TOPIC, store.code);
    return readRecord(tx, store.code);
  });
}

export function changeStore(
  deps: Deps,
  actor: Operator,
  code: string,
  { version, ...fields }: { version: number } & Partial<StoreFields>,
): Promise<StoreRecord> {
  const wanted = withProperZone(fields);
  return transact(deps, async (tx, announce) => {
    const [stored] = await tx.select().from(stores).where(eq(stores.code, code)).for('no key update');
    if (!stored) throw noSuchStore(code);
    const changes = changedFields(stored, wanted);
    // Nothing is overwritten when the store already has these values, as on a retry whose first reply was lost.
    if (Object.keys(changes).length === 0) return readRecord(tx, code);
    if (stored.version !== version) {
      throw new Refusal('conflict', 'Someone changed this store after you read it', {
        version: stored.version,
      });
    }
    await tx
      .update(stores)
      .set({
        ...changes,
        version: version + 1,
        ...(['hours', 'timeZone', 'active'].some((field) => field in changes) && {
          timesEditedAt: deps.clock.now(),
        }),
      })
      .where(eq(stores.id, stored.id));
    await audit(tx, {
      actor,
      action: actionOf(changes),
      subject: code,
      details: changes,
      nowMs: deps.clock.now(),
    });
    announce(STORES_TOPIC, code);
    return readRecord(tx, code);
  });
}

function actionOf({ active }: Partial<StoreFields>): 'store.update' | 'store.activate' | 'store.deactivate' {
  if (active === undefined) return 'store.update';
  return active ? 'store.activate' : 'store.deactivate';
}
