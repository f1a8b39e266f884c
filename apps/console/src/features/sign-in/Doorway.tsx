import { Center, Group, Paper, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { Brand } from '../../ui/Brand.tsx';
import { LanguageSelect } from '../../ui/LanguageSelect.tsx';

/** The slip that stands alone before the frame does. */
export function Doorway({ children }: { children: ReactNode }): ReactNode {
  return (
    <Center component="main" mih="100dvh" p="md">
      <Paper w="100%" maw={420}>
        <Group p="lg" justify="space-between" wrap="nowrap">
          <Brand />
          <LanguageSelect />
        </Group>
        <Stack p="lg" className="tear-line">
          {children}
        </Stack>
      </Paper>
    </Center>
  );
}
