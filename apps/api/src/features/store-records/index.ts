import {
  addStore,
  editStore,
  getStoreRecord,
  searchStoreRecords,
  setSpecialHours,
} from '@salon/contract/store-records';
import type { Feature } from '../../http/feature.ts';
import { route } from '../../http/route.ts';
import { changeStore, createStore } from './save-store.ts';
import { changeSpecialHours } from './special-hours.ts';
import { readRecord, searchRecords } from './store-records.ts';

/** The operators' side of stores. It stands apart from `stores`, which the features that it uses build on. */
export const storeRecordsFeature: Feature = {
  routes: [
    route(searchStoreRecords, ({ deps, query }) => searchRecords(deps.db, query)),
    route(getStoreRecord, ({ deps, params }) => readRecord(deps.db, params.code)),
    route(addStore, ({ deps, actor, body, idempotencyKey }) =>
      createStore(deps, actor, body, idempotencyKey),
    ),
    route(editStore, ({ deps, actor, params, body }) => changeStore(deps, actor, params.code, body)),
    route(setSpecialHours, ({ deps, actor, body }) => changeSpecialHours(deps, actor, body)),
  ],
};
