import { Group, NativeSelect } from '@mantine/core';
import { exportStaffingPlan, getStaffingPlan } from '@salon/contract/staffing';
import { USUAL_TARGET } from '@salon/domain/reports/staffing-plan';
import { type ReactNode, useState } from 'react';
import { api } from '../../data/api.ts';
import { useRead } from '../../data/queries.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { staffingStrings } from '../../strings/staffing.ts';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { OneStore } from '../../ui/OneStore.tsx';
import { Page } from '../../ui/Page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { Plan } from './Plan.tsx';

const PERCENTS = [50, 80, 90, 95];
const MINUTES = [5, 10, 15, 20, 30, 45];

function StorePlan({ code, picker }: { code: string; picker: ReactNode }): ReactNode {
  const t = useStrings(staffingStrings);
  const [target, setTarget] = useState(USUAL_TARGET);
  const input = { params: { code }, query: target };
  const query = useRead(getStaffingPlan, input, { refetchOnWindowFocus: false });
  return (
    <>
      <Group align="end">
        {picker}
        <NativeSelect
          label={t.share}
          value={target.percent}
          data={PERCENTS.map((percent) => ({ value: String(percent), label: t.shares(percent) }))}
          onChange={(event) => setTarget({ ...target, percent: Number(event.currentTarget.value) })}
        />
        <NativeSelect
          label={t.waitUnder}
          value={target.minutes}
          data={MINUTES.map((minutes) => ({ value: String(minutes), label: t.under(minutes) }))}
          onChange={(event) => setTarget({ ...target, minutes: Number(event.currentTarget.value) })}
        />
        <DownloadButton
          fileName={`${code}-staffing-plan.csv`}
          fetchFile={() => api(exportStaffingPlan, input)}
        />
      </Group>
      <Loaded query={query}>{(plan) => <Plan plan={plan} target={target} />}</Loaded>
    </>
  );
}

export default function StaffingPage(): ReactNode {
  return (
    <Page title={useStrings(menuStrings).staffing} description={useStrings(staffingStrings).intro}>
      <OneStore>{(code, picker) => <StorePlan code={code} picker={picker} />}</OneStore>
    </Page>
  );
}
