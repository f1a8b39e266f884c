import { isKept, ZONES } from '@salon/domain/charts/cut-request';
import { Fragment, type ReactNode, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, ClipPath, G, Path, Rect } from 'react-native-svg';
import { chartStrings } from '../../../strings/charts';
import { useStrings } from '../../../strings/language';
import { useColors } from '../../../ui/theme';
import { HEAD_VIEW_BOX, type HeadRequest } from './drawing';
import { frontView } from './front-view';
import { Print } from './Print';
import { sideView } from './side-view';

interface Props {
  request: HeadRequest;
  view: 'front' | 'side';
  /** Gives the box that the drawing is fitted into. */
  style: StyleProp<ViewStyle>;
  decorative?: boolean;
}

function Padlock({ x, y }: { x: number; y: number }): ReactNode {
  const { accent, paper } = useColors();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={13} fill={paper} stroke={accent} strokeWidth={2} />
      <Path d="M-4-1V-4a4 4 0 0 1 8 0V-1" fill="none" stroke={accent} strokeWidth={2.2} />
      <Rect x={-6.5} y={-2} width={13} height={9.5} rx={1.5} fill={accent} />
    </G>
  );
}

/** The head with the requested cut. A zone that must not be touched is tinted and padlocked. */
export function Head({ request, view, style, decorative }: Props): ReactNode {
  const t = useStrings(chartStrings);
  const { accent } = useColors();
  const id = useId().replace(/\W/g, '');
  const { shapes, areas } = view === 'front' ? frontView(request) : sideView(request);
  const kept = ZONES.filter((zone) => isKept(request, zone));
  const label = view === 'front' ? t.headFront : t.headSide;
  return (
    <View
      style={style}
      {...(decorative ? { 'aria-hidden': true } : { role: 'img', accessible: true, 'aria-label': label })}
    >
      <Svg width="100%" height="100%" viewBox={HEAD_VIEW_BOX} style={StyleSheet.absoluteFill}>
        {kept.map((zone) => (
          <ClipPath key={zone} id={id + zone}>
            <Path d={areas[zone].d} />
          </ClipPath>
        ))}
        {shapes.map((shape, layer) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: a shape is known by its layer, and its path changes
          <Fragment key={layer}>
            <Print shapes={[shape]} lineWidth={2.8} />
            {kept
              .filter((zone) => shape.zones?.includes(zone))
              .map((zone) => (
                <Path key={zone} d={shape.d} fill={accent} clipPath={`url(#${id}${zone})`} />
              ))}
          </Fragment>
        ))}
        {kept
          .flatMap((zone) => areas[zone].locks)
          .map(([x, y]) => (
            <Padlock key={`${x},${y}`} x={x} y={y} />
          ))}
      </Svg>
    </View>
  );
}
