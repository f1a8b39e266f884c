import { createECDH } from 'node:crypto';
import type { PushPayload, Subscription } from '@salon/contract/push';
import { DAY_MS, SECOND_MS } from '@salon/domain/time/duration';
import { generateRequestDetails, generateVAPIDKeys, type VapidKeys } from 'web-push';
import { sha256 } from '../../base/sha256.ts';
import type { Db } from '../../db/database.ts';
import type { PushMessage, PushOutcome } from './push.ts';
import { webPushKeys } from './schema.ts';

export interface WebPush {
  publicKey(): Promise<string>;
  /** Whether it is at a known push service, with a key that can be encrypted to. */
  accepts(subscription: Subscription): boolean;
  /** `gone` is a subscription that will never work again. When the outcome is unknown, it throws. */
  send(subscription: Subscription, message: PushMessage): Promise<PushOutcome | 'gone'>;
}

export interface WebPushSettings {
  /** An https: or mailto: address at which a push service can reach whoever runs the server. */
  contact: string;
  /** Matches the origins that may be sent to. */
  services?: RegExp;
}

/** Chrome's, Firefox's, Safari's and Edge's. An endpoint comes from a stranger, and must not aim us anywhere else. */
const PUSH_SERVICES =
  /^https:\/\/(fcm\.googleapis\.com|jmt17\.google\.com|updates\.push\.services\.mozilla\.com|[a-z\d.-]+\.(push\.apple\.com|notify\.windows\.com))$/;

const TIMEOUT_MS = 5 * SECOND_MS;
const USUAL_LIFETIME_SECONDS = (7 * DAY_MS) / SECOND_MS;

function isOnCurve(publicKey: string): boolean {
  const ours = createECDH('prime256v1');
  ours.generateKeys();
  try {
    ours.computeSecret(publicKey, 'base64url');
    return true;
  } catch {
    return false;
  }
}

export function webPush(db: Db, { contact, services = PUSH_SERVICES }: WebPushSettings): WebPush {
  let known: VapidKeys | undefined;
  /** The first process to ask makes them. */
  async function keys(): Promise<VapidKeys> {
    if (!known)
      [known] = await db
        .insert(webPushKeys)
        .values(generateVAPIDKeys())
        .onConflictDoUpdate({ target: webPushKeys.only, set: { only: true } })
        .returning();
    return known as VapidKeys;
  }
  const isKnownService = ({ endpoint }: Subscription): boolean => services.test(new URL(endpoint).origin);

  return {
    publicKey: async () => (await keys()).publicKey,

    accepts: (subscription) => isKnownService(subscription) && isOnCurve(subscription.keys.p256dh),

    async send(subscription, { title, body, route, tag, urgent, lifetimeSeconds }) {
      if (!isKnownService(subscription)) return 'gone';
      const payload: PushPayload = { title, body, route, tag };
      const request = generateRequestDetails(subscription, JSON.stringify(payload), {
        vapidDetails: { ...(await keys()), subject: contact },
        TTL: lifetimeSeconds ?? USUAL_LIFETIME_SECONDS,
        urgency: urgent ? 'high' : 'normal',
        // The service sees a topic, so it is a hash. A message replaces an undelivered one on the same topic.
        ...(tag && { topic: sha256(tag).slice(0, 32) }),
      });
      const { status, body: reply } = await fetch(request.endpoint, {
        method: 'POST',
        headers: request.headers,
        body: new Uint8Array(request.body),
        redirect: 'manual',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await reply?.cancel();
      if (status < 300) return 'accepted';
      if (status === 404 || status === 410) return 'gone';
      return status === 429 || status >= 500 ? 'failed' : 'rejected';
    },
  };
}
