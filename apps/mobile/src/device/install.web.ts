import { createListeners } from '@salon/toolkit/listeners';
import { useEffect, useSyncExternalStore } from 'react';
import type { InstallOffer } from './install';

const OPEN_TABS = 'salon-open-tabs';

const installed = matchMedia('(display-mode: standalone)').matches;
const isSafari = 'standalone' in navigator;
const { subscribe, notify } = createListeners();
let offer: InstallOffer = { installed, install: null, byHand: !installed && isSafari, startsEmpty: isSafari };

function changeOffer(changes: Partial<InstallOffer>): void {
  offer = { ...offer, ...changes };
  notify();
}

addEventListener('beforeinstallprompt', (event) => {
  event.preventDefault();
  changeOffer({
    async install() {
      // The browser lets each offer be shown once.
      changeOffer({ install: null });
      await (event as Event & { prompt: () => Promise<void> }).prompt();
    },
  });
});
addEventListener('appinstalled', () => changeOffer({ installed: true, install: null }));

export function useInstallOffer(): InstallOffer {
  return useSyncExternalStore(subscribe, () => offer);
}

/**
 * A new release takes over only as the app starts, and only in its sole tab:
 * nothing is typed yet, and no other tab still needs the old release's files.
 */
async function keepOfflineCopy(workers: ServiceWorkerContainer): Promise<void> {
  const waiting = (await workers.getRegistration())?.waiting;
  const alone = await navigator.locks.request(OPEN_TABS, { ifAvailable: true }, Boolean);
  void navigator.locks.request(OPEN_TABS, { mode: 'shared' }, () => new Promise(() => {}));
  if (waiting && alone) {
    workers.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  } else await workers.register('/sw.js');
}

export function useOfflineCopy(): void {
  useEffect(() => {
    // A page on plain HTTP has no service workers.
    if (!__DEV__ && navigator.serviceWorker) keepOfflineCopy(navigator.serviceWorker).catch(console.warn);
  }, []);
}
