import { Unreachable } from '@salon/contract/errors';
import type { ReactNode } from 'react';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { Callout } from '../../ui/Callout';

/** Says that a place is no longer being followed. */
export function LostCallout({ failure }: { failure: unknown }): ReactNode {
  const t = useStrings(queueStrings);
  return (
    Boolean(failure) && <Callout tone="warn" text={failure instanceof Unreachable ? t.lost : t.notUpdated} />
  );
}
