import { AGE_BANDS, GENDERS, LANGUAGES, STYLES } from '@salon/domain/people/profile';
import { CUT_INTERVAL_DAYS } from '@salon/domain/people/reminder';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Day, Id, Instant, Latitude, Longitude, Month, StoreCode, text, wholeNumber } from './fields.ts';

export const NICKNAME_MAX_CHARACTERS = 40;

export const PushToken = v.pipe(v.string(), v.regex(/^[!-~]{1,255}$/, 'This is not a push token'));

/** What a customer sets in Me. The app keeps the same fields on the device while signed out. */
export const Settings = v.object({
  nickname: v.nullable(text(NICKNAME_MAX_CHARACTERS)),
  gender: v.picklist(GENDERS),
  ageBand: v.nullable(v.picklist(AGE_BANDS)),
  preferredStyle: v.nullable(v.picklist(STYLES)),
  stationName: v.nullable(text(300)),
  stationLat: v.nullable(Latitude),
  stationLon: v.nullable(Longitude),
  cutIntervalDays: wholeNumber(CUT_INTERVAL_DAYS.min, CUT_INTERVAL_DAYS.max),
  reminderOn: v.boolean(),
  lastCutAt: v.nullable(Instant),
});

export type Settings = v.InferOutput<typeof Settings>;

const Device = v.object({
  language: v.picklist(LANGUAGES),
  /** An IANA zone. Without one, reminders use the chain's. */
  timeZone: v.nullable(v.pipe(v.string(), v.maxLength(64))),
  pushToken: v.nullable(PushToken),
  /** The due date for which a phone has scheduled the reminder itself, so that the server does not push it. */
  reminderScheduledFor: v.nullable(Day),
});

export const MAX_FAVOURITE_STORES = 100;

/** What follows a customer from one device to the next. */
const Habits = v.object({
  favouriteStores: v.pipe(v.array(StoreCode), v.maxLength(MAX_FAVOURITE_STORES)),
  /** The latest month whose draw result an app has played. */
  lastOpenedResult: v.nullable(Month),
});

const Me = v.object({
  id: Id,
  authId: v.string(),
  email: v.string(),
  ...Settings.entries,
  ...Device.entries,
  ...Habits.entries,
  /** The code of the store of their latest ticket. */
  lastVisitedStore: v.nullable(v.string()),
  /** When the next reminder comes. */
  remindAt: v.nullable(Instant),
  /** The due date of the last reminder that came. */
  remindedFor: v.nullable(Day),
});

export type Me = v.InferOutput<typeof Me>;

const MeChanges = v.partial(v.object({ ...Settings.entries, ...Device.entries, ...Habits.entries }));

export type MeChanges = v.InferOutput<typeof MeChanges>;

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: "The customer's profile and settings",
  access: 'customer',
  reply: Me,
});

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change the fields given. Null clears a field',
  access: 'customer',
  body: MeChanges,
  reply: Me,
});

export const forgetPushToken = endpoint({
  method: 'DELETE',
  path: '/me/push-token',
  summary: "Stop pushing to a phone that may no longer show alerts. Another phone's token stays",
  access: 'customer',
  body: v.object({ pushToken: PushToken }),
});

export const deleteMe = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the account. Survey answers stay, with no link to anyone',
  access: 'customer',
});

export const exportMe = endpoint({
  method: 'GET',
  path: '/me/export',
  summary: 'Everything that the server holds about the customer, with one more key for each kind of record',
  access: 'customer',
  reply: v.looseObject({
    format: v.literal('salon-personal-data'),
    version: v.literal(1),
    exportedAt: Instant,
    profile: Me,
  }),
});
