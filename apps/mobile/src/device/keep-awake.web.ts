import { useEffect } from 'react';

export function useScreenAwake(): void {
  useEffect(() => {
    let lock: Promise<WakeLockSentinel | undefined> | undefined;

    // A browser drops the lock whenever the page is hidden, and may refuse it to save battery.
    function hold(): void {
      if (!document.hidden) lock = navigator.wakeLock?.request('screen').catch(() => undefined);
    }

    hold();
    document.addEventListener('visibilitychange', hold);
    return () => {
      document.removeEventListener('visibilitychange', hold);
      void lock?.then((sentinel) => sentinel?.release());
    };
  }, []);
}
