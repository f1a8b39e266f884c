import { listStores } from '@salon/contract/stores';
import type { Feature } from '../../http/feature.ts';
import { publicRead } from '../../http/route.ts';
import { STORES_TOPIC } from './find-store.ts';
import { listShownStores } from './list-stores.ts';

export const storesFeature: Feature = {
  routes: [
    publicRead(listStores, {
      dependsOn: () => [STORES_TOPIC],
      sharedMaxAgeSeconds: 60,
      read: async ({ deps }) => ({ stores: await listShownStores(deps) }),
    }),
  ],
};
