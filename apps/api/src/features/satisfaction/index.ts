import { getSatisfaction } from '@salon/contract/satisfaction';
import {
  compareStores,
  exportComments,
  exportComparison,
  exportScoreDrops,
  exportSurveyTrend,
  exportWaitHeatMap,
  getSurveyTrend,
  listComments,
  listScoreDrops,
} from '@salon/contract/survey-reports';
import { csvDownload } from '../../http/csv.ts';
import type { Feature } from '../../http/feature.ts';
import { publicRead, route } from '../../http/route.ts';
import { readHeatMap } from '../forecast/read-heat-map.ts';
import { comparedStores, comparisonPage, droppedStores } from './compare-stores.ts';
import { readFaces } from './read-faces.ts';
import { RATINGS_TOPIC, rollUpFaces } from './roll-up-faces.ts';
import { rollUpPeriods } from './roll-up-periods.ts';
import { commentsSheet, comparisonSheet, dropsSheet, heatMapSheet, trendSheet } from './sheets.ts';
import { periodComments, surveyTrend } from './store-reports.ts';

export const satisfactionFeature: Feature = {
  routes: [
    publicRead(getSatisfaction, {
      dependsOn: () => ['stores', RATINGS_TOPIC],
      sharedMaxAgeSeconds: 300,
      read: async ({ deps, query }) => ({ stores: await readFaces(deps.db, query) }),
    }),
    route(compareStores, ({ deps, actor, query }) => comparisonPage(deps.db, actor, query)),
    route(exportComparison, async ({ deps, actor, query }) =>
      csvDownload('stores-compared.csv', comparisonSheet(await comparedStores(deps.db, actor, query))),
    ),
    route(listScoreDrops, async ({ deps, actor }) => ({ stores: await droppedStores(deps.db, actor) })),
    route(exportScoreDrops, async ({ deps, actor }) =>
      csvDownload('score-drops.csv', dropsSheet(await droppedStores(deps.db, actor))),
    ),
    route(getSurveyTrend, ({ deps, params }) => surveyTrend(deps.db, params.code)),
    route(exportSurveyTrend, async ({ deps, params: { code } }) =>
      csvDownload(`${code}-scores.csv`, trendSheet((await surveyTrend(deps.db, code)).periods)),
    ),
    route(listComments, async ({ deps, params: { code, lastDay } }) => ({
      comments: await periodComments(deps.db, code, lastDay),
    })),
    route(exportComments, async ({ deps, params: { code, lastDay } }) =>
      csvDownload(
        `${code}-comments-${lastDay}.csv`,
        commentsSheet(await periodComments(deps.db, code, lastDay)),
      ),
    ),
    route(exportWaitHeatMap, async ({ deps, params: { code } }) =>
      csvDownload(`${code}-busy-hours.csv`, heatMapSheet(await readHeatMap(deps, code))),
    ),
  ],
  jobs: [
    { name: 'faces', cron: '5 * * * *', harmless: true, run: rollUpFaces },
    // Minutes after midnight, so that Sunday's last answer has committed before its week closes.
    { name: 'survey-periods', cron: '10 * * * *', run: rollUpPeriods },
  ],
};
