import { Alert, Button, Group } from '@mantine/core';
import { confirmClock } from '@salon/contract/health';
import { getToday, type Today } from '@salon/contract/today';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useService, useWrite } from '../../data/queries.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { healthStrings } from '../../strings/today.ts';

export function HealthCallouts({ health }: { health: NonNullable<Today['installation']> }): ReactNode {
  const t = useStrings(healthStrings);
  const format = useFormat();
  const confirm = useWrite(confirmClock, { refresh: [getToday] });
  const isReal = useService()?.demo === false;
  const { readOnly, failingJobs, overdueJobs, failingServices, clockLeap } = health;
  const faults = [
    readOnly && t.readOnly,
    failingJobs.length > 0 && t.failingJobs(failingJobs),
    overdueJobs.length > 0 && t.overdueJobs(overdueJobs),
    ...failingServices.map((service) => t[service]),
  ].filter((fault) => fault !== false);
  return (
    <>
      {faults.map((fault) => (
        <Alert key={fault} color="danger" icon={<CircleAlert />}>
          {fault}
        </Alert>
      ))}
      {clockLeap && isReal && (
        <Alert color="warn" icon={<CircleAlert />}>
          <Group justify="space-between">
            {t.clockLeap(format.fullDateTime(clockLeap.from), format.fullDateTime(clockLeap.to))}
            <Button variant="default" loading={confirm.isPending} onClick={() => confirm.mutate({})}>
              {t.confirmClock}
            </Button>
          </Group>
        </Alert>
      )}
    </>
  );
}
