import { Refusal } from '@salon/contract/errors';
import type { PageHandler } from '../../http/route.ts';

const noApp = (): Refusal => new Refusal('not_found', 'This chain has no such phone app');

/** Lets an iPhone open tickets and cards in the chain's app. Android has these paths in the app itself. */
export const sendAppleAssociation: PageHandler = ({ config }, c) => {
  const { appId, appleTeamId } = config.phoneApps ?? {};
  if (!appleTeamId) throw noApp();
  const components = [{ '/': '/t/*' }, { '/': '/card' }];
  return c.json({ applinks: { details: [{ appIDs: [`${appleTeamId}.${appId}`], components }] } });
};

export const sendAssetLinks: PageHandler = ({ config }, c) => {
  const { appId, androidCertificates } = config.phoneApps ?? {};
  if (!androidCertificates) throw noApp();
  const target = {
    namespace: 'android_app',
    package_name: appId,
    sha256_cert_fingerprints: androidCertificates,
  };
  return c.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
};
