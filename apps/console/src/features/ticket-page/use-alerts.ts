import { getPushKey, type Subscription, subscribeToPlace } from '@salon/contract/push';
import type { CardLanguage } from '@salon/domain/charts/card-languages';
import { useEffect, useState } from 'preact/hooks';
import { chime } from '../../ui/chime.ts';
import { api, barcode } from './ticket.ts';

/** The barcode whose holder asked to be told. */
const STORAGE_KEY = 'salon-ticket-alerts-v1';

/** The app's handlers show the pushes. Under this page's scope, they have a subscription of their own. */
async function activeWorker(): Promise<ServiceWorkerRegistration> {
  const registration = await navigator.serviceWorker.register('/push-worker.js', { scope: '/t/' });
  const worker = registration.installing ?? registration.waiting;
  while (worker && !registration.active && worker.state !== 'redundant')
    await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  return registration;
}

async function subscribe(language: CardLanguage): Promise<boolean> {
  const { publicKey } = await api(getPushKey);
  if (!publicKey) return false;
  const { pushManager } = await activeWorker();
  const ask = (): Promise<PushSubscription> =>
    pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: publicKey });
  // One from an earlier visit stands in the way if the server's key has changed since.
  const subscription = await ask().catch(async () => {
    await (await pushManager.getSubscription())?.unsubscribe();
    return ask();
  });
  await api(subscribeToPlace, {
    params: { barcode },
    body: { subscription: subscription.toJSON() as Subscription, language },
  });
  return true;
}

interface Alerts {
  /** How the holder will be told: by a push, or only by this page while it is open. */
  by: 'push' | 'page' | undefined;
  turnOn: () => Promise<void>;
}

/** `urgent` names what the holder must hear now, if anything. */
export function useAlerts(language: CardLanguage, urgent: string | undefined): Alerts {
  const [audio, setAudio] = useState<AudioContext>();
  const [asked, setAsked] = useState(() => localStorage.getItem(STORAGE_KEY) === barcode);
  const [pushed, setPushed] = useState<boolean>();

  useEffect(() => {
    if (!asked) return;
    if (window.Notification?.permission === 'granted')
      subscribe(language).then(setPushed, () => setPushed(false));
    else setPushed(false);
  }, [asked, language]);

  const ringsOn = pushed ? undefined : audio;
  useEffect(() => {
    if (!urgent || !ringsOn) return;
    chime(ringsOn);
    navigator.vibrate?.([300, 150, 300]);
  }, [urgent, ringsOn]);

  async function turnOn(): Promise<void> {
    // Browsers allow sound, and Safari the question, only from within a tap.
    setAudio(new AudioContext());
    void navigator.wakeLock?.request('screen').catch(() => {});
    await window.Notification?.requestPermission();
    localStorage.setItem(STORAGE_KEY, barcode);
    setAsked(true);
  }

  return { by: pushed ? 'push' : audio && pushed === false ? 'page' : undefined, turnOn };
}
