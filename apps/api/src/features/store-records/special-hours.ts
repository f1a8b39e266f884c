import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@salon/contract/errors';
import type { setSpecialHours } from '@salon/contract/store-records';
import { OpeningHours } from '@salon/contract/stores';
import * as v from 'valibot';
import { transact } from '../../db/transact.ts';
import { type Operator, requireStore } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { noSuchStore } from '../stores/find-store.ts';
import { lockStores, writeStores } from './write-stores.ts';

export function changeSpecialHours(
  deps: Deps,
  actor: Operator,
  { storeCodes, dates, periods }: v.InferOutput<typeof setSpecialHours.body>,
): Promise<{ changed: number }> {
  for (const code of storeCodes ?? []) requireStore(actor, code);
  return transact(deps, async (tx, announce) => {
    const found = await lockStores(
      tx,
      storeCodes ?? (actor.role === 'admin' ? undefined : [...actor.storeCodes]),
    );
    const foundCodes = new Set(found.map(({ code }) => code));
    const unknown = storeCodes?.find((code) => !foundCodes.has(code));
    if (unknown) throw noSuchStore(unknown);

    const changes = found.flatMap(({ code, fields: before }) => {
      if (!storeCodes && !before.active) return [];
      const special = { ...before.hours.special };
      for (const date of dates) {
        if (periods) special[date] = periods;
        else delete special[date];
      }
      if (!v.is(OpeningHours.entries.special, special))
        throw new Refusal('invalid_request', `${code} has too many special dates. Remove past ones`);
      const after = { ...before, hours: { ...before.hours, special } };
      return isDeepStrictEqual(before, after) ? [] : { code, before, after };
    });
    await writeStores(tx, announce, changes, {
      actor,
      action: 'stores.special_hours',
      nowMs: deps.clock.now(),
    });
    return { changed: changes.length };
  });
}
