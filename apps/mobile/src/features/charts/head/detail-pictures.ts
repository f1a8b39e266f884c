import type { CutRequest, Detail } from '@salon/domain/charts/cut-request';
import { type HeadRequest, type Shape, sideburnEndY } from './drawing';
import { frontView } from './front-view';
import { sideView } from './side-view';

export interface Picture {
  shapes: Shape[];
  viewBox: string;
}

const PLAIN = '-10 -10 120 120';

function cut(details: CutRequest['details'], sides = 55): HeadRequest {
  return { fringe: 35, sides, top: 45, back: 45, amounts: {}, details };
}

function aroundEar(request: HeadRequest): Picture {
  return { shapes: sideView(request).shapes, viewBox: '36 66 116 116' };
}

function sideburn(sideburns: CutRequest['details']['sideburns']): Picture {
  const request = cut({ sideburns }, 70);
  const { shapes, viewBox } = aroundEar(request);
  const endY = sideburnEndY(request);
  const d = `M82 92H104L102 ${endY - 3}L94 ${endY}C95 108 86 102 82 96Z`;
  return { viewBox, shapes: [...shapes, { d, fill: 'ink', stroke: 'ink' }] };
}

function parting(side: CutRequest['details']['parting']): Picture {
  return { shapes: frontView(cut({ parting: side }, 45)).shapes, viewBox: '26 14 148 148' };
}

function nape(...hair: Shape[]): Picture {
  const neck: Shape[] = [
    { d: 'M22 34C10 28 12 52 25 54M78 34C90 28 88 52 75 54', fill: 'paper', stroke: 'ink' },
    { d: 'M0 112C0 86 30 92 31 76V50H69V76C70 92 100 86 100 112', fill: 'paper', stroke: 'ink' },
  ];
  return { shapes: [...neck, ...hair], viewBox: PLAIN };
}

const CROWN = 'M21 38C17-6 83-6 79 38';

function strands(count: number): Picture {
  const xs = Array.from({ length: count }, (_, index) => 20 + (60 * index) / (count - 1));
  return {
    shapes: [{ d: xs.map((x) => `M${x} 14c-12 24 12 48 0 72`).join(''), stroke: 'ink' }],
    viewBox: PLAIN,
  };
}

/** The drawing on each detail's chip. */
export const DETAIL_PICTURES: Record<Detail, Picture> = {
  earsOut: aroundEar(cut({ ears: 'earsOut' })),
  earsHalf: aroundEar(cut({ ears: 'earsHalf' })),
  earsCovered: aroundEar(cut({ ears: 'earsCovered' })),
  napeNatural: nape({
    d: `${CROWN}Q77 56 68 72L63 67L58 77L53 70L48 79L43 69L38 75L35 67L32 71Q23 56 21 38Z`,
    fill: 'ink',
    stroke: 'ink',
  }),
  napeSquare: nape({ d: `${CROWN}Q77 52 69 60V73H31V60Q23 52 21 38Z`, fill: 'ink', stroke: 'ink' }),
  napeTapered: nape(
    { d: 'M21 38Q23 54 31 62Q33 72 50 74Q67 72 69 62Q77 54 79 38Z', fill: 'stubble', stroke: 'ink' },
    { d: `${CROWN}Q50 56 21 38Z`, fill: 'ink', stroke: 'ink' },
  ),
  burnsShort: sideburn('burnsShort'),
  burnsNatural: sideburn('burnsNatural'),
  burnsLong: sideburn('burnsLong'),
  thinNone: strands(11),
  thinLittle: strands(6),
  thinLots: strands(3),
  partLeft: parting('partLeft'),
  partCentre: parting('partCentre'),
  partRight: parting('partRight'),
  clippersOk: {
    shapes: [
      {
        d: 'M33 22V10M41.5 22V10M50 22V10M58.5 22V10M67 22V10M30 22H70V33H30Z',
        fill: 'paper',
        stroke: 'ink',
      },
      { d: 'M32 33H68C68 52 62 60 62 80Q62 92 50 92T38 80C38 60 32 52 32 33Z', fill: 'ink', stroke: 'ink' },
      { d: 'M50 48V60', stroke: 'paper' },
    ],
    viewBox: PLAIN,
  },
  scissorsOnly: {
    shapes: [
      {
        d: 'M28 8Q48 30 60 68L46 50Q34 32 28 8ZM72 8Q52 30 40 68L54 50Q66 32 72 8Z',
        fill: 'ink',
        stroke: 'ink',
      },
      {
        d: 'M22 78a11 11 0 1 0 22 0a11 11 0 1 0-22 0M56 78a11 11 0 1 0 22 0a11 11 0 1 0-22 0',
        stroke: 'ink',
      },
    ],
    viewBox: PLAIN,
  },
};
