import type { PublicLine } from '@salon/contract/queue';
import { hasEnded } from '@salon/domain/line/place';
import type { ReactNode } from 'react';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { Column, Inline } from '../../ui/layout';
import { Stub } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { type Standing, standingText, waitText } from './standing';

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
  const formats = useFormats();
  const { state, ahead, wait, heldUntilMs } = standing;
  const urgent = state === 'called' || state === 'held' || ahead === 0;
  const behind = state === 'waiting' && ahead !== undefined;
  return (
    <Stub
      tear={
        <>
          <Text variant="heading" center role="status" aria-live="polite" color={urgent ? 'accent' : 'ink'}>
            {standingText(standing, t)}
          </Text>
          {behind && (
            <Inline justify="space-evenly" gap="l" wrap>
              <Figure label={t.aheadLabel} value={String(ahead)} />
              {wait && <Figure label={t.waitLabel} value={waitText(wait, t)} />}
            </Inline>
          )}
          {heldUntilMs !== undefined && <Text center>{t.heldUntil(formats.time(heldUntilMs))}</Text>}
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
          color={hasEnded(state) ? 'inkSoft' : 'ink'}
          center
        >
          {numbers.join(', ')}
        </Text>
      </Column>
    </Stub>
  );
}
