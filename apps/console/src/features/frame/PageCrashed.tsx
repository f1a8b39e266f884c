import { Button } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { type ReactNode, useEffect } from 'react';
import { hasNewRelease } from '../../data/releases.ts';
import { frameStrings } from '../../strings/frame.ts';
import { useStrings } from '../../strings/language.ts';
import { Empty } from '../../ui/states.tsx';

/** Mostly seen when a page's script cannot be fetched. A browser remembers that failure until it reloads. */
export function PageCrashed(): ReactNode {
  const t = useStrings(frameStrings);
  useWindowEvent('online', () => location.reload());
  useEffect(() => {
    void hasNewRelease().then((upgraded) => upgraded && location.reload());
  }, []);
  return (
    <Empty
      title={t.crashed}
      hint={t.crashedHint}
      action={<Button onClick={() => location.reload()}>{t.reload}</Button>}
    />
  );
}
