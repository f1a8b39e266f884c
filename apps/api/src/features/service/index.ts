import { getService } from '@salon/contract/service';
import { iso } from '@salon/domain/time/dates';
import manifest from '../../../../../package.json' with { type: 'json' };
import type { Feature } from '../../http/feature.ts';
import { route } from '../../http/route.ts';
import { housekeepingJobs } from '../../jobs/housekeeping.ts';
import { mapStyleOf } from '../chain/map-style.ts';
import { currentChain } from '../chain/read-chain.ts';

/** Raise it with any change to the API that an earlier app cannot work with. */
const OLDEST_APP_RELEASE = '0.1.0';

export const serviceFeature: Feature = {
  routes: [
    route(getService, async ({ deps }) => {
      const { clock, config, adapters } = deps;
      const chain = await currentChain(deps);
      const { name, nameTranslations, accent, languages, logoUrl } = chain;
      return {
        name,
        nameTranslations,
        accent,
        languages,
        logoUrl,
        now: iso(clock.now()),
        release: manifest.version,
        oldestAppRelease: OLDEST_APP_RELEASE,
        timeZone: config.timeZone,
        publicUrl: config.publicUrl,
        publicUrlSet: config.publicUrlSet ?? false,
        demo: config.kind === 'demo',
        signIn: adapters.identity !== null,
        push: adapters.push !== null,
        stationSearch: adapters.geocoder !== null,
        mapStyleUrl: mapStyleOf(config, chain),
      };
    }),
  ],
  jobs: housekeepingJobs,
};
