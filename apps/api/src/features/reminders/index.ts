import { askToUnsubscribe, unsubscribe } from '@salon/contract/reminders';
import type { Feature } from '../../http/feature.ts';
import { route } from '../../http/route.ts';
import { sendDueReminders } from './send-reminders.ts';
import { turnReminderOff, unsubscribePage } from './unsubscribe.ts';

export const remindersFeature: Feature = {
  routes: [
    route(askToUnsubscribe, ({ deps, query }) => unsubscribePage(deps, query.language, 'asking')),
    route(unsubscribe, async ({ deps, params, query }) => {
      await turnReminderOff(deps, params.key);
      return unsubscribePage(deps, query.language, 'done');
    }),
  ],
  jobs: [{ name: 'reminders', cron: '* * * * *', run: sendDueReminders }],
};
