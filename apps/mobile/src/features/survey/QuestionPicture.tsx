import type { Question } from '@salon/domain/visits/survey';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useColors } from '../../ui/theme';

const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
const sparkle = (x: number, y: number, r: number): string =>
  `M${x} ${y - r}q0 ${r} ${r} ${r}q${-r} 0 ${-r} ${r}q0 ${-r} ${-r} ${-r}q${r} 0 ${r} ${-r}z`;

type Layer = readonly [fill: 'paper' | 'ink' | 'accent' | 'accentWash' | null, path: string];

/** Back to front, in a box of 160 by 120. */
const PICTURES: Record<Question, readonly Layer[]> = {
  // A hand mirror that shows the new cut.
  cut: [
    ['accent', 'M74 86h12l2 26q-8 6-16 0z'],
    ['paper', disc(80, 48, 42)],
    ['accentWash', disc(80, 48, 35)],
    ['paper', `${disc(62, 53, 4)}${disc(98, 53, 4)}`],
    ['paper', 'M62 42h36v12a18 20 0 0 1-36 0z'],
    ['ink', 'M62 48c-4-18 6-25 19-25s21 8 17 25c-3-4-4-7-5-10c-8 4-18 5-27 3z'],
    [null, 'M72 52v2M88 52v2M74 62q6 6 12 0'],
    ['accent', `${sparkle(135, 26, 11)}${sparkle(24, 68, 8)}`],
  ],
  // A stopwatch at ten minutes.
  speed: [
    ['ink', 'M82 8h20v8h-20zM89 16h6v10h-6zM121 33l6-6l6 6l-6 6z'],
    ['paper', disc(92, 69, 44)],
    ['accent', 'M92 69V36a33 33 0 0 1 28.6 16.5z'],
    [null, 'M125 69h-6M92 102v-6M59 69h6M69 46l4 4M69 92l4-4M115 92l-4-4M14 52h24M22 69h16M10 86h28'],
    ['ink', disc(92, 69, 3)],
  ],
  // A stylist in an apron.
  manner: [
    ['paper', 'M28 114c0-26 14-36 38-36s38 10 38 36z'],
    ['accentWash', 'M50 80v16h32V80l5 2v32H45V82z'],
    ['paper', 'M59 66h14v13q-7 8-14 0z'],
    ['ink', disc(66, 14, 8)],
    ['paper', 'M44 38h44v10a22 24 0 0 1-44 0z'],
    ['ink', 'M44 48c-4-20 7-29 22-29s26 9 22 29c-8-3-14-8-17-14c-6 7-16 12-27 14z'],
    [null, 'M54 53q3-4 6 0M72 53q3-4 6 0M60 61q6 6 12 0'],
    ['paper', 'M106 14h44v36h-28l-14 10l2-10h-4z'],
    ['accent', 'M128 42c-18-11-8-24 0-16c8-8 18 5 0 16z'],
  ],
  // A broom on a swept floor.
  cleanliness: [
    [null, 'M16 112h128'],
    ['paper', 'M100 6l7 4l-27 58l-7-4z'],
    ['accentWash', 'M62 68l23 11c1 12-1 23-6 33H32c14-12 24-27 30-44z'],
    ['accent', 'M66 59l23 11l-4 9l-23-11z'],
    [null, 'M47 112q9-9 14-20M63 112q6-8 9-16'],
    ['accent', `${sparkle(120, 76, 15)}${sparkle(40, 40, 10)}${sparkle(140, 44, 7)}`],
  ],
  // The shop, with its awning and its pole.
  return: [
    ['paper', 'M26 40h88v72H26z'],
    ['accentWash', 'M36 64h32v28H36zM78 64h26v48H78z'],
    [
      'paper',
      'M28 18h84l8 24a10 10 0 0 1-20 0a10 10 0 0 1-20 0a10 10 0 0 1-20 0a10 10 0 0 1-20 0a10 10 0 0 1-20 0z',
    ],
    ['accent', 'M45 18h17l-2 24a10 10 0 0 1-20 0zM78 18h17l5 24a10 10 0 0 1-20 0z'],
    ['paper', `${disc(135, 51, 5)}M128 56h14v40h-14z`],
    ['accent', 'M128 68l14-7v7l-14 7zM128 84l14-7v7l-14 7z'],
    [null, 'M12 112h140M135 96v16M84 86v6M43 78l8-8M47 84l12-12'],
  ],
};

export function QuestionPicture({ question, height }: { question: Question; height: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={(height * 4) / 3} height={height} viewBox="0 0 160 120">
        <G stroke={colors.ink} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {PICTURES[question].map(([fill, path]) => (
            <Path key={path} d={path} fill={fill ? colors[fill] : 'none'} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
