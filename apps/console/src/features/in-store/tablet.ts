import { type Colors, PALETTE } from '@salon/frontend/palette';

const DOUBLE_TAP = { ms: 500, pixels: 40 };

/** The second tap of a double tap would land on whatever the first one put under the finger. */
export function ignoreDoubleTaps(): void {
  let last: MouseEvent | undefined;
  document.addEventListener(
    'click',
    (tap) => {
      const byKeyboard = tap.detail === 0;
      if (byKeyboard) return;
      const repeats =
        last &&
        tap.timeStamp - last.timeStamp < DOUBLE_TAP.ms &&
        Math.hypot(tap.clientX - last.clientX, tap.clientY - last.clientY) < DOUBLE_TAP.pixels;
      last = tap;
      if (!repeats) return;
      tap.preventDefault();
      tap.stopPropagation();
    },
    { capture: true },
  );
}

/** A browser drops the lock whenever the page is hidden, and offers none over plain HTTP. */
export function keepScreenAwake(): void {
  const request = (): void => void navigator.wakeLock?.request('screen').catch(() => {});
  document.addEventListener('visibilitychange', request);
  request();
}

export function applyPalette(alwaysDark: boolean): void {
  const prefersDark = matchMedia('(prefers-color-scheme: dark)');
  const { style } = document.documentElement;
  function apply(): void {
    const scheme = alwaysDark || prefersDark.matches ? 'dark' : 'light';
    const colors: Colors = PALETTE[scheme];
    style.colorScheme = scheme;
    for (const [name, color] of Object.entries(colors)) style.setProperty(`--salon-${name}`, color);
  }
  prefersDark.addEventListener('change', apply);
  apply();
}
