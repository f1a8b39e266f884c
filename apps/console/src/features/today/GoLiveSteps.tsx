import { Anchor, List } from '@mantine/core';
import { GO_LIVE_STEPS, type GoLiveStep } from '@salon/contract/today';
import { Square, SquareCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useStrings } from '../../strings/language.ts';
import { stepStrings, todayStrings } from '../../strings/today.ts';
import { Slip } from '../../ui/Page.tsx';

const PAGES: Record<GoLiveStep, string> = {
  stores: '/stores',
  chain: '/chain',
  prices: '/prices',
  legal: '/legal',
  staff: '/operators',
  counter: '/devices',
  customer: '/devices',
};

export function GoLiveSteps({ done }: { done: GoLiveStep[] }): ReactNode {
  const t = useStrings(todayStrings);
  const names = useStrings(stepStrings);
  const tick = <SquareCheck role="img" aria-label={t.done} color="var(--salon-good)" display="block" />;
  const box = <Square role="img" aria-label={t.toDo} color="var(--salon-edge)" display="block" />;
  return (
    <Slip title={t.goLive} description={t.stepsDone(done.length, GO_LIVE_STEPS.length)}>
      <List type="ordered" center p={0}>
        {GO_LIVE_STEPS.map((step) => (
          <List.Item key={step} icon={done.includes(step) ? tick : box}>
            <Anchor
              component={Link}
              to={PAGES[step]}
              display="block"
              py="sm"
              c={done.includes(step) ? 'dimmed' : 'ink'}
            >
              {names[step]}
            </Anchor>
          </List.Item>
        ))}
      </List>
    </Slip>
  );
}
