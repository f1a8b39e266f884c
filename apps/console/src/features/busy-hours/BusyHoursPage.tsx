import { Group } from '@mantine/core';
import { getWaitHeatMap } from '@salon/contract/forecast';
import { exportWaitHeatMap } from '@salon/contract/survey-reports';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { api } from '../../data/api.ts';
import { useRead } from '../../data/queries.ts';
import { useMyStores } from '../../data/stores.ts';
import { busyHoursStrings } from '../../strings/busy-hours.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { Page, Slip } from '../../ui/Page.tsx';
import { StorePicker } from '../../ui/StorePicker.tsx';
import { Empty, Loaded, Loading } from '../../ui/states.tsx';
import { HeatMap } from './HeatMap.tsx';

export default function BusyHoursPage(): ReactNode {
  const t = useStrings(busyHoursStrings);
  const title = useStrings(menuStrings).busyHours;
  const { stores, error } = useMyStores();
  const [search, setSearch] = useSearchParams();
  const code = search.get('store') ?? stores?.[0]?.code ?? '';
  const query = useRead(getWaitHeatMap, { params: { code } }, { enabled: code !== '' });
  return (
    <Page title={title} description={t.intro}>
      <Slip>
        <Group justify="space-between" align="end">
          <StorePicker value={code || null} onChange={(store) => setSearch({ store }, { replace: true })} />
          {code && (
            <DownloadButton
              fileName={`${code}-busy-hours.csv`}
              fetchFile={() => api(exportWaitHeatMap, { params: { code } })}
            />
          )}
        </Group>
        {code && <Loaded query={query}>{(heatMap) => <HeatMap {...heatMap} />}</Loaded>}
        {!code && !stores && !error && <Loading />}
        {!code && stores && <Empty title={t.noStores} hint={t.noStoresHint} />}
      </Slip>
    </Page>
  );
}
