import type { StampMonth } from '@salon/contract/stamps';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { feel } from '../../device/haptics';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { stampStrings } from '../../strings/stamps';
import { Column, Inline } from '../../ui/layout';
import { Motion } from '../../ui/Motion';
import { Stub } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { SPACE, useColors } from '../../ui/theme';
import { useStoreNamer } from '../stores/use-stores';
import { Burst } from './Burst';
import { StampMark } from './StampMark';
import { useDraw } from './use-draw';

const COLUMNS = 4;
const LEAST_ROWS = 2;
const SIZE = 68;
const FALL_STARTS_MS = 300;
/** When a new stamp meets the paper. */
export const LANDS_MS = 700;

/** No two are pressed quite straight, and each keeps its own lean. */
function tiltOf(slot: number, day: string): number {
  return ((Number(day.slice(-2)) * 7 + slot * 11) % 29) - 14;
}

function easeIn(time: number): number {
  'worklet';
  return time ** 3;
}

function Landing({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    const timer = setTimeout(() => feel('thud'), LANDS_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <>
      <Burst pieces={12} radius={64} delayMs={LANDS_MS} durationMs={600} />
      <Motion
        from={{ opacity: 0, scale: 4, rotate: '-50deg', translateX: 24 }}
        animate={{ opacity: 1, scale: 1, rotate: '0deg', translateX: 0 }}
        transition={{
          type: 'timing',
          delay: FALL_STARTS_MS,
          duration: LANDS_MS - FALL_STARTS_MS,
          easing: easeIn,
          opacity: { type: 'timing', delay: FALL_STARTS_MS, duration: 120 },
        }}
      >
        {children}
      </Motion>
    </>
  );
}

interface Props {
  month: string;
  visits: StampMonth['visits'];
  /** Whether the last stamp was just earned. */
  lands: boolean;
}

export function StampGrid({ month, visits, lands }: Props): ReactNode {
  const t = useStrings(stampStrings);
  const formats = useFormats();
  const colors = useColors();
  const draw = useDraw();
  const nameStore = useStoreNamer();
  const rows = Math.max(LEAST_ROWS, Math.ceil((visits.length + 1) / COLUMNS));
  const slots = Array.from({ length: rows * COLUMNS }, (_, slot) => slot);

  const grid = slots.map((slot) => {
    const visit = visits[slot];
    if (!visit)
      return (
        <View key={slot} aria-hidden style={styles.cell}>
          <View style={[styles.empty, { borderColor: colors.edge }]}>
            <Text variant="code" color="inkSoft">
              {slot + 1}
            </Text>
          </View>
        </View>
      );
    const mark = <StampMark size={SIZE} tilt={tiltOf(slot, visit.day)} day={visit.day} />;
    const isNew = lands && slot === visits.length - 1;
    return (
      <View
        key={slot}
        role="img"
        accessible
        aria-label={t.stamp(nameStore(visit), formats.day(visit.day))}
        style={[styles.cell, isNew && styles.above]}
      >
        {isNew ? <Landing>{mark}</Landing> : mark}
      </View>
    );
  });

  return (
    // The sheet jolts under the stamp.
    <Motion
      key={String(lands)}
      from={{ translateY: 0 }}
      animate={{ translateY: lands ? [{ value: 6, delay: LANDS_MS }, -2, 0] : 0 }}
      transition={{ type: 'timing', duration: 70 }}
    >
      <Stub tear={<View style={styles.grid}>{grid}</View>}>
        <Inline justify="space-between">
          <Column gap="none" grow>
            <Text variant="heading" level={2}>
              {formats.month(month)}
            </Text>
            {draw && (
              <Text variant="small" color="inkSoft">
                {visits.length > 0 ? t.entered : t.notEntered}
              </Text>
            )}
          </Column>
          <View role="img" accessible aria-label={t.stamps(visits.length)}>
            <Text variant="number">{visits.length}</Text>
          </View>
        </Inline>
      </Stub>
    </Motion>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.s, marginHorizontal: -SPACE.xs },
  cell: { width: `${100 / COLUMNS}%`, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  above: { zIndex: 1 },
  empty: {
    width: SIZE - 8,
    height: SIZE - 8,
    borderRadius: SIZE,
    borderWidth: 1,
    borderStyle: 'dashed',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
