import type { Feature } from '../../runtime/feature.ts';
import { sendDuePushes, startUrgentLane } from './sender.ts';

export const pushFeature: Feature = {
  // Five seconds into each minute, after the jobs that queue pushes on the minute.
  jobs: [{ name: 'push', cron: '5 * * * * *', run: sendDuePushes }],
  start: startUrgentLane,
};
