import type { Feature } from '../../runtime/feature.ts';

export const messagesFeature: Feature = {};
