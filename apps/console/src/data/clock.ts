import { createServerClock } from '@salon/frontend/server-clock';

const STORAGE_KEY = 'salon-clock-offset';

export const { serverNow, noteServerTime, useNow } = createServerClock({
  savedOffsetMs: () => Number(localStorage.getItem(STORAGE_KEY)),
  onJump: (offsetMs) => localStorage.setItem(STORAGE_KEY, String(offsetMs)),
});
