import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { paletteFor } from '@salon/frontend/palette';
import { type ReactNode, useEffect, useMemo } from 'react';
import { onUnhandledFailure, useService } from '../data/queries.ts';
import { notifyError } from './notify.ts';
import { cssVariablesOf, theme } from './theme.ts';

/** The look of LOOK.md in the chain's accent, and the place where toasts appear. */
export function Themed({ children }: { children: ReactNode }): ReactNode {
  const accent = useService()?.accent;
  useEffect(() => onUnhandledFailure(notifyError), []);
  const variables = useMemo(() => cssVariablesOf(paletteFor(accent)), [accent]);
  return (
    <MantineProvider theme={theme} cssVariablesResolver={variables} defaultColorScheme="auto">
      {/* A form's buttons are at its foot. */}
      <Notifications position="top-right" containerWidth={340} />
      {children}
    </MantineProvider>
  );
}
