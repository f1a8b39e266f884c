import { Button } from '@mantine/core';
import { exportSurveyTrend, getSurveyTrend, type ScoredPeriod } from '@salon/contract/survey-reports';
import { ArrowLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useParams } from 'react-router';
import { api } from '../../data/api.ts';
import { useRead } from '../../data/queries.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { surveysStrings } from '../../strings/surveys.ts';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { Page, Slip } from '../../ui/Page.tsx';
import { PagedTable } from '../../ui/PagedTable.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import { Comments } from './Comments.tsx';
import { useScoreColumns } from './score-columns.tsx';
import { TrendCharts } from './TrendCharts.tsx';

function Periods({ code, periods }: { code: string; periods: ScoredPeriod[] }): ReactNode {
  const t = useStrings(surveysStrings);
  const format = useFormat();
  const scoreColumns = useScoreColumns<ScoredPeriod>((period) => period);
  const newestFirst = periods.toReversed();
  if (periods.length === 0)
    return (
      <Slip>
        <Empty title={t.notEnough} hint={t.notEnoughHint} />
      </Slip>
    );
  return (
    <>
      <Slip title={t.trend} description={t.trendHint}>
        <TrendCharts periods={periods} />
      </Slip>
      <Comments code={code} newestFirst={newestFirst} />
      <Slip
        title={t.periods}
        actions={
          <DownloadButton
            fileName={`${code}-scores.csv`}
            fetchFile={() => api(exportSurveyTrend, { params: { code } })}
          />
        }
      >
        <PagedTable
          label={t.periods}
          columns={[
            { header: t.period, cell: ({ firstDay, lastDay }) => format.days(firstDay, lastDay) },
            ...scoreColumns,
          ]}
          rows={newestFirst}
          rowKey={({ lastDay }) => lastDay}
          empty={null}
        />
      </Slip>
    </>
  );
}

export default function StoreSurveysPage(): ReactNode {
  const t = useStrings(surveysStrings);
  const menu = useStrings(menuStrings);
  const { code = '' } = useParams();
  const query = useRead(getSurveyTrend, { params: { code } });
  return (
    <Page
      title={query.data?.name ?? code}
      description={t.privacy}
      actions={
        <>
          <Button variant="default" component={Link} to="/surveys" leftSection={<ArrowLeft size={16} />}>
            {t.allStores}
          </Button>
          <Button variant="default" component={Link} to={`/busy-hours?store=${code}`}>
            {menu.busyHours}
          </Button>
        </>
      }
    >
      <Loaded query={query}>{({ periods }) => <Periods key={code} code={code} periods={periods} />}</Loaded>
    </Page>
  );
}
