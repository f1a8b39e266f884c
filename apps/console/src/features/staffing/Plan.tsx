import { Alert, SimpleGrid } from '@mantine/core';
import type { StaffingPlan } from '@salon/contract/staffing';
import { MIN_DAYS, MIN_TIMED_CUTS, type PlannedHour, type Target } from '@salon/domain/reports/staffing-plan';
import { formatMinuteOfDay } from '@salon/domain/time/zone-clock';
import { unitStrings } from '@salon/frontend/measures';
import { CircleAlert } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { staffingStrings } from '../../strings/staffing.ts';
import { Figure } from '../../ui/Figure.tsx';
import { Slip } from '../../ui/Page.tsx';
import { type Column, PagedTable } from '../../ui/PagedTable.tsx';
import { Empty } from '../../ui/states.tsx';
import { WeekGrid } from './WeekGrid.tsx';

export function Plan({
  plan: { weekdays, seats, timedCuts },
  target,
}: {
  plan: StaffingPlan;
  target: Target;
}): ReactNode {
  const t = useStrings(staffingStrings);
  const units = useStrings(unitStrings);
  const format = useFormat();
  const [wanted, setWanted] = useState(0);
  const chosen = weekdays[wanted]?.hours.length
    ? wanted
    : weekdays.findIndex(({ hours }) => hours.length > 0);
  const day = weekdays[chosen];
  if (!day)
    return (
      <Slip>
        <Empty title={t.tooLittle} hint={t.tooLittleHint(MIN_DAYS, MIN_TIMED_CUTS, timedCuts)} />
      </Slip>
    );

  const total = (key: 'stylists' | 'worked'): string =>
    format.number(weekdays.flatMap(({ hours }) => hours).reduce((sum, hour) => sum + hour[key], 0));
  const minutes = (wait: number | null): string =>
    wait === null ? '–' : format.number(wait) + units.minutes;
  const overfull = weekdays.flatMap(({ state }, weekday) =>
    state === 'too_few_seats' ? format.weekday(weekday) : [],
  );
  const columns: Column<PlannedHour>[] = [
    { header: t.hour, cell: ({ hour }) => formatMinuteOfDay(60 * (hour % 24)) },
    { header: t.stylists, numeric: true, cell: ({ stylists }) => <b>{stylists}</b> },
    { header: t.worked, numeric: true, cell: ({ worked }) => format.number(worked, 1) },
    { header: t.wait(target.percent), numeric: true, cell: ({ wait }) => minutes(wait) },
    { header: t.oneMore, numeric: true, cell: (hour) => minutes(hour.waitWithOneMore) },
    { header: t.oneFewer, numeric: true, cell: (hour) => minutes(hour.waitWithOneFewer) },
  ];

  return (
    <>
      {overfull.length > 0 && (
        <Alert color="warn" icon={<CircleAlert />}>
          {t.tooFewSeats(overfull.join(' / '))}
        </Alert>
      )}
      <Slip title={t.week} description={t.weekHint}>
        <SimpleGrid cols={3} maw={640}>
          <Figure label={t.hoursPlanned} value={total('stylists')} />
          <Figure label={t.hoursWorked} value={total('worked')} />
          <Figure label={t.seats} value={seats === null ? '–' : format.number(seats)} />
        </SimpleGrid>
        <WeekGrid weekdays={weekdays} chosen={chosen} onChoose={setWanted} />
      </Slip>
      <Slip
        title={format.weekday(chosen)}
        description={t.expected(day.percent ?? 0, target.minutes, day.days)}
      >
        <PagedTable
          key={chosen}
          label={format.weekday(chosen)}
          columns={columns}
          rows={day.hours}
          rowKey={({ hour }) => hour}
          empty={null}
        />
      </Slip>
    </>
  );
}
