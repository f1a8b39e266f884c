import { Email, wholeNumber } from '@salon/contract/fields';
import { isTimeZone } from '@salon/domain/time/calendar';
import * as v from 'valibot';
import { addressList, LOOPBACK } from './address-list.ts';
import { UserError } from './user-error.ts';

// Messages never quote a value: it may hold a password.

function address(...schemes: string[]): v.GenericSchema<string> {
  const message = `must be an address that starts with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`;
  return v.pipe(
    v.string(),
    v.check((text) => URL.canParse(text) && schemes.includes(new URL(text).protocol.slice(0, -1)), message),
  );
}

/** Entries separated by commas. `read` throws if any is wrong. */
function list<T>(read: (entries: string[]) => T, message: string): v.GenericSchema<string, T> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      try {
        return read(dataset.value.split(',').map((entry) => entry.trim()));
      } catch {
        addIssue({ message });
        return NEVER;
      }
    }),
  );
}

const Fingerprint = v.pipe(v.string(), v.toUpperCase(), v.regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/));

const ZONE_HELP =
  "the chain's IANA time zone, such as Asia/Tokyo. It decides each day's ticket cap, stamp months and draws";

const SettingsSchema = v.object({
  SALON_TIME_ZONE: v.pipe(v.optional(v.string(), ''), v.check(isTimeZone, `must be ${ZONE_HELP}`)),
  PUBLIC_URL: v.optional(
    v.pipe(
      address('https', 'http'),
      v.check((text) => new URL(text).pathname === '/', 'must have no path: the app is served at the root'),
    ),
  ),
  DATABASE_URL: v.optional(address('postgres', 'postgresql')),
  DATABASE_POOL_SIZE: v.optional(
    v.message(
      v.pipe(v.string(), v.digits(), v.toNumber(), wholeNumber(2, 500)),
      'must be a number from 2 to 500',
    ),
  ),
  S3_BUCKET: v.optional(
    v.pipe(v.string(), v.regex(/^[a-z0-9][a-z0-9.-]{1,61}[a-z0-9]$/, "must be a bucket's name")),
  ),
  S3_REGION: v.optional(
    v.pipe(v.string(), v.regex(/^[a-z0-9-]+$/, 'must be a region, such as ap-northeast-1')),
    'us-east-1',
  ),
  S3_ENDPOINT: v.optional(address('https', 'http')),
  S3_ACCESS_KEY_ID: v.optional(v.string()),
  S3_SECRET_ACCESS_KEY: v.optional(v.string()),
  NOMINATIM_URL: v.optional(address('https', 'http')),
  NOMINATIM_COUNTRIES: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^[a-z]{2}(,[a-z]{2})*$/i, 'must be country codes separated by commas, such as jp'),
    ),
  ),
  FUSIONAUTH_URL: v.optional(address('https', 'http')),
  FUSIONAUTH_API_KEY: v.optional(v.string()),
  FUSIONAUTH_APPLICATION_ID: v.optional(v.pipe(v.string(), v.uuid('must be a UUID'), v.toLowerCase())),
  FUSIONAUTH_ISSUER: v.optional(v.string()),
  FUSIONAUTH_TENANT_ID: v.optional(v.pipe(v.string(), v.uuid('must be a UUID'))),
  SMTP_URL: v.optional(address('smtps', 'smtp')),
  MAIL_FROM: v.optional(v.pipe(v.string(), v.includes('@', 'must be an email address'))),
  REVIEW_EMAIL: v.optional(v.message(Email, 'must be an email address')),
  REVIEW_CODE: v.optional(v.pipe(v.string(), v.regex(/^\d{6}$/, 'must be 6 digits'))),
  COURIER_API_KEY: v.optional(v.string()),
  COURIER_BASE_URL: v.optional(address('https', 'http')),
  APP_ID: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^[a-z][\w-]*(\.[a-z][\w-]*)+$/i, "must be the phone app's id, such as com.example.salon"),
    ),
  ),
  APPLE_TEAM_ID: v.optional(v.pipe(v.string(), v.regex(/^[A-Z0-9]{10}$/, 'must be 10 capitals and digits'))),
  ANDROID_CERT_SHA256: v.optional(
    list(
      (prints) => v.parse(v.array(Fingerprint), prints),
      'must be SHA-256 fingerprints such as 14:6D:..., separated by commas',
    ),
  ),
  MAP_STYLE_URL: v.optional(address('https', 'http')),
  MAP_ORIGINS: v.optional(
    list(
      (urls) => v.parse(v.array(address('https', 'http')), urls),
      'must be addresses that start with https://, separated by commas',
    ),
  ),
  TRUSTED_PROXIES: v.optional(
    list(addressList, 'must be IP addresses or ranges such as 10.0.0.0/8, separated by commas'),
    LOOPBACK.join(),
  ),
  METRICS_TOKEN: v.optional(
    v.pipe(v.string(), v.regex(/^[!-~]{20,}$/, 'must be 20 or more characters, with no spaces')),
  ),
  LOG_LEVEL: v.optional(
    v.picklist(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error'),
    'info',
  ),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

/** Settings that are of no use without others. Half of a service's settings must not quietly select the fallback. */
const COMPANIONS: Partial<Record<keyof Settings, (keyof Settings)[]>> = {
  FUSIONAUTH_URL: ['FUSIONAUTH_API_KEY', 'FUSIONAUTH_APPLICATION_ID', 'FUSIONAUTH_ISSUER'],
  FUSIONAUTH_API_KEY: ['FUSIONAUTH_URL'],
  S3_BUCKET: ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  S3_ACCESS_KEY_ID: ['S3_BUCKET'],
  REVIEW_EMAIL: ['REVIEW_CODE'],
  REVIEW_CODE: ['REVIEW_EMAIL'],
  APPLE_TEAM_ID: ['APP_ID'],
  ANDROID_CERT_SHA256: ['APP_ID'],
  MAP_ORIGINS: ['MAP_STYLE_URL'],
};

export interface WrongSetting {
  name: string;
  message: string;
}

/** An empty variable counts as unset. */
function present(env: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return Object.fromEntries(Object.entries(env).filter(([, value]) => value));
}

export function wrongSettings(env: NodeJS.ProcessEnv): WrongSetting[] {
  const { issues = [] } = v.safeParse(SettingsSchema, present(env), { abortPipeEarly: true });
  const wrong = issues.map((issue) => ({ name: v.getDotPath(issue) ?? '', message: issue.message }));
  for (const [given, companions] of Object.entries(COMPANIONS))
    for (const name of companions)
      if (env[given] && !env[name]) wrong.push({ name, message: `must be set, because ${given} is` });
  return wrong;
}

/** The settings that are right, as if the others were unset, for `salon doctor` to try. */
export function usableSettings(env: NodeJS.ProcessEnv): Settings {
  const unset = Object.fromEntries(wrongSettings(env).map(({ name }) => [name, undefined]));
  return v.parse(SettingsSchema, { SALON_TIME_ZONE: 'UTC', ...present({ ...env, ...unset }) });
}

/** The error names every wrong setting, not just the first. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const lines = wrongSettings(env).map(({ name, message }) => `  ${name} ${message}`);
  if (lines.length > 0) throw new UserError(`These settings need fixing:\n${lines.join('\n')}`);
  return v.parse(SettingsSchema, present(env));
}
