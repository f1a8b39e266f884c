import { GROUPINGS, getReport, type ReportQuery } from '@salon/contract/reports';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import * as v from 'valibot';
import { serverNow } from '../../data/clock.ts';
import { useService } from '../../data/queries.ts';
import { useOperator } from '../../data/session.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { reportsStrings } from '../../strings/reports.ts';
import { Page } from '../../ui/Page.tsx';
import { Loading } from '../../ui/states.tsx';
import { PeriodFields } from './PeriodFields.tsx';
import { datesOf } from './periods.ts';
import { ReportView } from './ReportView.tsx';
import { WeeklyMail } from './WeeklyMail.tsx';

/** The choices are in the address, so that a report can be bookmarked and linked to. */
function Reports({ timeZone }: { timeZone: string }): ReactNode {
  const t = useStrings(reportsStrings);
  const [search, setSearch] = useSearchParams();
  // Sweden writes dates as ISO 8601 does.
  const today = new Date(serverNow()).toLocaleDateString('sv-SE', { timeZone });
  const usual = datesOf('last7', today);
  const query: ReportQuery = {
    from: search.get('from') ?? usual.from,
    to: search.get('to') ?? usual.to,
    store: search.get('store') ?? undefined,
    by: GROUPINGS.find((grouping) => grouping === search.get('by')) ?? 'day',
  };
  function change(changes: Partial<ReportQuery>): void {
    const chosen = Object.entries({ ...query, ...changes }).filter(([, value]) => value !== undefined);
    setSearch(chosen, { replace: true, flushSync: true });
  }
  const isValid = v.is(getReport.query, { ...query, store: undefined });
  return (
    <>
      <PeriodFields period={query} today={today} error={isValid ? undefined : t.badDates} onChange={change} />
      {isValid && <ReportView query={query} today={today} onChange={change} />}
    </>
  );
}

export default function ReportsPage(): ReactNode {
  const timeZone = useService()?.timeZone;
  const { role } = useOperator();
  return (
    <Page title={useStrings(menuStrings).reports} actions={role === 'admin' && <WeeklyMail />}>
      {timeZone ? <Reports timeZone={timeZone} /> : <Loading />}
    </Page>
  );
}
