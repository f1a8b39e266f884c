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
  {
    d: `M84 190V171C76 174 66 175 60 171C54 167 55 160 53 155C51 150 52 145 51 140C45 139 40 137 41 133
      C43 127 50 121 50 113V96C50 62 76 46 104 46S158 66 158 100C158 124 146 136 138 148C133 157 132 170 133 190Z`,
    fill: 'paper',
    stroke: 'ink',
  },
  { d: 'M52 222C58 206 70 198 82 193L135 182C152 192 164 204 168 222', fill: 'cape', stroke: 'ink' },
  { d: 'M81 186Q108 186 135 175L137 184Q110 195 81 195Z', fill: 'paper', stroke: 'ink' },
  { d: 'M69 139a8 5.5 0 1 0 16 0a8 5.5 0 1 0-16 0', fill: 'blush' },
  {
    d: 'M60 122Q67 128 74 121M58 108Q66 105 75 109M53 153Q61 156 66 150M84 171Q97 166 103 154',
    stroke: 'ink',
  },
];

const EAR: Shape[] = [
  { d: 'M102 117C104 106 120 106 120 120C120 130 113 139 104 135', fill: 'paper', stroke: 'ink' },
  { d: 'M108 118Q114 115 113 123', stroke: 'ink' },
];

/** The back of the skull at a height, so that cropped hair lies on it. */
function skullX(y: number): number {
  return y < 120 ? between(158, 155, (y - 100) / 20) : between(155, 138, (y - 120) / 28);
}

export function sideView(request: HeadRequest): HeadDrawing {
  const fringe = fullness(request, 'fringe');
  const top = fullness(request, 'top');
  const back = fullness(request, 'back');
  const { neckline } = request.details;
  const crownY = between(43, 27, top);
  const fringeY = between(73, 106, fringe);
  const fringeX = between(51, 42, fringe * 2);
  const sideY = sideHairEndY(request);
  const burnY = sideburnEndY(request);
  const napeY = Math.min(between(92, 180, back), neckline === 'napeTapered' ? 126 : 180);
  const backX = between(158, 172, back);
  const napeX = Math.max(skullX(napeY), between(140, 160, back));
  const widestY = Math.min(napeY - 4, 100);
  const tuft = between(0, 11, top);
  const notch = between(4, 17, fringe);
  const templeY = Math.min(sideY + 6, fringeY + 2);
  const hemY = between(sideY, napeY, 0.85);

  const napeEdge =
    neckline === 'napeSquare'
      ? path`L130 ${napeY}`
      : path`Q${napeX - 5} ${napeY - 3} ${napeX - 7} ${napeY - 8} Q${napeX - 9} ${napeY - 2} 130 ${hemY}`;
  const stubble = path`M70 70C80 52 92 46 104 46C132 46 158 66 158 100C158 124 146 136 138 148Q135 154 134 160
    ${neckline === 'napeSquare' ? 'H120V134' : 'Q120 152 117 132'}L104 112L102 ${burnY - 3}L94 ${burnY}C95 108 86 102 82 96Z`;
  const hair = path`M${fringeX + 3} ${fringeY} C${fringeX - 6} ${between(crownY, fringeY, 0.45)} ${between(72, 62, top)} ${crownY} 104 ${crownY}
    Q116 ${crownY} ${122 + tuft} ${crownY + 3 - tuft} Q${125 + tuft * 0.6} ${crownY + 3 - tuft * 0.2} 127 ${crownY + 5}
    C${between(146, 156, top)} ${crownY + 13} ${backX} ${between(crownY, widestY, 0.6)} ${backX} ${widestY}
    C${backX} ${between(widestY, napeY, 0.5)} ${napeX} ${between(widestY, napeY, 0.7)} ${napeX} ${napeY}
    ${napeEdge} Q126 ${between(sideY, hemY, 0.3)} 120 ${sideY} Q110 ${sideY - 4} 104 ${sideY - 2} Q98 ${sideY + 1} 92 ${sideY + 1}
    Q90 ${between(templeY, sideY, 0.3)} 82 ${templeY - notch * 0.7} Q76 ${fringeY - 2} 64 ${fringeY} Q66 ${fringeY - notch * 0.4} 66 ${fringeY - notch * 0.7}
    Q59 ${fringeY - 2} ${fringeX + 3} ${fringeY}Z`;
  const shineY = between(53, 42, top);
  const shine = path`M${between(75, 66, top)} ${shineY + 11}Q${between(81, 75, top)} ${shineY + 2} 92 ${shineY - 1}M99 ${shineY - 2}h4`;

  return {
    shapes: [
      ...BODY,
      { d: stubble, fill: 'stubble', stroke: 'ink' },
      ...EAR,
      { d: hair, fill: 'ink', stroke: 'ink', zones: ['fringe', 'sides', 'top', 'back'] },
      { d: shine, stroke: 'paper' },
    ],
    areas: {
      fringe: { d: 'M20 36L82 68L84 120H20Z', locks: [[62, 78]] },
      top: { d: 'M20 0H190V64L130 76L82 68L20 36Z', locks: [[112, 46]] },
      sides: { d: 'M82 68L130 76L124 160H84Z', locks: [[106, 98]] },
      back: { d: 'M130 76L190 64V200H122Z', locks: [[148, 116]] },
    },
  };
}
