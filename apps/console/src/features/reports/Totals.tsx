import { SimpleGrid, UnstyledButton } from '@mantine/core';
import type { Report } from '@salon/contract/reports';
import { HEADLINE_MEASURES, type Measure } from '@salon/domain/reports/figures';
import type { ReactNode } from 'react';
import { useStrings } from '../../strings/language.ts';
import { reportsStrings } from '../../strings/reports.ts';
import { Figure } from '../../ui/Figure.tsx';
import { useMeasures } from './use-measures.ts';

interface TotalsProps {
  total: Report['total'];
  charted: Measure;
  onChart: (measure: Measure) => void;
}

export function Totals({ total: { figures, before }, charted, onChart }: TotalsProps): ReactNode {
  const t = useStrings(reportsStrings);
  const { names, shown } = useMeasures();
  return (
    <SimpleGrid
      role="group"
      aria-label={t.measures}
      cols={{ base: 2, xs: 3, sm: 4, lg: 6 }}
      spacing={4}
      verticalSpacing={4}
    >
      {HEADLINE_MEASURES.map((measure) => (
        <UnstyledButton
          key={measure}
          data-repeatable
          aria-pressed={measure === charted}
          onClick={() => onChart(measure)}
          p="xs"
          bdrs={4}
          bd={`1px solid var(--salon-${measure === charted ? 'accent' : 'rule'})`}
          bg={measure === charted ? 'var(--salon-accentWash)' : undefined}
        >
          <Figure
            label={names[measure]}
            value={shown(measure, figures[measure])}
            note={t.before(shown(measure, before[measure]))}
          />
        </UnstyledButton>
      ))}
    </SimpleGrid>
  );
}
