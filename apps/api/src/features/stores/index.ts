import { listMyStores, listStores } from '@salon/contract/stores';
import type { Feature } from '../../http/feature.ts';
import { publicRead, route } from '../../http/route.ts';
import { STORES_TOPIC } from './find-store.ts';
import { listShownStores, listStoresOf } from './list-stores.ts';

export const storesFeature: Feature = {
  routes: [
    publicRead(listStores, {
      dependsOn: () => [STORES_TOPIC],
      sharedMaxAgeSeconds: 60,
      read: async ({ deps }) => ({ stores: await listShownStores(deps) }),
    }),
    route(listMyStores, async ({ deps, actor }) => ({ stores: await listStoresOf(deps, actor) })),
  ],
};
