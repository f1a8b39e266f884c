import type { Store } from '@salon/contract/stores';
import { formatPeriod } from '@salon/domain/stores/hours-text';
import { DAY_MINUTES, type DayHours, type Period } from '@salon/domain/stores/opening-hours';
import { weekdayOf } from '@salon/domain/time/dates';
import { formatMinuteOfDay, readClock } from '@salon/domain/time/zone-clock';
import type { ReactNode } from 'react';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { storeDetailStrings } from '../../strings/store-detail';
import { storeStrings } from '../../strings/stores';
import { Inline, Section } from '../../ui/layout';
import { Perforation, Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { MONO, SPACE } from '../../ui/theme';

const SPECIAL_DATES_SHOWN = 6;

function HoursLine({ name, hours, isToday }: { name: string; hours: DayHours; isToday: boolean }): ReactNode {
  const t = useStrings(storeDetailStrings);
  const words = useStrings(storeStrings);
  const [first] = hours ?? [];
  const allDay = first?.opens === 0 && first.closes === DAY_MINUTES;
  const inWords = !hours ? t.hoursNotListed : !first ? words.closedDay : allDay ? t.allDay : null;
  const color = isToday ? 'ink' : 'inkSoft';
  const periodText = (period: Period): string =>
    period.lastAdmission === undefined
      ? formatPeriod(period)
      : `${formatPeriod(period)}\n${words.lastAdmission(formatMinuteOfDay(period.lastAdmission % DAY_MINUTES))}`;
  return (
    <Inline justify="space-between" align="flex-start" wrap>
      <Text variant="small" color={color} bold={isToday}>
        {isToday ? `${name} · ${t.today}` : name}
      </Text>
      <Text
        variant="small"
        color={color}
        bold={isToday}
        style={!inWords && { fontFamily: MONO, textAlign: 'right' }}
      >
        {inWords ?? hours?.map(periodText).join('\n')}
      </Text>
    </Inline>
  );
}

export function OpeningHours({ store, nowMs }: { store: Store; nowMs: number }): ReactNode {
  const t = useStrings(storeDetailStrings);
  const formats = useFormats();
  const { weekly, special } = store.hours;
  const today = readClock(store.clock, nowMs).date;
  const usualToday = today in special ? null : weekdayOf(today);
  const comingDates = Object.keys(special)
    .filter((date) => date >= today)
    .sort()
    .slice(0, SPECIAL_DATES_SHOWN);
  return (
    <Section title={t.hours}>
      <Slip style={{ gap: SPACE.s }}>
        {weekly.every((hours) => hours === null) ? (
          <Text color="inkSoft">{t.hoursNotListed}</Text>
        ) : (
          weekly.map((hours, weekday) => {
            const name = formats.weekday(weekday);
            return <HoursLine key={name} name={name} hours={hours} isToday={weekday === usualToday} />;
          })
        )}
        {comingDates.length > 0 && (
          <>
            <Perforation />
            <Text variant="label" color="warn" level={3}>
              {t.special}
            </Text>
          </>
        )}
        {comingDates.map((date) => (
          <HoursLine
            key={date}
            name={formats.day(date)}
            hours={special[date] ?? null}
            isToday={date === today}
          />
        ))}
      </Slip>
    </Section>
  );
}
