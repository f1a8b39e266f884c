import type { Feature } from '../../runtime/feature.ts';
import { sendDueReminders } from './send-reminders.ts';

export const remindersFeature: Feature = {
  jobs: [{ name: 'reminders', cron: '* * * * *', run: sendDueReminders }],
};
