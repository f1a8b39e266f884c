import addressparser from 'nodemailer/lib/addressparser';
import type { Config } from '../base/config.ts';
import type { Settings } from '../base/settings.ts';
import type { CoreDeps } from '../db/core.ts';
import { builtInIdentity } from './identity/built-in.ts';
import { fusionAuthIdentity } from './identity/fusionauth.ts';
import type { Identity } from './identity/identity.ts';
import type { Mailer } from './mail/mail.ts';
import { smtpMailer } from './mail/smtp.ts';
import { courierPush } from './push/courier.ts';
import type { Push } from './push/push.ts';
import { type WebPush, webPush } from './push/web-push.ts';

export interface AccountAdapters {
  identity: Identity | null;
  mailer: Mailer | null;
  push: Push | null;
  webPush: WebPush | null;
}

function chooseIdentity(
  { db, clock, log }: CoreDeps,
  settings: Settings,
  mailer: Mailer | null,
): Identity | null {
  const {
    FUSIONAUTH_URL: url,
    FUSIONAUTH_API_KEY: apiKey,
    FUSIONAUTH_APPLICATION_ID: applicationId,
    FUSIONAUTH_ISSUER: issuer,
    FUSIONAUTH_TENANT_ID: tenantId,
  } = settings;
  if (url && apiKey && applicationId && issuer)
    return fusionAuthIdentity({ url, apiKey, applicationId, issuer, tenantId }, clock.now);
  if (mailer) return builtInIdentity(db, mailer, clock.now);
  log.warn('Nobody can sign in: set SMTP_URL for the built-in email codes, or FUSIONAUTH_URL and its keys');
  return null;
}

export function accountAdapters(core: CoreDeps, config: Config, settings: Settings): AccountAdapters {
  const { SMTP_URL, MAIL_FROM, COURIER_API_KEY, COURIER_BASE_URL } = settings;
  const from =
    MAIL_FROM ?? `no-reply@${new URL(config.publicUrl).hostname.replace(/^[\d.]+$|^\[.*/, 'localhost')}`;
  const mailer = SMTP_URL ? smtpMailer({ url: SMTP_URL, from }) : null;
  return {
    mailer,
    identity: chooseIdentity(core, settings, mailer),
    push: COURIER_API_KEY ? courierPush({ apiKey: COURIER_API_KEY, baseUrl: COURIER_BASE_URL }) : null,
    webPush: webPush(core.db, {
      contact: config.publicUrl.startsWith('https:')
        ? config.publicUrl
        : `mailto:${addressparser(from, { flatten: true })[0]?.address}`,
    }),
  };
}
