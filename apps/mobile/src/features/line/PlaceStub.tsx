import type { PublicLine } from '@salon/contract/queue';
import type { Standing } from '@salon/domain/line/standing';
import type { ReactNode } from 'react';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { storeStrings } from '../../strings/stores';
import { Column, Inline } from '../../ui/layout';
import { Stub } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { minutesText } from '../stores/store-words';
import { isOver, useMessages } from './standing';

interface Props {
  storeName: string;
  numbers: number[];
  standing: Standing;
  line: PublicLine | undefined;
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column gap="xs" align="center" accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="label" color="inkSoft">
        {label}
      </Text>
      <Text variant="figure">{value}</Text>
    </Column>
  );
}

/** A place in line, drawn as the ticket that stands for it. */
export function PlaceStub({ storeName, numbers, standing, line }: Props): ReactNode {
  const t = useStrings(queueStrings);
  const words = useStrings(storeStrings);
  const { headline, advice, urgent } = useMessages()(standing, line?.closure);
  const behind = 'ahead' in standing && standing.ahead !== null ? standing : undefined;
  return (
    <Stub
      tear={
        <>
          <Text variant="heading" center role="status" aria-live="polite" color={urgent ? 'accent' : 'ink'}>
            {headline}
          </Text>
          {advice && <Text center>{advice}</Text>}
          {behind && (
            <Inline justify="space-evenly" gap="l" wrap>
              <Figure label={t.aheadLabel} value={String(behind.ahead)} />
              {behind.wait && <Figure label={t.waitLabel} value={minutesText(behind.wait, words)} />}
            </Inline>
          )}
          {behind && line && line.cutting.length > 0 && (
            <Text variant="small" color="inkSoft" center>
              {t.nowServing(line.cutting.join(', '))}
            </Text>
          )}
        </>
      }
    >
      <Text variant="strong" center>
        {storeName}
      </Text>
      <Column gap="xs" align="center">
        <Text variant="label" color="inkSoft">
          {t.yourNumber(numbers.length)}
        </Text>
        <Text
          variant={numbers.join().length > 5 ? 'number' : 'display'}
          color={isOver(standing) ? 'inkSoft' : 'ink'}
          center
        >
          {numbers.join(', ')}
        </Text>
      </Column>
    </Stub>
  );
}
