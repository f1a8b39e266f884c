import { confirmClock } from '@salon/contract/health';
import { route } from '../../http/route.ts';
import type { Feature } from '../../runtime/feature.ts';
import { trustClock } from './confirm.ts';

export const installationFeature: Feature = {
  routes: [route(confirmClock, async ({ deps, actor }) => void (await trustClock(deps, actor)))],
};
