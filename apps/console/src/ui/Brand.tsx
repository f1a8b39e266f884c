import { Group, Image, Stack, Text } from '@mantine/core';
import { Ticket } from 'lucide-react';
import type { ReactNode } from 'react';
import { useService } from '../data/queries.ts';
import { useChainName } from '../strings/chain-name.ts';
import { commonStrings } from '../strings/common.ts';
import { useStrings } from '../strings/language.ts';

export function Brand(): ReactNode {
  const t = useStrings(commonStrings);
  const service = useService();
  const name = useChainName();
  return (
    <Group gap="xs" wrap="nowrap" miw={0} flex={1}>
      {service?.logoUrl ? (
        <Image src={service.logoUrl} alt="" h={36} w="auto" maw={72} fit="contain" bg="white" radius={4} />
      ) : (
        <Ticket size={28} color="var(--salon-accent)" style={{ flex: 'none' }} />
      )}
      <Stack gap={0} miw={0}>
        <Text size="lg" fw={800} lh={1.2} truncate title={name}>
          {name}
        </Text>
        <Text size="xs" ff="monospace" c={service?.demo ? 'warn' : 'dimmed'} truncate>
          {service?.demo ? t.demo : t.console}
        </Text>
      </Stack>
    </Group>
  );
}
