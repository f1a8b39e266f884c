import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH, useColors } from '../../../ui/theme';
import { BandBar } from '../BandBar';
import { LEVEL_SURFACE, type LevelProps, toLevel, useLevelControl } from './level-control';

const THUMB_WIDTH = 20;

/** `muted` is for a level that the card will not show. */
export function Slider(props: LevelProps & { muted: boolean }): ReactNode {
  const { level, muted } = props;
  const colors = useColors();
  const width = useRef(0);
  const control = useLevelControl(props, (x) =>
    toLevel(((x - THUMB_WIDTH / 2) / (width.current - THUMB_WIDTH)) * 100),
  );
  const ink = muted ? colors.edge : colors.ink;
  return (
    <View
      {...control}
      onLayout={({ nativeEvent }) => {
        width.current = nativeEvent.layout.width;
      }}
      style={[styles.slider, LEVEL_SURFACE]}
    >
      <View style={styles.track}>
        <BandBar level={level} height={8} color={muted ? 'edge' : 'ink'} />
        <View style={[styles.thumb, { left: `${level}%`, borderColor: ink, backgroundColor: colors.paper }]}>
          <View style={[styles.grip, { backgroundColor: muted ? ink : colors.accent }]} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH, justifyContent: 'center', paddingHorizontal: THUMB_WIDTH / 2 },
  track: { pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    top: -9,
    width: THUMB_WIDTH,
    height: 26,
    marginLeft: -THUMB_WIDTH / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS,
  },
  grip: { width: 4, height: 12, borderRadius: 2 },
});
