import type { ComponentType } from 'react';
import { createBrowserRouter, type RouteObject } from 'react-router';
import NotFound from './features/frame/NotFound.tsx';
import { PageCrashed } from './features/frame/PageCrashed.tsx';
import { OPERATOR_PAGES, type OperatorPage } from './pages.ts';
import { Loading } from './ui/states.tsx';

/** The router draws nothing at all for a route whose `lazy` rejects. */
function lazily(load: OperatorPage['load']): () => Promise<{ Component: ComponentType }> {
  return () =>
    load().then(
      (page) => ({ Component: page.default }),
      () => ({ Component: PageCrashed }),
    );
}

function routeOf(page: OperatorPage): RouteObject {
  return { path: page.path, handle: page, lazy: lazily(page.load), ErrorBoundary: PageCrashed };
}

export const router = createBrowserRouter(
  [
    {
      path: '/',
      lazy: lazily(() => import('./features/frame/SignedIn.tsx')),
      HydrateFallback: Loading,
      ErrorBoundary: PageCrashed,
      children: [...OPERATOR_PAGES.map(routeOf), { path: '*', Component: NotFound }],
    },
  ],
  { basename: '/console' },
);
