// Written from Courier's documentation. It shows that we handle what is documented, not what the real service does.
import { randomUUID } from 'node:crypto';
import type { CourierSettings } from '../adapters/push/courier.ts';
import { type DoubleReply, type ServiceDouble, startServiceDouble } from './service-double.ts';

export interface CourierMessage {
  to: { user_id: string; expo: { token: string } };
  content: { title: string; body: string };
  providers: { expo: { override: Record<string, unknown> } };
}

export interface CourierDouble extends ServiceDouble {
  settings: CourierSettings;
  /** What happens to the next sends: an error status, or `stall` to deliver and never reply. */
  script: (number | 'stall')[];
  /** The idempotency key of each send that arrived. */
  keys: string[];
  delivered: CourierMessage[];
  deletedProfiles: string[];
  /** What `GET /messages` lists, one to a page. */
  undeliverable: { recipient: string; enqueued: number; error: string }[];
}

export async function startCourierDouble(): Promise<CourierDouble> {
  const apiKey = randomUUID();
  const replies = new Map<string, DoubleReply>();
  const double = await startServiceDouble(({ method, url, headers, body }) => {
    if (headers.authorization !== `Bearer ${apiKey}`) return [401, { message: 'Unauthorized' }];
    if (method === 'DELETE' && url.pathname.startsWith('/profiles/')) {
      courier.deletedProfiles.push(url.pathname.slice('/profiles/'.length));
      return [204];
    }
    if (
      method === 'GET' &&
      url.pathname === '/messages' &&
      url.searchParams.get('status') === 'UNDELIVERABLE'
    ) {
      const sinceMs = Date.parse(url.searchParams.get('enqueued_after') ?? '');
      const listed = courier.undeliverable.filter(({ enqueued }) => enqueued > sinceMs);
      const next = Number(url.searchParams.get('cursor')) + 1;
      return [
        200,
        { results: listed.slice(next - 1, next), paging: { more: next < listed.length, cursor: `${next}` } },
      ];
    }
    if (method !== 'POST' || url.pathname !== '/send') return [404, { message: 'Not found' }];
    if (typeof body.message?.to?.expo?.token !== 'string') return [400, { message: 'No token' }];

    const key = String(headers['idempotency-key'] ?? randomUUID());
    courier.keys.push(key);
    // A repeated key replays the first reply, also when that was an error.
    const earlier = replies.get(key);
    if (earlier) return earlier;
    const step = courier.script.shift();
    const reply: DoubleReply =
      typeof step === 'number' ? [step, { message: 'Failed' }] : [202, { requestId: randomUUID() }];
    replies.set(key, reply);
    if (typeof step !== 'number') courier.delivered.push(body.message);
    return step === 'stall' ? 'hang' : reply;
  });
  const courier: CourierDouble = Object.assign(double, {
    settings: { apiKey, baseUrl: double.url },
    script: [],
    keys: [],
    delivered: [],
    deletedProfiles: [],
    undeliverable: [],
  });
  return courier;
}
