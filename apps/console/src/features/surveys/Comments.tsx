import { NativeSelect, Text } from '@mantine/core';
import { exportComments, listComments, type ScoredPeriod } from '@salon/contract/survey-reports';
import { type ReactNode, useState } from 'react';
import { api } from '../../data/api.ts';
import { useRead } from '../../data/queries.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { surveysStrings } from '../../strings/surveys.ts';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { Slip } from '../../ui/Page.tsx';
import { PagedTable } from '../../ui/PagedTable.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';

export function Comments({ code, newestFirst }: { code: string; newestFirst: ScoredPeriod[] }): ReactNode {
  const t = useStrings(surveysStrings);
  const format = useFormat();
  const [lastDay, setLastDay] = useState(newestFirst[0]?.lastDay ?? '');
  const params = { code, lastDay };
  const query = useRead(listComments, { params });
  return (
    <Slip
      title={t.comments}
      description={t.commentsHint}
      actions={
        <>
          <NativeSelect
            aria-label={t.period}
            data={newestFirst.map((period) => ({
              value: period.lastDay,
              label: format.days(period.firstDay, period.lastDay),
            }))}
            value={lastDay}
            onChange={(event) => setLastDay(event.currentTarget.value)}
          />
          <DownloadButton
            fileName={`${code}-comments-${lastDay}.csv`}
            fetchFile={() => api(exportComments, { params })}
          />
        </>
      }
    >
      <Loaded query={query}>
        {({ comments }) => (
          <PagedTable
            key={lastDay}
            label={t.comments}
            columns={[
              {
                header: t.commentCount(comments.length),
                cell: ([, comment]) => (
                  <Text style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>{comment}</Text>
                ),
              },
            ]}
            rows={[...comments.entries()]}
            rowKey={([index]) => index}
            empty={<Empty title={t.noComments} hint={t.noCommentsHint} />}
          />
        )}
      </Loaded>
    </Slip>
  );
}
