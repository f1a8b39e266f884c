import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './ui/global.css';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { queryClient } from './data/queries.ts';
import { followReleases, watchTyping } from './data/releases.ts';
import { router } from './router.tsx';
import { cssVariables, theme } from './ui/theme.ts';

const hasTypedText = watchTyping();
followReleases({ idleMs: 2 * MINUTE_MS, isBusy: () => queryClient.isMutating() > 0 || hasTypedText() });

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <MantineProvider theme={theme} cssVariablesResolver={cssVariables} defaultColorScheme="auto">
      <Notifications />
      <QueryClientProvider client={queryClient}>
        <RouterProvider router={router} />
      </QueryClientProvider>
    </MantineProvider>
  </StrictMode>,
);
