import { Settings as AccountSettings } from '@salon/contract/me';
import { LANGUAGES } from '@salon/domain/people/profile';
import { CUT_INTERVAL_DAYS } from '@salon/domain/people/reminder';
import * as v from 'valibot';
import { deviceValue, useDeviceValue } from './device-value';

const AccountField = v.keyof(AccountSettings);

export const ACCOUNT_FIELDS = AccountField.options;

const Settings = v.object({
  ...AccountSettings.entries,
  /** Null follows the device. */
  language: v.nullable(v.picklist(LANGUAGES)),
  /** The code of the store of the last ticket or check-in. */
  lastVisitedStore: v.nullable(v.string()),
  /** Fields changed on this device that the account has yet to hear of. */
  unsent: v.array(AccountField),
  /** The account that these settings have been merged with. */
  mergedWith: v.nullable(v.string()),
  /** The due date of the account's last reminder, whichever device it came to. */
  remindedFor: v.nullable(v.string()),
});

export type Settings = v.InferOutput<typeof Settings>;

export const EMPTY_SETTINGS: Settings = {
  nickname: null,
  gender: 'unstated',
  ageBand: null,
  preferredStyle: null,
  stationName: null,
  stationLat: null,
  stationLon: null,
  cutIntervalDays: CUT_INTERVAL_DAYS.usual,
  reminderOn: false,
  lastCutAt: null,
  language: null,
  lastVisitedStore: null,
  unsent: [],
  mergedWith: null,
  remindedFor: null,
};

export const settings = deviceValue('settings', Settings, EMPTY_SETTINGS);

export function useSettings(): Settings {
  return useDeviceValue(settings);
}

/** Works signed out and offline. The account gets the change when it can. */
export function changeSettings(
  changes: Partial<Omit<Settings, 'unsent' | 'mergedWith' | 'remindedFor'>>,
): Promise<void> {
  return settings.update((current) => ({
    ...current,
    ...changes,
    unsent: ACCOUNT_FIELDS.filter((field) => field in changes || current.unsent.includes(field)),
  }));
}
