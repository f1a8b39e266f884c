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
/** The height of a 0, which must not look like a slot with no value. */
const ZERO_HEIGHT = 3;
/** Keeps one person waiting from filling the plot. */
const LEAST_SCALE = 4;
/** The size of "00:00" in unscaled text, for the first frame. */
const USUAL_LABEL = { width: 40, height: 18 };
const LABEL_MARGIN = 8;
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
  // Measured, since a browser's larger text shows in no font scale.
  const [hourLabel, setHourLabel] = useState(USUAL_LABEL);
  const digitWidth = hourLabel.width / '00:00'.length;
  const hourWidth = hourLabel.width + LABEL_MARGIN;
  const baseline = hourLabel.height + HEADROOM + PLOT_HEIGHT;
  const step = width / slots.length;
  const gap = Math.min(6, step / 4);
  const scale = Math.max(LEAST_SCALE, ...slots.map(({ waiting }) => waiting ?? 0));
  const heightOf = (waiting: number | null): number =>
    waiting === null ? 0 : Math.max(ZERO_HEIGHT, (waiting / scale) * PLOT_HEIGHT);
  const allValuesFit = step > digitWidth * String(scale).length;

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
      style={{ height: baseline + hourLabel.height + LABEL_MARGIN }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <Text
        aria-hidden
        variant="caption"
        style={styles.sample}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setHourLabel(layout)}
      >
        00:00
      </Text>
      <View
        style={[
          styles.highlight,
          {
            left: slots.indexOf(chosen) * step,
            width: step,
            height: baseline,
            backgroundColor: colors.accentWash,
          },
        ]}
      />
      <View aria-hidden style={[styles.plot, { top: hourLabel.height }]}>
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
      <View style={[styles.slots, { height: baseline + 2, borderColor: colors.ink }]}>
        {slots.map((slot, index) => {
          const { time, waiting, thin } = slot;
          const isChosen = slot === chosen;
          const left = index * step;
          const namesHour =
            time.endsWith(':00') && left >= nextHourLabelAt && left + hourWidth <= width + gap;
          if (namesHour) nextHourLabelAt = left + hourWidth;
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
                  style={[styles.value, { width: 3 * digitWidth + 2 }]}
                >
                  {waiting}
                </Text>
              )}
              {namesHour && (
                <Text
                  variant="caption"
                  color="inkSoft"
                  style={[styles.hour, { top: baseline, width: hourWidth, borderColor: colors.ink }]}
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

const styles = StyleSheet.create({
  sample: { position: 'absolute', opacity: 0, fontFamily: MONO, pointerEvents: 'none' },
  highlight: { position: 'absolute', top: 0 },
  plot: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: HEADROOM + PLOT_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  slots: { flexDirection: 'row', borderBottomWidth: 2 },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  value: { fontFamily: MONO, pointerEvents: 'none' },
  hour: {
    position: 'absolute',
    left: 0,
    paddingTop: 5,
    paddingLeft: 3,
    borderLeftWidth: 1,
    fontFamily: MONO,
    pointerEvents: 'none',
  },
});
