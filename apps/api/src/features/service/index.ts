import { getService } from '@salon/contract/service';
import { iso } from '@salon/domain/time/dates';
import { route } from '../../http/route.ts';
import { housekeepingJobs } from '../../jobs/housekeeping.ts';
import type { Feature } from '../../runtime/feature.ts';

export const serviceFeature: Feature = {
  routes: [
    route(getService, ({ deps: { clock, config, adapters } }) => ({
      now: iso(clock.now()),
      timeZone: config.timeZone,
      publicUrl: config.publicUrl,
      demo: config.kind === 'demo',
      signIn: adapters.identity !== null,
      push: adapters.push !== null,
      stationSearch: 'geocoder' in adapters && adapters.geocoder !== null,
      mapStyleUrl: config.mapStyleUrl,
    })),
  ],
  jobs: housekeepingJobs,
};
