import { Box, SimpleGrid, Stack, Text } from '@mantine/core';
import type { Scores } from '@salon/contract/survey-reports';
import type { ReactNode } from 'react';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { questionStrings, surveysStrings } from '../../strings/surveys.ts';
import { MEASURES, meanOf } from './score-columns.tsx';

/** Each mean as a figure, over a bar that runs from 1 to 5. */
export function ScoreBars({ scores }: { scores: Scores }): ReactNode {
  const t = useStrings(surveysStrings);
  const names = useStrings(questionStrings);
  const format = useFormat();
  return (
    <Stack gap="xs">
      <div className="section-label">{t.together(scores.answers)}</div>
      <SimpleGrid cols={{ base: 3, sm: 6 }}>
        {MEASURES.map((measure) => (
          <div key={measure}>
            <Text size="xs">{names[measure]}</Text>
            <Text ff="monospace" fz={28} fw={700} lh={1.3}>
              {format.number(meanOf(scores, measure), 2)}
            </Text>
            <Box h={6} bg="var(--salon-rule)">
              <Box
                h={6}
                w={`${(meanOf(scores, measure) - 1) * 25}%`}
                bg={measure === 'overall' ? 'accent' : 'ink'}
              />
            </Box>
          </div>
        ))}
      </SimpleGrid>
    </Stack>
  );
}
