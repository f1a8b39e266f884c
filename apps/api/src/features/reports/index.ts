import {
  exportReport,
  exportReportDays,
  getPromiseAccuracy,
  getReport,
  getWeeklyMail,
  listReportDays,
  setWeeklyMail,
} from '@salon/contract/reports';
import { csvDownload } from '../../http/csv.ts';
import type { Feature } from '../../http/feature.ts';
import { route } from '../../http/route.ts';
import { forgetOldPlaces } from './forget-places.ts';
import { promiseAccuracy } from './promises.ts';
import { readDays } from './read-days.ts';
import { readReport } from './read-report.ts';
import { rollUp } from './roll-up.ts';
import { daysSheet, reportSheet } from './sheets.ts';
import { chooseWeeklyMail, sendWeeklyMails, weeklyMailOf } from './weekly-mail.ts';

export const reportsFeature: Feature = {
  routes: [
    route(getReport, ({ deps, actor, query }) => readReport(deps, actor, query)),
    route(exportReport, async ({ deps, actor, query }) =>
      csvDownload(`report-by-${query.by}.csv`, reportSheet(await readReport(deps, actor, query))),
    ),
    route(listReportDays, async ({ deps, actor, query }) => ({ rows: await readDays(deps, actor, query) })),
    route(exportReportDays, async ({ deps, actor, query }) =>
      csvDownload('report-days.csv', daysSheet(await readDays(deps, actor, query))),
    ),
    route(getPromiseAccuracy, ({ deps, actor }) => promiseAccuracy(deps, actor)),
    route(getWeeklyMail, ({ deps, actor }) => weeklyMailOf(deps.db, actor)),
    route(setWeeklyMail, ({ deps, actor, body }) => chooseWeeklyMail(deps, actor, body.language)),
  ],
  jobs: [
    // Every read rolls up what it shows. This only keeps that short.
    { name: 'reports', cron: '* * * * *', harmless: true, run: (deps) => rollUp(deps) },
    { name: 'weekly-mail', cron: '15 * * * *', run: sendWeeklyMails },
    { name: 'forget-line-tickets', cron: '40 4 * * *', run: forgetOldPlaces },
  ],
};
