import { confirmClock } from '@salon/contract/health';
import type { Feature } from '../../http/feature.ts';
import { route } from '../../http/route.ts';
import { trustClock } from './confirm.ts';

export const installationFeature: Feature = {
  routes: [route(confirmClock, async ({ deps, actor }) => void (await trustClock(deps, actor)))],
};
