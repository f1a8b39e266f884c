import type { MotiView } from 'moti';
import { lazy } from 'react';

/** Reanimated is large, so it is reached through this one `import()`. Call it early to have it ready. */
export const loadMotion = (): Promise<{ default: typeof MotiView }> => import('./moti-view');

/** moti's view, which needs a `Suspense` above it. It jumps to the end when the system asks for reduced motion. */
export const Motion = lazy(loadMotion);
