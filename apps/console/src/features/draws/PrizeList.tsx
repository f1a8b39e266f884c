import { Stack, Text } from '@mantine/core';
import type { DrawTerms } from '@salon/contract/draws';
import { translated } from '@salon/domain/text/translations';
import type { ReactNode } from 'react';
import { drawsStrings } from '../../strings/draws.ts';
import { useFormat } from '../../strings/format.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';

export function PrizeList({ prizes }: Pick<DrawTerms, 'prizes'>): ReactNode {
  const t = useStrings(drawsStrings);
  const language = useLanguage();
  const format = useFormat();
  if (prizes.length === 0) return <Text c="warn">{t.noPrizes}</Text>;
  return (
    <Stack gap={0}>
      {prizes.map(({ name, nameTranslations, count }, place) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a prize is known by its place, and names may repeat
        <Text key={place} style={{ overflowWrap: 'anywhere' }}>
          {translated(name, nameTranslations, language)}{' '}
          <Text span c="dimmed" ff="monospace">
            ×{format.number(count)}
          </Text>
        </Text>
      ))}
    </Stack>
  );
}
