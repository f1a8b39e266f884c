/** Announced with a store's code when its live wait changes. */
export const WAITS_TOPIC = 'waits';

/** Announced with a store's code when samples before its today change. */
export const HISTORY_TOPIC = 'wait-history';
