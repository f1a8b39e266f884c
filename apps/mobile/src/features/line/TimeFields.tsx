import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { bookingStrings } from '../../strings/booking';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { Split } from '../../ui/layout';
import { Select } from '../../ui/Select';
import type { BookableTime } from './use-bookable-times';

// A type, since the router wants an index signature.
export type WantedTime = { date?: string; time?: string };

/** The wanted time, full or not. Otherwise the first that has room, on the wanted day if there is one. */
export function chooseTime(
  times: readonly BookableTime[],
  wanted: WantedTime,
  partySize: number,
): BookableTime | undefined {
  const onTheDay = times.filter(({ date }) => date === wanted.date);
  const offered = onTheDay.length > 0 ? onTheDay : times;
  return (
    onTheDay.find(({ time }) => time === wanted.time) ??
    offered.find(({ room }) => room >= partySize) ??
    offered[0]
  );
}

interface Props {
  times: readonly BookableTime[];
  chosen: BookableTime;
  isFull: (time: BookableTime) => boolean;
}

/** The choice lives in the screen's address, so that it outlasts a sign-in and a reload. */
export function TimeFields({ times, chosen, isFull }: Props): ReactNode {
  const t = useStrings(bookingStrings);
  const formats = useFormats();
  const dates = [...new Set(times.map(({ date }) => date))];
  return (
    <Split align="flex-start">
      <Select
        label={t.day}
        value={chosen.date}
        options={dates.map((date) => ({ value: date, label: formats.day(date) }))}
        onChange={(date) => router.setParams({ date })}
      />
      <Select
        label={t.time}
        value={chosen.time}
        options={times
          .filter(({ date }) => date === chosen.date)
          .map((one) => ({ value: one.time, label: isFull(one) ? t.full(one.time) : one.time }))}
        onChange={(time) => router.setParams({ date: chosen.date, time })}
      />
    </Split>
  );
}
