import type { StreamingFetch } from '@salon/contract/follow-line';
import { fetch } from 'expo/fetch';

/** Expo's fetch hands over a body as it arrives. On the web it is the browser's own. */
export const streamingFetch: StreamingFetch = (url, init) => fetch(url, init);
