import {
  Group,
  type MantineColorScheme,
  NativeSelect,
  Stack,
  Text,
  useMantineColorScheme,
} from '@mantine/core';
import type { ReactNode } from 'react';
import { useOperator } from '../../data/session.ts';
import { frameStrings } from '../../strings/frame.ts';
import { useStrings } from '../../strings/language.ts';
import { LanguageSelect } from '../../ui/LanguageSelect.tsx';
import { SignOutButton } from '../sign-in/SignOutButton.tsx';

const SCHEMES = ['auto', 'light', 'dark'] as const;

/** The foot of the menu: who is signed in, and their preferences. */
export function Account(): ReactNode {
  const t = useStrings(frameStrings);
  const { email, role } = useOperator();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  return (
    <Stack className="tear-line" p="md" gap="xs">
      <div>
        <div className="section-label">{t[role]}</div>
        <Text truncate title={email}>
          {email}
        </Text>
      </div>
      <Group gap="xs" grow>
        <LanguageSelect />
        <NativeSelect
          aria-label={t.appearance}
          data={SCHEMES.map((value) => ({ value, label: t[value] }))}
          value={colorScheme}
          onChange={(event) => setColorScheme(event.currentTarget.value as MantineColorScheme)}
        />
      </Group>
      <SignOutButton />
    </Stack>
  );
}
