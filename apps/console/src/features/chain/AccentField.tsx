import { Box, Group, TextInput } from '@mantine/core';
import { ChainSettings } from '@salon/contract/chain';
import { paletteFor } from '@salon/frontend/palette';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { chainStrings } from '../../strings/chain.ts';
import { useStrings } from '../../strings/language.ts';

interface AccentFieldProps {
  value: string;
  error?: ReactNode;
  onChange: (value: string) => void;
}

/** With the shades that customers will get, in both themes. */
export function AccentField({ value, error, onChange }: AccentFieldProps): ReactNode {
  const t = useStrings(chainStrings);
  const accent = v.safeParse(ChainSettings.entries.accent, value);
  const palette = accent.success && paletteFor(accent.output);
  const picker = (
    <input
      type="color"
      aria-label={t.pickColor}
      value={accent.success ? value : '#000000'}
      onChange={(event) => onChange(event.currentTarget.value.toUpperCase())}
      style={{ width: '100%', height: '100%', border: 0, background: 'none', cursor: 'pointer' }}
    />
  );
  return (
    <Group align="end" gap="xs">
      <TextInput
        w="100%"
        label={t.accent}
        description={t.accentHint}
        value={value}
        error={error}
        onChange={(event) => onChange(event.currentTarget.value.normalize('NFKC').trim())}
        leftSection={picker}
        leftSectionWidth={48}
        leftSectionPointerEvents="auto"
        styles={{ input: { fontFamily: 'var(--mantine-font-family-monospace)' } }}
      />
      {palette &&
        (['light', 'dark'] as const).map((scheme) => (
          <Box key={scheme} role="img" aria-label={t[scheme]} p={6} bg={palette[scheme].ground} bdrs={4}>
            <Box px="sm" bg={palette[scheme].accent} c={palette[scheme].onAccent} fw={600} bdrs={4}>
              {t.sample}
            </Box>
          </Box>
        ))}
    </Group>
  );
}
