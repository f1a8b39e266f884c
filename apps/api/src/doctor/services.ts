import { existsSync } from 'node:fs';
import { access, constants } from 'node:fs/promises';
import { dirname } from 'node:path';
import * as v from 'valibot';
import { createAdapters } from '../adapters/index.ts';
import { checkMedia } from '../adapters/media/media.ts';
import { realConfig } from '../base/config.ts';
import type { Settings } from '../base/settings.ts';
import type { CoreDeps } from '../db/core.ts';
import { systemClock } from '../db/core.ts';
import { createLog } from '../runtime/log.ts';
import { examine, type Finding } from './finding.ts';

const MapStyle = v.object({ version: v.literal(8), layers: v.array(v.unknown()) });

async function checkMapStyle(url: string): Promise<void> {
  const reply = await fetch(url, { signal: AbortSignal.timeout(8_000) });
  if (!reply.ok) throw new Error(`The address answers with status ${reply.status}`);
  if (!v.is(MapStyle, await reply.json().catch(() => null)))
    throw new Error('The address holds no MapLibre style');
}

function checkWritable(folder: string): Promise<void> {
  return existsSync(folder) ? access(folder, constants.W_OK) : checkWritable(dirname(folder));
}

interface Service {
  subject: string;
  check: (() => Promise<unknown>) | null | undefined | '';
  works: string;
  /** What happens while it is not configured. */
  unset?: string;
  settings: string;
}

export async function examineServices(settings: Settings, dataDir: string): Promise<Finding[]> {
  // No check queries the database, and they must run while it is down.
  const core = { clock: systemClock, log: createLog('silent') } as CoreDeps;
  const { identity, mailer, media, push, geocoder } = await createAdapters(
    core,
    realConfig(settings, dataDir),
    settings,
  );
  const { FUSIONAUTH_URL, MAP_STYLE_URL } = settings;
  const services: Service[] = [
    {
      subject: 'Data folder',
      check: () => checkWritable(dataDir),
      works: `${dataDir} is writable`,
      settings: '--data',
    },
    {
      subject: 'Sign-in',
      check: identity && (() => identity.check()),
      works: FUSIONAUTH_URL ? 'FusionAuth answers' : 'built-in email codes',
      unset: 'nobody can sign in until SMTP_URL or FUSIONAUTH_URL is set',
      settings: FUSIONAUTH_URL ? 'the FUSIONAUTH_ settings' : 'SMTP_URL',
    },
    {
      subject: 'Mail',
      check: mailer && (() => mailer.check()),
      works: 'the SMTP server answers',
      unset: 'no mail is sent (SMTP_URL)',
      settings: 'SMTP_URL',
    },
    {
      subject: 'S3',
      check: media.bucket && (() => checkMedia(media)),
      works: 'an image was stored and read back',
      unset: 'cut models are kept in the data folder (S3_BUCKET)',
      settings: 'the S3_ settings',
    },
    {
      subject: 'Push',
      check: push && (() => push.check()),
      works: 'Courier takes the key',
      unset: 'phones get local notifications only, and browsers Web Push (COURIER_API_KEY)',
      settings: 'COURIER_API_KEY',
    },
    {
      subject: 'Stations',
      check: geocoder && (() => geocoder.search('Tokyo', 'en')),
      works: 'Nominatim answers a search',
      unset: 'station search is unavailable (NOMINATIM_URL)',
      settings: 'NOMINATIM_URL',
    },
    {
      subject: 'Web map',
      check: MAP_STYLE_URL && (() => checkMapStyle(MAP_STYLE_URL)),
      works: 'the style loads',
      unset: 'it draws its bundled coastlines (MAP_STYLE_URL)',
      settings: 'MAP_STYLE_URL',
    },
  ];
  return Promise.all(
    services.map(({ subject, check, works, unset = '', settings }): Finding | Promise<Finding> =>
      check
        ? examine(subject, `Check ${settings}.`, () => check().then(() => works))
        : { subject, verdict: 'off', text: unset },
    ),
  );
}
