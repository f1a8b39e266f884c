import { Group, Stack, Text } from '@mantine/core';
import { Ticket } from 'lucide-react';
import type { ReactNode } from 'react';
import { useService } from '../../data/queries.ts';
import { commonStrings } from '../../strings/common.ts';
import { frameStrings } from '../../strings/frame.ts';
import { useStrings } from '../../strings/language.ts';

export function Brand(): ReactNode {
  const common = useStrings(commonStrings);
  const t = useStrings(frameStrings);
  const service = useService();
  return (
    <Group gap="xs" wrap="nowrap">
      <Ticket size={28} color="var(--salon-accent)" />
      <Stack gap={0}>
        <Text size="lg" fw={800} lh={1.2}>
          {common.console}
        </Text>
        {service?.demo && (
          <Text size="xs" ff="monospace" c="warn">
            {t.demo}
          </Text>
        )}
      </Stack>
    </Group>
  );
}
