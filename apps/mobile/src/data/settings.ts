import { AGE_BANDS, GENDERS, LANGUAGES, STYLES } from '@salon/domain/profile';
import * as v from 'valibot';
import { deviceValue, useDeviceValue } from './device-value';

const Settings = v.object({
  nickname: v.optional(v.string(), ''),
  gender: v.nullish(v.picklist(GENDERS), null),
  ageBand: v.nullish(v.picklist(AGE_BANDS), null),
  preferredStyle: v.nullish(v.picklist(STYLES), null),
  stationName: v.nullish(v.string(), null),
  stationLat: v.nullish(v.number(), null),
  stationLon: v.nullish(v.number(), null),
  cutIntervalDays: v.nullish(v.number(), null),
  reminderOn: v.optional(v.boolean(), false),
  lastCutAt: v.nullish(v.string(), null),
  /** Null follows the device. */
  language: v.nullish(v.picklist(LANGUAGES), null),
  /** The code of the store of the last ticket or check-in. */
  lastVisitedStore: v.nullish(v.string(), null),
});

export type Settings = v.InferOutput<typeof Settings>;

export const EMPTY_SETTINGS: Settings = v.parse(Settings, {});

export const settings = deviceValue('settings', Settings, EMPTY_SETTINGS);

export function useSettings(): Settings {
  return useDeviceValue(settings);
}

export function changeSettings(changes: Partial<Settings>): Promise<void> {
  return settings.update((current) => ({ ...current, ...changes }));
}
