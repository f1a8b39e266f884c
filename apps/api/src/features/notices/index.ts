import { getNotices, listNotices, postNotice, removeNotice, updateNotice } from '@salon/contract/notices';
import { lt } from 'drizzle-orm';
import type { Feature } from '../../http/feature.ts';
import { publicRead, route } from '../../http/route.ts';
import { currentNotices, KEEP_ENDED_MS, NOTICES_TOPIC, noticesOf } from './queries.ts';
import { addNotice, changeNotice, deleteNotice } from './save-notice.ts';
import { notices } from './schema.ts';

export const noticesFeature: Feature = {
  routes: [
    publicRead(getNotices, {
      dependsOn: () => [NOTICES_TOPIC],
      validUntilMs: ({ changesAt }) => (changesAt ? Date.parse(changesAt) : Infinity),
      sharedMaxAgeSeconds: 30,
      read: ({ deps }) => currentNotices(deps),
    }),
    route(listNotices, async ({ deps, actor }) => ({ notices: await noticesOf(deps, actor) })),
    route(postNotice, ({ deps, actor, body, idempotencyKey }) =>
      addNotice(deps, actor, body, idempotencyKey),
    ),
    route(updateNotice, ({ deps, actor, params, body }) => changeNotice(deps, actor, params.id, body)),
    route(removeNotice, ({ deps, actor, params }) => deleteNotice(deps, actor, params.id)),
  ],
  jobs: [
    {
      name: 'forget-old-notices',
      cron: '40 3 * * *',
      run: ({ db, clock }) => db.delete(notices).where(lt(notices.endsAt, clock.now() - KEEP_ENDED_MS)),
    },
  ],
};
