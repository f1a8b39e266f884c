import { getIcon, type IconName } from '@salon/contract/chain';
import { pathOf } from '@salon/contract/client';
import { paletteFor } from '@salon/frontend/palette';
import { sha256 } from '../../base/sha256.ts';
import type { PageHandler } from '../../http/route.ts';
import { currentChain } from '../chain/read-chain.ts';

/** What a browser installs the web app as. */
export const sendManifest: PageHandler = async (deps, c) => {
  const { name, accent, logoUrl } = await currentChain(deps);
  const { ground } = paletteFor(accent).light;
  // An installed app looks for a new icon only when its address changes.
  const v = sha256(`${logoUrl} ${accent}`).slice(0, 12);
  const icon = (file: IconName, side: number, purpose = 'any'): object => ({
    src: pathOf(getIcon, { params: { name: file }, query: { v } }),
    sizes: `${side}x${side}`,
    type: 'image/png',
    purpose,
  });
  const manifest = {
    id: '/',
    name,
    short_name: name,
    start_url: '/',
    scope: '/',
    display: 'standalone',
    background_color: ground,
    theme_color: ground,
    icons: [icon('icon-192.png', 192), icon('icon-512.png', 512), icon('maskable-512.png', 512, 'maskable')],
  };
  return c.json(manifest, 200, {
    'content-type': 'application/manifest+json',
    'cache-control': 'public, max-age=0, s-maxage=60',
  });
};
