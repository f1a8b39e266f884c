import { Settings as AccountSettings, type Me } from '@salon/contract/me';
import * as v from 'valibot';
import { deviceValue } from '../../data/device-value';
import { EMPTY_SETTINGS, type Settings } from '../../data/settings';
import { deviceCalendar } from '../../device/local-calendar';

export type Field = keyof AccountSettings;

const STATION: readonly Field[] = ['stationName', 'stationLat', 'stationLon'];

/** What this device had at sign-in where the account had something else. The account's stands until the customer answers. */
export const disputed = deviceValue('disputed-settings', v.partial(AccountSettings), {});

export function dropDisputed(): Promise<void> {
  return disputed.update(() => ({}));
}

function accountHas(me: Me, field: Field): boolean {
  // The usual interval is the account's own choice once its reminder is in use.
  if (field === 'cutIntervalDays' && me.reminderOn) return true;
  return me[field] !== EMPTY_SETTINGS[field];
}

function dayOf(instant: string | null): string | null {
  return instant && deviceCalendar.dateAt(Date.parse(instant));
}

/** Sorts what was set while signed out into what fills the account's gaps, and what differs from it. */
export function compareAtSignIn(local: Settings, me: Me): { fills: Field[]; differs: Field[] } {
  const set = local.unsent.filter(
    (field) => local[field] !== EMPTY_SETTINGS[field] || field === 'cutIntervalDays',
  );
  const differs = (field: Field): boolean =>
    field === 'lastCutAt'
      ? dayOf(local.lastCutAt) !== dayOf(me.lastCutAt)
      : (STATION.includes(field) ? STATION : [field]).some((part) => local[part] !== me[part]);
  return {
    fills: set.filter((field) => !accountHas(me, field)),
    differs: set.filter((field) => accountHas(me, field) && differs(field)),
  };
}
