import { Checkbox } from '@mantine/core';
import { getWeeklyMail, setWeeklyMail } from '@salon/contract/reports';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../data/queries.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';
import { reportsStrings } from '../../strings/reports.ts';

export function WeeklyMail(): ReactNode {
  const t = useStrings(reportsStrings);
  const language = useLanguage();
  const { data } = useRead(getWeeklyMail);
  const choose = useWrite(setWeeklyMail, { refresh: [getWeeklyMail] });
  return (
    <Checkbox
      label={t.weeklyMail}
      py="sm"
      disabled={!data}
      checked={Boolean((choose.isPending ? choose.variables.body : data)?.language)}
      onChange={(event) =>
        choose.mutate({ body: { language: event.currentTarget.checked ? language : null } })
      }
    />
  );
}
