import { Group, Paper, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useChainName } from '../strings/chain-name.ts';
import { commonStrings } from '../strings/common.ts';
import { useStrings } from '../strings/language.ts';

interface HeadingProps {
  title: string;
  description?: string;
  actions?: ReactNode;
}

function Heading({ title, description, actions, order }: HeadingProps & { order: 1 | 2 }): ReactNode {
  return (
    <Group justify="space-between" align="start">
      <Stack gap={4} flex="1 1 16rem" maw={720}>
        <Title order={order}>{title}</Title>
        {description && <Text c="dimmed">{description}</Text>}
      </Stack>
      {actions && <Group gap="xs">{actions}</Group>}
    </Group>
  );
}

export function Page({ children, ...heading }: HeadingProps & { children?: ReactNode }): ReactNode {
  const t = useStrings(commonStrings);
  useDocumentTitle(`${heading.title} · ${useChainName() || t.console}`);
  return (
    <Stack w="100%" maw={1200} mx="auto">
      <Heading order={1} {...heading} />
      {children}
    </Stack>
  );
}

/** A sheet of paper on the ground, for one section of a page. */
export function Slip({
  children,
  title,
  ...heading
}: Partial<HeadingProps> & { children: ReactNode }): ReactNode {
  return (
    <Paper p="md">
      <Stack>
        {title && <Heading order={2} title={title} {...heading} />}
        {children}
      </Stack>
    </Paper>
  );
}
