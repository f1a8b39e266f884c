import { Group, NativeSelect } from '@mantine/core';
import type { IsoDate } from '@salon/domain/time/calendar';
import { addDays } from '@salon/domain/time/dates';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { groupBy } from '@salon/toolkit/group-by';
import { type ReactNode, useMemo, useState } from 'react';
import { useFormat } from '../../strings/format.ts';

export interface LocalTime {
  date: IsoDate;
  minuteOfDay: number;
}

export const LAST_MINUTE = 24 * 60 - 1;
const MINUTES = [...Array.from({ length: 48 }, (_, half) => 30 * half), LAST_MINUTE];
const DAYS_AHEAD = 366;

interface MomentSelectsProps {
  labels: [day: string, time: string];
  today: IsoDate;
  value: LocalTime;
  error?: ReactNode;
  onChange: (value: LocalTime) => void;
}

/** The days of the coming year and the half hours. The value that it opened with is offered too, so an edit keeps it. */
export function MomentSelects({ labels, today, value, error, onChange }: MomentSelectsProps): ReactNode {
  const format = useFormat();
  const [first] = useState(value);
  const months = useMemo(() => {
    const coming = Array.from({ length: DAYS_AHEAD + 1 }, (_, day) => addDays(today, day));
    const byMonth = groupBy([...new Set([first.date, ...coming])].sort(), (date) => date.slice(0, 7));
    return [...byMonth].map(([month, dates]) => ({
      group: format.month(month),
      items: dates.map((date) => ({ value: date, label: format.day(date) })),
    }));
  }, [first, today, format]);
  const times = [...new Set([first.minuteOfDay, ...MINUTES])]
    .sort((a, b) => a - b)
    .map((minute) => ({ value: String(minute), label: format.time(minute * MINUTE_MS, 'UTC') }));
  return (
    <Group gap="xs" align="start" wrap="nowrap">
      <NativeSelect
        flex={3}
        label={labels[0]}
        data={months}
        value={value.date}
        error={error}
        onChange={(event) => onChange({ ...value, date: event.currentTarget.value })}
      />
      <NativeSelect
        flex={2}
        label={labels[1]}
        data={times}
        value={value.minuteOfDay}
        onChange={(event) => onChange({ ...value, minuteOfDay: Number(event.currentTarget.value) })}
      />
    </Group>
  );
}
