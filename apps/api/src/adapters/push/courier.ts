import { ALERT_CHANNELS } from '@salon/contract/push';
import { iso } from '@salon/domain/time/dates';
import { SECOND_MS } from '@salon/domain/time/duration';
import * as v from 'valibot';
import type { Push } from './push.ts';

export interface CourierSettings {
  apiKey: string;
  baseUrl?: string | undefined;
  timeoutMs?: number;
}

const Queued = v.pipe(v.string(), v.parseJson(), v.object({ requestId: v.string() }));

const MessagePage = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    paging: v.object({ more: v.boolean(), cursor: v.nullish(v.string()) }),
    results: v.array(
      v.object({ recipient: v.string(), enqueued: v.number(), error: v.nullish(v.string(), '') }),
    ),
  }),
);

/** Expo's code for it, and its wording. Courier passes a provider's error on as text. */
const UNREGISTERED = /DeviceNotRegistered|not a registered push notification recipient/;
const MAX_PAGES = 500;

/** Empty or JSON. A page from some proxy in between proves nothing. */
const OwnReply = v.union([v.literal(''), v.pipe(v.string(), v.parseJson())]);

export function courierPush(settings: CourierSettings): Push {
  const { apiKey, baseUrl = 'https://api.courier.com', timeoutMs = 5 * SECOND_MS } = settings;

  async function call(
    method: string,
    path: string,
    sending?: { body: object; idempotencyKey: string },
  ): Promise<{ status: number; text: string }> {
    const response = await fetch(baseUrl.replace(/\/+$/, '') + path, {
      method,
      signal: AbortSignal.timeout(timeoutMs),
      headers: {
        authorization: `Bearer ${apiKey}`,
        ...(sending && { 'content-type': 'application/json', 'idempotency-key': sending.idempotencyKey }),
      },
      body: sending && JSON.stringify(sending.body),
    });
    return { status: response.status, text: await response.text() };
  }

  return {
    needsToken: true,

    async send(to, { idempotencyKey, title, body, route, tag, urgent, lifetimeSeconds }) {
      // An override replaces the fields of Courier's request to Expo, so the app finds `data` exactly as it is here.
      const override = {
        data: { route, tag },
        sound: 'default',
        priority: urgent ? 'high' : 'default',
        channelId: ALERT_CHANNELS[urgent ? 'urgent' : 'ordinary'],
        ...(tag && { tag, collapseId: tag }),
        ...(lifetimeSeconds && { ttl: lifetimeSeconds }),
      };
      const message = {
        to: { user_id: to.userId, expo: { token: to.pushToken } },
        content: { title, body },
        routing: { method: 'single', channels: ['push'] },
        providers: { expo: { override } },
      };
      const { status, text } = await call('POST', '/send', { body: { message }, idempotencyKey });
      if (status < 300 && v.is(Queued, text)) return 'accepted';
      if (status === 400 || status === 413) return 'rejected';
      // A gateway's error, like a garbled reply, says nothing about what Courier did behind it.
      if (status < 400 || status === 502 || status === 504)
        throw new Error(`Courier gave an unusable reply (${status})`);
      return 'failed';
    },

    async unregisteredSince(atMs) {
      const query = new URLSearchParams({ status: 'UNDELIVERABLE', enqueued_after: iso(atMs) });
      const found = [];
      for (let page = 0; page < MAX_PAGES; page++) {
        const { status, text } = await call('GET', `/messages?${query}`);
        const parsed = v.safeParse(MessagePage, text);
        if (!parsed.success) throw new Error(`Courier gave an unusable reply (${status})`);
        const { results, paging } = parsed.output;
        found.push(...results.filter(({ error }) => UNREGISTERED.test(error)));
        if (!paging.more || !paging.cursor) break;
        query.set('cursor', paging.cursor);
      }
      return found.map(({ recipient, enqueued }) => ({ userId: recipient, sentAtMs: enqueued }));
    },

    async deleteProfile(userId) {
      const { status, text } = await call('DELETE', `/profiles/${userId}`);
      if (!((status < 300 || status === 404) && v.is(OwnReply, text)))
        throw new Error(`Courier did not delete a profile (${status})`);
    },

    async check() {
      const { status, text } = await call('GET', '/messages/none');
      if (status === 401 || status === 403) throw new Error('Courier refuses COURIER_API_KEY');
      if (status >= 500 || !v.is(OwnReply, text))
        throw new Error(`Courier gave an unusable reply (${status})`);
    },
  };
}
