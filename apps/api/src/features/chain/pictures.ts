import type { IconName } from '@salon/contract/chain';
import { Refusal } from '@salon/contract/errors';
import { paletteFor } from '@salon/frontend/palette';
import { loadSharp } from '../../adapters/media/pictures.ts';
import { sha256 } from '../../base/sha256.ts';
import type { Deps } from '../../runtime/deps.ts';
import { currentChain, untilChainChanges } from './read-chain.ts';
import { chain } from './schema.ts';

type PictureName = IconName | 'logo';

const SHOWN_LOGO_SIDE = 384;
const CLEAR = '#00000000';

/** `share` is how much of the side the mark takes. A launcher may crop all but a circle of 80%, or 61% of a layer. */
const ICONS: Record<IconName, { side: number; share: number; clear?: true }> = {
  'icon-192.png': { side: 192, share: 0.76 },
  'icon-512.png': { side: 512, share: 0.76 },
  'maskable-512.png': { side: 512, share: 0.56 },
  'icon-1024.png': { side: 1024, share: 0.76 },
  'adaptive-1024.png': { side: 1024, share: 0.43, clear: true },
};

function ticketMark(color: string): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 32 32">
    <path fill="${color}" d="M3 5h26a2 2 0 0 1 2 2v5a4 4 0 0 0 0 8v5a2 2 0 0 1-2 2H3a2 2 0 0 1-2-2v-5a4 4 0 0 0 0-8V7a2 2 0 0 1 2-2z"/>
    <path stroke="#fff" stroke-width="2" stroke-dasharray="3 2" d="M7 16h19"/></svg>`);
}

async function draw(deps: Deps, name: PictureName): Promise<Buffer> {
  const sharp = await loadSharp();
  const [stored] = await deps.db.select({ logo: chain.logo }).from(chain);
  if (name === 'logo') {
    if (!stored?.logo) throw new Refusal('not_found', 'The chain has no logo');
    const within = { fit: 'inside', withoutEnlargement: true } as const;
    return sharp(stored.logo)
      .resize(SHOWN_LOGO_SIDE, SHOWN_LOGO_SIDE, within)
      .png({ palette: true })
      .toBuffer();
  }
  const { side, share, clear } = ICONS[name];
  const { accent, paper } = paletteFor((await currentChain(deps)).accent).light;
  const margin = Math.round((side * (1 - share)) / 2);
  const background = clear ? CLEAR : paper;
  const icon = sharp(stored?.logo ?? ticketMark(accent))
    .resize(side - 2 * margin, side - 2 * margin, { fit: 'contain', background })
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background });
  return (clear ? icon.ensureAlpha() : icon.flatten({ background })).png().toBuffer();
}

const drawn = untilChainChanges(async (deps: Deps, name: PictureName) => {
  const png = await draw(deps, name);
  return { png, etag: `"${sha256(png)}"` };
});

export async function sendPicture(deps: Deps, name: PictureName, knownTags?: string): Promise<Response> {
  const { png, etag } = await drawn(deps, name);
  const headers = { 'content-type': 'image/png', 'cache-control': 'public, max-age=0, s-maxage=60', etag };
  return knownTags?.includes(etag)
    ? new Response(null, { status: 304, headers })
    : new Response(new Uint8Array(png), { headers });
}
