import type { Config } from './deps.ts';
import type { Settings } from './settings.ts';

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
