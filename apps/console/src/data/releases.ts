import { SECOND_MS } from '@salon/domain/time/duration';

const BASE = import.meta.env.BASE_URL;
const CHECK_MS = 30 * SECOND_MS;
const ASSET = new RegExp(`${BASE}assets/[^"]+`, 'g');

/** Whether a reload would bring other scripts or styles than those running. */
export async function hasNewRelease(): Promise<boolean> {
  try {
    // A tablet's page comes from its offline copy, so it changes only once the whole release is on the device.
    await (await navigator.serviceWorker?.getRegistration(BASE))?.update();
    const page = await (await fetch(location.pathname)).text();
    const running = document.head.innerHTML;
    return (page.match(ASSET) ?? []).some((asset) => !running.includes(asset));
  } catch {
    return false;
  }
}

/** Returns whether a field that was typed in is still on the page with something in it. */
export function watchTyping(): () => boolean {
  let edited: HTMLInputElement[] = [];
  addEventListener('input', ({ target }) => {
    edited = [...edited.filter((field) => field.isConnected && field !== target), target as HTMLInputElement];
  });
  return () => edited.some((field) => field.isConnected && field.value !== '' && field.closest('main, form'));
}

interface Quiet {
  /** How long nobody must have touched the page. */
  idleMs: number;
  /** Whether a reload would cut something short. */
  isBusy: () => boolean;
}

/** Keeps a copy of the pages for offline use, and reloads into a new release when nobody would notice. */
export function followReleases({ idleMs, isBusy }: Quiet): void {
  // Browsers offer service workers only over HTTPS.
  if (import.meta.env.PROD) navigator.serviceWorker?.register(`${BASE}sw.js`).catch(() => {});

  let touchedAtMs = Date.now();
  function noteTouch(): void {
    touchedAtMs = Date.now();
  }
  for (const type of ['pointerdown', 'keydown', 'wheel'])
    addEventListener(type, noteTouch, { capture: true, passive: true });

  const isQuiet = (): boolean =>
    Date.now() - touchedAtMs >= idleMs &&
    !document.querySelector('dialog[open], [role="dialog"]') &&
    !isBusy();

  setInterval(async () => {
    if ((await hasNewRelease()) && isQuiet()) location.reload();
  }, CHECK_MS);
}
