import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';

/** A column of fields that Enter submits. The browser's own checks are off: they speak its language, not ours. */
export function Form({ onSubmit, children }: { onSubmit: () => void; children: ReactNode }): ReactNode {
  return (
    <form
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit();
      }}
    >
      <Stack>{children}</Stack>
    </form>
  );
}
