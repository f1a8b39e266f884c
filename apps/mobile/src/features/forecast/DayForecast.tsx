import type { Forecast } from '@salon/contract/forecast';
import type { ForecastSlot } from '@salon/domain/forecast/forecast';
import { weekdayOf } from '@salon/domain/time/dates';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { forecastStrings } from '../../strings/forecast';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { storeStrings } from '../../strings/stores';
import { Badge } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Inline, Section } from '../../ui/layout';
import { Perforation, Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import { quietTimes } from './plan';
import { WaitBars } from './WaitBars';

interface Props {
  forecast: Forecast;
  chosen: ForecastSlot | undefined;
  fromTime: string;
  onChoose: (time: string) => void;
}

function QuietTimes({ forecast, chosen, fromTime, onChoose }: Props): ReactNode {
  const t = useStrings(forecastStrings);
  const words = useStrings(storeStrings);
  const colors = useColors();
  const quietest = quietTimes(forecast.slots, fromTime);
  if (quietest.length === 0) return null;
  return (
    <Section title={t.quietest}>
      <Inline align="stretch" wrap>
        {quietest.map((slot) => {
          const selected = slot === chosen;
          return (
            <Touchable
              key={slot.time}
              role="button"
              onPress={() => onChoose(slot.time)}
              style={[
                styles.quiet,
                selected
                  ? { borderColor: colors.accent, backgroundColor: colors.accentWash }
                  : { borderColor: colors.edge, backgroundColor: colors.paper },
              ]}
            >
              <Text variant="figure" color={selected ? 'accent' : 'ink'}>
                {slot.time}
              </Text>
              <Text variant="caption" color="inkSoft">
                {words.waiting(slot.waiting ?? 0)}
              </Text>
            </Touchable>
          );
        })}
      </Inline>
    </Section>
  );
}

export function DayForecast(props: Props): ReactNode {
  const { forecast, chosen, onChoose } = props;
  const t = useStrings(forecastStrings);
  const words = useStrings(storeStrings);
  const formats = useFormats();
  if (forecast.state === 'closed' || !chosen)
    return <EmptyState icon={CalendarOff} title={words.closedDay} message={t.closedAdvice} />;
  if (forecast.state === 'not_enough_data') {
    const otherDates = forecast.dates.some(({ hasData, closed }) => hasData && !closed);
    return (
      <EmptyState
        icon={Hourglass}
        title={t.notEnough}
        message={otherDates ? t.otherDateAdvice : t.notEnoughAdvice}
      />
    );
  }

  const weekday = formats.weekday(weekdayOf(forecast.date));
  return (
    <>
      <Slip>
        <Inline gap="m" wrap accessible aria-live="polite">
          <Text variant="display">{chosen.waiting ?? '–'}</Text>
          <Column gap="none" grow style={styles.summary}>
            <Text variant="strong">{chosen.waiting === null ? t.noValue : t.usually}</Text>
            <Text variant="small" color="inkSoft">
              {`${formats.day(forecast.date)} · ${chosen.time}`}
            </Text>
          </Column>
          {chosen.thin && <Badge color="warn" label={t.thin} />}
        </Inline>
        <Perforation />
        <WaitBars label={t.chart(weekday)} slots={forecast.slots} chosen={chosen} onChoose={onChoose} />
        <Text variant="caption" color="inkSoft">
          {t.basis(weekday)}
          {forecast.slots.some(({ thin }) => thin) && `\n${t.thinNote}`}
        </Text>
      </Slip>
      <QuietTimes {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minWidth: 140 },
  quiet: {
    flexGrow: 1,
    flexBasis: 88,
    alignItems: 'center',
    padding: SPACE.s,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
});
