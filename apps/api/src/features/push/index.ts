import { getPushKey, subscribeToPush, unsubscribeFromPush } from '@salon/contract/push';
import type { Feature } from '../../http/feature.ts';
import { publicRead, route } from '../../http/route.ts';
import { dropDeadTokens } from './dead-tokens.ts';
import { sendDuePushes, watchLanes } from './sender.ts';
import { browsersOf, forgetOldSubscriptions, subscribeSession, unsubscribeSession } from './subscriptions.ts';

export const pushFeature: Feature = {
  routes: [
    publicRead(getPushKey, {
      dependsOn: () => [],
      sharedMaxAgeSeconds: 60,
      read: async ({ deps }) => ({ publicKey: (await deps.adapters.webPush?.publicKey()) ?? null }),
    }),
    route(subscribeToPush, ({ deps, actor, body }) => subscribeSession(deps, actor, body)),
    route(unsubscribeFromPush, ({ deps, actor }) => unsubscribeSession(deps.db, actor)),
  ],
  jobs: [
    { name: 'dead-push-tokens', cron: '37 * * * *', run: dropDeadTokens },
    { name: 'forget-old-subscriptions', cron: '37 * * * *', run: forgetOldSubscriptions },
    // Five seconds into each minute, after the jobs that queue pushes on the minute.
    { name: 'push', cron: '5 * * * * *', harmless: true, run: sendDuePushes },
  ],
  personalData: { export: async (db, userId) => ({ browsers: await browsersOf(db, userId) }) },
  start: watchLanes,
};
