import { enterWait, listWaits } from '@salon/contract/waits';
import type { Feature } from '../../http/feature.ts';
import { publicRead, route } from '../../http/route.ts';
import { STORES_TOPIC } from '../stores/find-store.ts';
import { enterCount } from './enter-wait.ts';
import { selectWaits } from './list-waits.ts';
import { sampleWaits } from './sample-waits.ts';
import { WAITS_TOPIC } from './topics.ts';

export const waitsFeature: Feature = {
  routes: [
    publicRead(listWaits, {
      dependsOn: () => [STORES_TOPIC, WAITS_TOPIC],
      sharedMaxAgeSeconds: 5,
      read: async ({ deps }) => ({ waits: await selectWaits(deps.db) }),
    }),
    route(enterWait, ({ deps, actor, params, body }) => enterCount(deps, actor, params.code, body.waiting)),
  ],
  jobs: [{ name: 'sample-waits', cron: '*/5 * * * *', run: sampleWaits }],
};
