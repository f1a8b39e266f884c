import { searchAddress, searchStations } from '@salon/contract/stations';
import type { Feature } from '../../http/feature.ts';
import { publicRead, route } from '../../http/route.ts';
import { findAddress, findStations } from './find-stations.ts';
import { forgetOldSearches } from './look-up.ts';

export const stationsFeature: Feature = {
  routes: [
    publicRead(searchStations, {
      dependsOn: () => [],
      sharedMaxAgeSeconds: 3_600,
      read: ({ deps, query }) => findStations(deps, query.q, query.language),
    }),
    route(searchAddress, ({ deps, query }) => findAddress(deps, query.address, query.language)),
  ],
  jobs: [{ name: 'forget-station-searches', cron: '23 3 * * *', run: forgetOldSearches }],
};
