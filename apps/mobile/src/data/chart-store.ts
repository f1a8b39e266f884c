import { deviceStore } from './device-store';

/** Charts and family share a store, so that an import is one write. Signing out leaves it alone. */
export const chartStore = deviceStore('charts');
