import type { BlockList } from 'node:net';
import type { Settings } from './settings.ts';

export interface Config {
  /** For apps to show. No rule may depend on it. */
  kind: 'real' | 'demo';
  /** The chain's zone, for the daily cap, stamp months and draws. */
  timeZone: string;
  /** The origin that customers reach, with no trailing slash. */
  publicUrl: string;
  /** Whether the operator named it. If not, it is the address listened on, which others may not be able to reach. */
  publicUrlSet?: boolean;
  dataDir: string;
  mapStyleUrl: string | null;
  /** Other hosts that the map's style loads tiles, fonts or sprites from. */
  mapOrigins?: readonly string[];
  /** The proxies whose X-Forwarded-For is believed. */
  trustedProxies?: BlockList;
  metricsToken?: string;
  /** The chain's own phone apps, which may open its tickets' and cards' links. */
  phoneApps?: { appId?: string; appleTeamId?: string; androidCertificates?: readonly string[] };
  /** The one customer account that signs in with a fixed code, for an app store's reviewers. */
  reviewSignIn?: { email: string; code: string };
}

export function realConfig(settings: Settings, dataDir: string, listeningUrl = 'http://127.0.0.1'): Config {
  const { REVIEW_EMAIL: email, REVIEW_CODE: code } = settings;
  return {
    kind: 'real',
    timeZone: settings.SALON_TIME_ZONE,
    publicUrl: new URL(settings.PUBLIC_URL ?? listeningUrl).origin,
    publicUrlSet: settings.PUBLIC_URL !== undefined,
    dataDir,
    mapStyleUrl: settings.MAP_STYLE_URL ?? null,
    mapOrigins: settings.MAP_ORIGINS,
    trustedProxies: settings.TRUSTED_PROXIES,
    metricsToken: settings.METRICS_TOKEN,
    phoneApps: {
      appId: settings.APP_ID,
      appleTeamId: settings.APPLE_TEAM_ID,
      androidCertificates: settings.ANDROID_CERT_SHA256,
    },
    reviewSignIn: email && code ? { email, code } : undefined,
  };
}
