import { isNoWait, type WaitRange } from '@salon/domain/line/wait-estimate';
import type { ReactNode } from 'react';
import { inStoreStrings } from '../../strings/in-store.ts';
import { useStrings } from '../../strings/language.ts';

export function Wait({ wait }: { wait: WaitRange }): ReactNode {
  const t = useStrings(inStoreStrings);
  return isNoWait(wait) ? t.noWait : t.range(wait);
}
