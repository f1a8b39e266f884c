import type { Feature } from '../../http/feature.ts';
import { sendAppleAssociation, sendAssetLinks } from './app-links.ts';
import { sendManifest } from './manifest.ts';

/** The files that browsers and phones read to install the app, and to open its links in it. */
export const appFilesFeature: Feature = {
  pages: {
    '/manifest.webmanifest': sendManifest,
    '/.well-known/apple-app-site-association': sendAppleAssociation,
    '/.well-known/assetlinks.json': sendAssetLinks,
  },
};
