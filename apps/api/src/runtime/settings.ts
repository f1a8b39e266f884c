import { isTimeZone } from '@salon/domain/calendar';
import * as v from 'valibot';
import { UserError } from './user-error.ts';

// Messages never quote a value: it may hold a password.

function address(...schemes: string[]): v.GenericSchema<string> {
  const message = `must be an address that starts with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`;
  return v.pipe(
    v.string(),
    v.check((text) => URL.canParse(text) && schemes.includes(new URL(text).protocol.slice(0, -1)), message),
  );
}

const ZONE_HELP =
  "the chain's IANA time zone, such as Asia/Tokyo. It decides each day's ticket cap, stamp months and draws";

const SettingsSchema = v.object({
  SALON_TIME_ZONE: v.pipe(v.optional(v.string(), ''), v.check(isTimeZone, `must be ${ZONE_HELP}`)),
  PUBLIC_URL: v.optional(address('https', 'http')),
  DATABASE_URL: v.optional(address('postgres', 'postgresql')),
  MAP_STYLE_URL: v.optional(address('https', 'http')),
  LOG_LEVEL: v.optional(
    v.picklist(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error'),
    'info',
  ),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

/** An empty variable counts as unset. The error names every wrong setting, not just the first. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const result = v.safeParse(
    SettingsSchema,
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (result.success) return result.output;
  const lines = result.issues.map((issue) => `  ${v.getDotPath(issue)} ${issue.message}`);
  throw new UserError(`These settings need fixing:\n${lines.join('\n')}`);
}
