import type { PublicLine } from '@salon/contract/queue';
import type { ReactNode } from 'react';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { storeStrings } from '../../strings/stores';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { minutesText } from '../stores/store-words';

export function JoiningWait({ line }: { line: PublicLine }): ReactNode {
  const t = useStrings(queueStrings);
  const words = useStrings(storeStrings);
  if (!line.wait) return null;
  return (
    <Column gap="xs">
      <Text variant="label" color="inkSoft">
        {t.waitNow}
      </Text>
      <Text variant="number">{minutesText(line.wait, words)}</Text>
      <Text variant="small" color="inkSoft">
        {`${words.waiting(line.waiting.length + line.held.length)} · ${t.stylists(line.stylists)}`}
      </Text>
    </Column>
  );
}
