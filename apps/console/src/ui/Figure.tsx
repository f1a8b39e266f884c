import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** More would not fit the narrowest column. */
const LARGE_CHARACTERS = 7;

/** A number that leads, under its label. It holds only spans, so that it can fill a button. */
export function Figure({ label, value, note }: { label: string; value: string; note?: string }): ReactNode {
  return (
    <span>
      <Text span display="block" size="xs" c="dimmed" fw={600}>
        {label}
      </Text>{' '}
      <Text
        span
        display="block"
        ff="monospace"
        fz={{ base: 22, sm: value.length > LARGE_CHARACTERS ? 22 : 28 }}
        fw={700}
        lh={{ base: '28px', sm: '35px' }}
      >
        {value}
      </Text>{' '}
      {note && (
        <Text span display="block" size="xs" c="dimmed">
          {note}
        </Text>
      )}
    </span>
  );
}
