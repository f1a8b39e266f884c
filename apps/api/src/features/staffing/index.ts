import { exportStaffingPlan, getStaffingPlan, type StaffingPlan } from '@salon/contract/staffing';
import { WEEKDAY_NAMES } from '@salon/domain/time/dates';
import { type CsvCell, csvDownload } from '../../http/csv.ts';
import type { Feature } from '../../http/feature.ts';
import { route } from '../../http/route.ts';
import { readPlan } from './read-plan.ts';

function planSheet({ weekdays }: StaffingPlan): CsvCell[][] {
  return [
    [
      'Day',
      'Hour',
      'Stylists',
      'Chairs that worked',
      'Wait (min)',
      'With one more (min)',
      'With one fewer (min)',
    ],
    ...weekdays.flatMap(({ hours }, weekday) =>
      hours.map(({ hour, stylists, worked, wait, waitWithOneMore, waitWithOneFewer }) => [
        WEEKDAY_NAMES[weekday] ?? '',
        ...[hour, stylists, worked, wait, waitWithOneMore, waitWithOneFewer],
      ]),
    ),
  ];
}

export const staffingFeature: Feature = {
  routes: [
    route(getStaffingPlan, ({ deps, params, query }) => readPlan(deps, params.code, query)),
    route(exportStaffingPlan, async ({ deps, params: { code }, query }) =>
      csvDownload(`${code}-staffing-plan.csv`, planSheet(await readPlan(deps, code, query))),
    ),
  ],
};
