import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './ui/global.css';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { queryClient } from './data/queries.ts';
import { followReleases, watchTyping } from './data/releases.ts';
import { router } from './router.tsx';
import { Themed } from './ui/Themed.tsx';

const hasTypedText = watchTyping();
followReleases({ idleMs: 2 * MINUTE_MS, isBusy: () => queryClient.isMutating() > 0 || hasTypedText() });

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <Themed>
        <RouterProvider router={router} />
      </Themed>
    </QueryClientProvider>
  </StrictMode>,
);
