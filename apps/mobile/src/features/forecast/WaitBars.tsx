import type { ForecastSlot } from '@salon/domain/forecast/forecast';
import { type ReactNode, useState } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
// The package's index would bundle its seven other charts.
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { forecastStrings } from '../../strings/forecast';
import { useStrings } from '../../strings/language';
import { Text } from '../../ui/Text';
import { COLUMN_WIDTH, MONO, useColors } from '../../ui/theme';

const PLOT_HEIGHT = 120;
/** gifted-charts leaves this much above its tallest bar. */
const HEADROOM = 6;
const VALUE_ROOM = 14;
const AXIS_HEIGHT = 24;
/** The height of a 0, which must not look like a slot with no value. */
const ZERO_HEIGHT = 3;
/** Keeps one person waiting from filling the plot. */
const LEAST_SCALE = 4;
const DIGIT_WIDTH = 8;
const HOUR_LABEL_WIDTH = 48;
/** The margins of the screen and of the slip, for the first frame. */
const MARGINS = 66;

interface Props {
  label: string;
  slots: readonly ForecastSlot[];
  chosen: ForecastSlot;
  onChoose: (time: string) => void;
}

/** The whole day at a glance. A tap on a bar is a shortcut: the Time select box is the control. */
export function WaitBars({ label, slots, chosen, onChoose }: Props): ReactNode {
  const t = useStrings(forecastStrings);
  const colors = useColors();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(window.width, COLUMN_WIDTH) - MARGINS);
  const step = width / slots.length;
  const gap = Math.min(6, step / 4);
  const scale = Math.max(LEAST_SCALE, ...slots.map(({ waiting }) => waiting ?? 0));
  const heightOf = (waiting: number | null): number =>
    waiting === null ? 0 : Math.max(ZERO_HEIGHT, (waiting / scale) * PLOT_HEIGHT);
  const allValuesFit = step > DIGIT_WIDTH * String(scale).length;

  const bars = slots.map((slot) => {
    const color = slot === chosen ? colors.accent : colors.edge;
    return {
      value: heightOf(slot.waiting),
      frontColor: slot.thin || slot.waiting === null ? 'transparent' : color,
      barBorderColor: color,
      barBorderWidth: slot.thin ? 1.5 : 0,
    };
  });

  let nextHourLabelAt = 0;
  return (
    <View
      role="group"
      aria-label={label}
      style={styles.chart}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <View
        style={[
          styles.highlight,
          { left: slots.indexOf(chosen) * step, width: step, backgroundColor: colors.accentWash },
        ]}
      />
      <View aria-hidden style={styles.plot}>
        <BarChart
          data={bars}
          width={width}
          height={PLOT_HEIGHT}
          maxValue={PLOT_HEIGHT}
          barWidth={step - gap}
          spacing={gap}
          initialSpacing={gap / 2}
          endSpacing={0}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          hideYAxisText
          hideRules
          disablePress
          disableScroll
        />
      </View>
      <View style={[styles.slots, { borderColor: colors.ink }]}>
        {slots.map((slot, index) => {
          const { time, waiting, thin } = slot;
          const isChosen = slot === chosen;
          const left = index * step;
          const namesHour =
            time.endsWith(':00') && left >= nextHourLabelAt && left + HOUR_LABEL_WIDTH <= width + gap;
          if (namesHour) nextHourLabelAt = left + HOUR_LABEL_WIDTH;
          return (
            <Pressable
              key={time}
              role="img"
              aria-label={
                waiting === null ? t.emptyBar(time) : thin ? t.thinBar(time, waiting) : t.bar(time, waiting)
              }
              aria-current={isChosen}
              accessibilityState={{ selected: isChosen }}
              {...(Platform.OS === 'web' && { tabIndex: -1 })}
              onPress={() => onChoose(time)}
              style={[styles.slot, { paddingBottom: heightOf(waiting) }]}
            >
              {waiting !== null && (allValuesFit || isChosen) && (
                <Text
                  variant="caption"
                  color={isChosen ? 'accent' : 'inkSoft'}
                  bold={isChosen}
                  center
                  allowFontScaling={false}
                  style={styles.value}
                >
                  {waiting}
                </Text>
              )}
              {namesHour && (
                <Text
                  variant="caption"
                  color="inkSoft"
                  allowFontScaling={false}
                  style={[styles.hour, { borderColor: colors.ink }]}
                >
                  {time}
                </Text>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const BASELINE = VALUE_ROOM + HEADROOM + PLOT_HEIGHT;

const styles = StyleSheet.create({
  chart: { height: BASELINE + AXIS_HEIGHT },
  highlight: { position: 'absolute', top: 0, height: BASELINE },
  plot: {
    position: 'absolute',
    top: VALUE_ROOM,
    left: 0,
    right: 0,
    height: HEADROOM + PLOT_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  slots: { height: BASELINE + 2, flexDirection: 'row', borderBottomWidth: 2 },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  value: { width: 3 * DIGIT_WIDTH + 2, fontFamily: MONO, pointerEvents: 'none' },
  hour: {
    position: 'absolute',
    top: BASELINE,
    left: 0,
    width: HOUR_LABEL_WIDTH,
    paddingTop: 5,
    paddingLeft: 3,
    borderLeftWidth: 1,
    fontFamily: MONO,
    pointerEvents: 'none',
  },
});
