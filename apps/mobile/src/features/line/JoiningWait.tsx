import type { PublicLine } from '@salon/contract/queue';
import type { ReactNode } from 'react';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { waitText } from './standing';

export function JoiningWait({ line }: { line: PublicLine }): ReactNode {
  const t = useStrings(queueStrings);
  if (!line.wait) return null;
  return (
    <Column gap="xs">
      <Text variant="label" color="inkSoft">
        {t.waitNow}
      </Text>
      <Text variant="number">{waitText(line.wait, t)}</Text>
      <Text variant="small" color="inkSoft">
        {t.stylists(line.stylists)}
      </Text>
    </Column>
  );
}
