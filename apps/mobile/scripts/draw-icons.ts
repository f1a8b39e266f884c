// Draws the app's icons from the head diagram: npx tsx apps/mobile/scripts/draw-icons.ts
import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { PALETTE } from '@salon/frontend/palette';
import sharp from 'sharp';
import type { Paint } from '../src/features/charts/head/drawing';
import { frontView } from '../src/features/charts/head/front-view';

const { ink, paper, accent } = PALETTE.light;
const PAINTS: Record<Paint, string> = { ink, paper, stubble: ink, cape: paper, blush: PALETTE.dark.accent };

const head = frontView({ fringe: 35, sides: 52, top: 25, back: 80, amounts: {}, details: {} })
  .shapes.map(
    ({ d, fill, stroke }) =>
      `<path d="${d}" fill="${fill ? PAINTS[fill] : 'none'}" stroke="${stroke ? PAINTS[stroke] : 'none'}"/>`,
  )
  .join('');

/** `span` is how much of the drawing's plane is in view: more for an icon that a launcher crops. */
async function draw(file: string, sizePx: number, span: number): Promise<void> {
  const [x, y] = [100 - span / 2, 110 - span / 2];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${x} ${y} ${span} ${span}">
    <rect x="${x}" y="${y}" width="${span}" height="${span}" fill="${accent}"/>
    <g stroke-width="3.4" stroke-linecap="round" stroke-linejoin="round">
      <path d="M16 300L30 221H170L184 300" fill="${paper}"/>
      <path d="M16 300L30 222M170 222L184 300" stroke="${ink}"/>${head}
    </g></svg>`;
  const path = join(dirname(process.argv[1] as string), '..', file);
  mkdirSync(dirname(path), { recursive: true });
  await sharp(Buffer.from(svg)).removeAlpha().png({ palette: true }).toFile(path);
}

void Promise.all([
  draw('assets/icon.png', 1024, 210),
  draw('assets/adaptive-icon.png', 1024, 310),
  draw('assets/favicon.png', 48, 190),
  draw('public/icon-192.png', 192, 210),
  draw('public/icon-512.png', 512, 210),
  draw('public/icon-maskable-512.png', 512, 250),
]);
