import { lazy } from 'react';

/** moti and Reanimated are large, so they are reached through this one `import()`. Call it early to have them ready. */
export const loadMotion = (): Promise<typeof import('./PlayOnce')> => import('./PlayOnce');

/**
 * A view that animates once, on mounting; a new `key` plays it again. It needs a `Suspense` above it, and jumps to
 * the end when the system asks for reduced motion.
 */
export const Motion = lazy(loadMotion);
