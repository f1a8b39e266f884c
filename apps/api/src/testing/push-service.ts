// A browser's push service on loopback, after RFC 8030, 8291 and 8292: it checks who sent a message, and decrypts it.
import { createECDH, createPublicKey, type ECDH, randomBytes, randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import type { PushPayload, Subscription } from '@salon/contract/push';
import { decrypt } from 'http_ece';
import { jwtVerify } from 'jose';
import type { WebPushSettings } from '../adapters/push/web-push.ts';
import { type ServiceDouble, startServiceDouble } from './service-double.ts';

export interface TestBrowser {
  subscription: Subscription;
  received: (PushPayload & { headers: IncomingHttpHeaders })[];
  /** The statuses that its next messages get, in place of delivery. */
  script: number[];
}

export interface PushService extends ServiceDouble {
  settings: WebPushSettings;
  /** Takes messages only from the holder of this key. */
  subscribe(serverKey: string): TestBrowser;
}

async function isSignedBy(serverKey: string, authorization: string, audience: string): Promise<boolean> {
  const [, token = '', claimedKey] = /^vapid t=(\S+), k=(\S+)$/.exec(authorization) ?? [];
  const point = Buffer.from(serverKey, 'base64url');
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) => half.toString('base64url'));
  const key = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  const verified = await jwtVerify(token, key, { audience, requiredClaims: ['sub', 'exp'] }).catch(
    () => null,
  );
  return claimedKey === serverKey && verified !== null;
}

export async function startPushService(): Promise<PushService> {
  const browsers = new Map<string, { browser: TestBrowser; privateKey: ECDH; serverKey: string }>();
  const double = await startServiceDouble(async ({ url, headers, bytes }) => {
    const known = browsers.get(url.href);
    if (!known) return [404];
    const { browser, privateKey, serverKey } = known;
    if (!(await isSignedBy(serverKey, headers.authorization ?? '', url.origin))) return [403];
    if (headers['content-encoding'] !== 'aes128gcm' || !headers.ttl) return [400];
    const scripted = browser.script.shift();
    if (scripted) return [scripted];
    const authSecret = browser.subscription.keys.auth;
    const payload = JSON.parse(decrypt(bytes, { version: 'aes128gcm', privateKey, authSecret }).toString());
    browser.received.push({ ...payload, headers });
    return [201];
  });
  return Object.assign(double, {
    settings: { contact: 'mailto:salon@example.com', services: new RegExp(`^${double.url}$`) },
    subscribe(serverKey: string): TestBrowser {
      const privateKey = createECDH('prime256v1');
      const keys = {
        p256dh: privateKey.generateKeys('base64url'),
        auth: randomBytes(16).toString('base64url'),
      };
      const browser = {
        subscription: { endpoint: `${double.url}/${randomUUID()}`, keys },
        received: [],
        script: [],
      };
      browsers.set(browser.subscription.endpoint, { browser, privateKey, serverKey });
      return browser;
    },
  });
}
