import type { Feature } from '../runtime/feature.ts';
import { serviceFeature } from './service/index.ts';

/** When the demo's clock skips, jobs run in this order. */
export const features: readonly Feature[] = [
  // Housekeeping first, and the push feature last, after whatever may queue a message.
  serviceFeature,
];
