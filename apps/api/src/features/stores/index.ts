import { addStore, editStore, getStoreRecord, searchStoreRecords } from '@salon/contract/store-records';
import { listStores } from '@salon/contract/stores';
import { publicRead, route } from '../../http/route.ts';
import type { Feature } from '../../runtime/feature.ts';
import { STORES_TOPIC } from './find-store.ts';
import { listActiveStores } from './list-stores.ts';
import { changeStore, createStore } from './save-store.ts';
import { readRecord, searchRecords } from './store-records.ts';

export const storesFeature: Feature = {
  routes: [
    publicRead(listStores, {
      dependsOn: () => [STORES_TOPIC],
      sharedMaxAgeSeconds: 60,
      read: async ({ deps }) => ({ stores: await listActiveStores(deps) }),
    }),
    route(searchStoreRecords, ({ deps, query }) => searchRecords(deps.db, query)),
    route(getStoreRecord, ({ deps, params }) => readRecord(deps.db, params.code)),
    route(addStore, ({ deps, actor, body }) => createStore(deps, actor, body)),
    route(editStore, ({ deps, actor, params, body }) => changeStore(deps, actor, params.code, body)),
  ],
};
