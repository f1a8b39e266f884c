import { CARD_LANGUAGES } from '@salon/domain/charts/card-languages';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';

/** What a service worker reads from `event.data.json()`. A phone finds `route` and `tag` in the push's `data`. */
export interface PushPayload {
  title: string;
  body: string;
  /** The path that a tap opens. */
  route: string | null;
  tag: string | null;
}

/** An alert replaces one with the same tag, whether the server sent it or the device scheduled it. */
export const alertTag = {
  leave: (checkInId: string): string => `leave.${checkInId}`,
  next: (barcode: string): string => `next.${barcode}`,
  closure: (subject: string): string => `closure.${subject}`,
  survey: (ticketId: string): string => `survey.${ticketId}`,
  reminder: (dueOn: string): string => `reminder.${dueOn}`,
  draw: (month: string): string => `draw.${month}`,
};

/** The Android channels that pushes name. `line` is for what cannot wait. */
export const ALERT_CHANNELS = { urgent: 'line', ordinary: 'default' } as const;

function base64url(bytes: number): v.GenericSchema<string> {
  const pattern = new RegExp(`^[\\w-]{${Math.ceil((bytes * 4) / 3)}}={0,2}$`);
  return v.pipe(v.string(), v.regex(pattern, `A key of ${bytes} bytes is written in base64url`));
}

/** A browser's `PushSubscription`, as its `toJSON` gives it. */
export const Subscription = v.object({
  endpoint: v.pipe(v.string(), v.maxLength(2_048), v.url()),
  keys: v.object({ p256dh: base64url(65), auth: base64url(16) }),
});
export type Subscription = v.InferOutput<typeof Subscription>;

export const PlaceSubscription = v.object({
  subscription: Subscription,
  language: v.optional(v.picklist(CARD_LANGUAGES), 'en'),
});
export type PlaceSubscription = v.InferOutput<typeof PlaceSubscription>;

export const getPushKey = endpoint({
  method: 'GET',
  path: '/push/key',
  summary: 'The key to subscribe a browser with. It changes after a restore, and is null in the demo',
  access: 'public',
  reply: v.object({ publicKey: v.nullable(v.string()) }),
});

export const subscribeToPush = endpoint({
  method: 'PUT',
  path: '/me/push-subscription',
  summary: "Send the customer's alerts to this browser, until this session ends",
  access: 'customer',
  body: Subscription,
});

export const unsubscribeFromPush = endpoint({
  method: 'DELETE',
  path: '/me/push-subscription',
  summary: "Stop sending alerts to this session's browser",
  access: 'customer',
});

export const subscribeToPlace = endpoint({
  method: 'PUT',
  path: '/line-tickets/:barcode/push-subscription',
  summary: 'Send the alerts about a place in line to this browser, with no account',
  access: 'public',
  params: v.object({ barcode: v.string() }),
  body: PlaceSubscription,
});
