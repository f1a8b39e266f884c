import { getToday, type Today } from '@salon/contract/today';
import type { Feature } from '../../http/feature.ts';
import { route } from '../../http/route.ts';
import { readHealth } from '../../jobs/health.ts';
import type { Deps } from '../../runtime/deps.ts';
import { failingDeliveries } from '../push/failing.ts';
import { stepsDone } from './go-live.ts';
import { storesToday } from './stores-today.ts';

async function installationToday(deps: Deps): Promise<Today['installation']> {
  return {
    ...(await readHealth(deps.db)),
    failingServices: await failingDeliveries(deps.db),
    stepsDone: await stepsDone(deps),
  };
}

export const todayFeature: Feature = {
  routes: [
    route(getToday, async ({ deps, actor }) => ({
      stores: await storesToday(deps, actor),
      installation: actor.role === 'admin' ? await installationToday(deps) : null,
    })),
  ],
};
