import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { frameStrings } from '../../strings/frame.ts';
import { useStrings } from '../../strings/language.ts';
import { Empty } from '../../ui/states.tsx';

/** Mostly seen when a page's script cannot be fetched: offline, or after an upgrade replaced it. */
export function PageCrashed(): ReactNode {
  const t = useStrings(frameStrings);
  return (
    <Empty
      title={t.crashed}
      hint={t.crashedHint}
      action={<Button onClick={() => location.reload()}>{t.reload}</Button>}
    />
  );
}
