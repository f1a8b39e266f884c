import type { Config } from '../base/config.ts';
import type { Settings } from '../base/settings.ts';
import type { CoreDeps } from '../db/core.ts';
import { type AccountAdapters, accountAdapters } from './account-adapters.ts';
import type { Geocoder } from './geocoder/geocoder.ts';
import { nominatim } from './geocoder/nominatim.ts';
import { createMedia } from './media/create.ts';
import type { Media } from './media/media.ts';

/** The outside services. One that is not configured is null. */
export type Adapters = AccountAdapters & {
  media: Media;
  geocoder: Geocoder | null;
};

export async function createAdapters(core: CoreDeps, config: Config, settings: Settings): Promise<Adapters> {
  return {
    ...accountAdapters(core, config, settings),
    media: createMedia(settings, config.dataDir),
    geocoder: settings.NOMINATIM_URL
      ? nominatim({
          url: settings.NOMINATIM_URL,
          countries: settings.NOMINATIM_COUNTRIES,
          publicUrl: settings.PUBLIC_URL,
        })
      : null,
  };
}
