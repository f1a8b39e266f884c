import type { Feature } from '../../runtime/feature.ts';

export const reportsFeature: Feature = {};
