import { Group } from '@mantine/core';
import { getWaitHeatMap } from '@salon/contract/forecast';
import { exportWaitHeatMap } from '@salon/contract/survey-reports';
import type { ReactNode } from 'react';
import { api } from '../../data/api.ts';
import { useRead } from '../../data/queries.ts';
import { busyHoursStrings } from '../../strings/busy-hours.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { OneStore } from '../../ui/OneStore.tsx';
import { Page, Slip } from '../../ui/Page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { HeatMap } from './HeatMap.tsx';

function BusyHours({ code, picker }: { code: string; picker: ReactNode }): ReactNode {
  const query = useRead(getWaitHeatMap, { params: { code } });
  return (
    <Slip>
      <Group justify="space-between" align="end">
        {picker}
        <DownloadButton
          fileName={`${code}-busy-hours.csv`}
          fetchFile={() => api(exportWaitHeatMap, { params: { code } })}
        />
      </Group>
      <Loaded query={query}>{(heatMap) => <HeatMap {...heatMap} />}</Loaded>
    </Slip>
  );
}

export default function BusyHoursPage(): ReactNode {
  return (
    <Page title={useStrings(menuStrings).busyHours} description={useStrings(busyHoursStrings).intro}>
      <OneStore>{(code, picker) => <BusyHours code={code} picker={picker} />}</OneStore>
    </Page>
  );
}
