import {
  between,
  fullness,
  type HeadDrawing,
  type HeadRequest,
  path,
  type Shape,
  sideburnEndY,
  sideHairEndY,
} from './drawing';

const BODY: Shape[] = [
  { d: 'M84 160V190H116V160Z', fill: 'paper', stroke: 'ink' },
  { d: 'M30 222C34 202 56 194 81 188H119C144 194 166 202 170 222', fill: 'cape', stroke: 'ink' },
  { d: 'M81 182Q100 191 119 182V191Q100 201 81 191Z', fill: 'paper', stroke: 'ink' },
  { d: 'M56 113C45 104 41 118 46 128C48 134 53 137 58 135Z', fill: 'paper', stroke: 'ink' },
  { d: 'M144 113C155 104 159 118 154 128C152 134 147 137 142 135Z', fill: 'paper', stroke: 'ink' },
  {
    d: 'M54 96C54 62 74 46 100 46S146 62 146 96V118C146 152 124 174 100 174S54 152 54 118Z',
    fill: 'paper',
    stroke: 'ink',
  },
  { d: 'M67 139a8 5.5 0 1 0 16 0a8 5.5 0 1 0-16 0M117 139a8 5.5 0 1 0 16 0a8 5.5 0 1 0-16 0', fill: 'blush' },
  {
    d: 'M73 121Q81 129 89 121M111 121Q119 129 127 121M96 139Q100 142 104 139M88 151Q100 162 112 151',
    stroke: 'ink',
  },
  { d: 'M72 109Q80 105 88 108M112 108Q120 105 128 109', stroke: 'ink' },
];

/** The hairline from the temple on the picture's right to the one on its left. */
function fringeEdge(request: HeadRequest, templeY: number): string {
  const length = fullness(request, 'fringe');
  const y = between(73, 106, length);
  const { parting } = request.details;
  if (parting) {
    // The drawing faces us, so the customer's left is on its right.
    const x = { partLeft: 120, partCentre: 100, partRight: 80 }[parting];
    const sweepY = Math.min(y + 2, Math.max(templeY, 78));
    return path`L137 ${sweepY} Q${(137 + x) / 2 - 6} ${y - 6} ${x} 63 Q${(63 + x) / 2 + 10} ${y - 2} 63 ${sweepY}`;
  }
  const notch = between(6, 22, length);
  const cornerY = Math.min(templeY, y + 4);
  return path`L137 ${cornerY} Q131 ${y - notch * 0.4} 128 ${y - notch}
    Q122 ${y - notch * 0.2} 107 ${y} Q111 ${y - notch * 0.35} 111 ${y - notch * 0.7}
    Q101 ${y - 1} 83 ${y + 1} Q89 ${y - notch * 0.3} 90 ${y - notch * 0.62}
    Q80 ${y - 2} 63 ${cornerY}`;
}

export function frontView(request: HeadRequest): HeadDrawing {
  const sides = fullness(request, 'sides');
  const top = fullness(request, 'top');
  const back = fullness(request, 'back');
  const out = between(47.5, 63, sides);
  const [left, right] = [100 - out, 100 + out];
  const endY = sideHairEndY(request);
  const crownY = between(43, 27, top);
  const widestY = Math.min(endY - 2, 96);
  const templeY = Math.min(endY - 4, 104);
  const burnY = sideburnEndY(request);
  const napeY = between(140, 190, (back - 0.45) / 0.5);
  const napeOut = between(30, 50, (back - 0.3) / 0.6);
  const tuft = between(0, 11, top);
  const shoulder = between(26, 38, (top + sides) / 2);
  const tipIn = between(0, 8, (endY - 96) / 50);

  const behind = path`M${100 - napeOut} 110 C${96 - napeOut} ${napeY - 20} ${100 - napeOut} ${napeY - 6} ${106 - napeOut} ${napeY}
    H${94 + napeOut} C${100 + napeOut} ${napeY - 6} ${104 + napeOut} ${napeY - 20} ${100 + napeOut} 110Z`;
  const stubble = path`M54 ${burnY - 3}V96C54 62 74 46 100 46S146 62 146 96V${burnY - 3}L140 ${burnY}
    C141 104 138 92 135 78Q132 60 100 60T65 78C62 92 59 104 60 ${burnY}Z`;
  const hair = path`M${left + tipIn} ${endY} Q${left} ${(endY + widestY) / 2 + 4} ${left} ${widestY}
    C${left} ${crownY + 26} ${100 - shoulder} ${crownY} 100 ${crownY}
    Q${104 + tuft * 0.6} ${crownY - tuft * 0.3} ${106 + tuft} ${crownY - tuft} Q${110 + tuft} ${crownY - tuft * 0.2} 114 ${crownY + 2}
    C${108 + shoulder} ${crownY + 5} ${right} ${crownY + 28} ${right} ${widestY}
    Q${right} ${(endY + widestY) / 2 + 4} ${right - tipIn} ${endY}
    Q142 ${endY - 3} 138 ${templeY} ${fringeEdge(request, templeY)} L62 ${templeY} Q58 ${endY - 3} ${left + tipIn} ${endY}Z`;
  const shineY = between(53, 42, top);
  const shine = path`M${between(72, 62, sides)} ${shineY + 15}Q${between(76, 69, sides)} ${shineY + 4} 86 ${shineY}M93 ${shineY - 2}l4 -.5`;

  return {
    shapes: [
      { d: behind, fill: 'ink', stroke: 'ink', zones: ['back'] },
      ...BODY,
      { d: stubble, fill: 'stubble', stroke: 'ink' },
      { d: hair, fill: 'ink', stroke: 'ink', zones: ['fringe', 'sides', 'top'] },
      { d: shine, stroke: 'paper' },
    ],
    areas: {
      fringe: { d: 'M66 66Q100 54 134 66L138 116H62Z', locks: [[100, 78]] },
      top: { d: 'M20 0H180V50L134 66Q100 54 66 66L20 50Z', locks: [[100, 40]] },
      sides: {
        d: 'M20 50L66 66L62 116V160H20ZM180 50L134 66L138 116V160H180Z',
        locks: [
          [47, 98],
          [153, 98],
        ],
      },
      back: { d: 'M30 100H170V200H30Z', locks: [] },
    },
  };
}
