import { Center, Group, Paper, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { LanguageSelect } from '../../ui/LanguageSelect.tsx';
import { Brand } from '../frame/Brand.tsx';

/** The slip that stands alone before the frame does. */
export function Doorway({ children }: { children: ReactNode }): ReactNode {
  return (
    <Center component="main" mih="100dvh" p="md">
      <Paper w="100%" maw={420}>
        <Group p="lg" justify="space-between">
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
