import { paletteFor } from '@salon/frontend/palette';

/** Sets the `--salon-*` colours of a page that has no component kit, and follows the system's theme until stopped. */
export function applyPalette(accent: string | undefined, alwaysDark = false): () => void {
  const palette = paletteFor(accent);
  const prefersDark = matchMedia('(prefers-color-scheme: dark)');
  const { style } = document.documentElement;
  function apply(): void {
    const scheme = alwaysDark || prefersDark.matches ? 'dark' : 'light';
    style.colorScheme = scheme;
    for (const [name, color] of Object.entries(palette[scheme])) style.setProperty(`--salon-${name}`, color);
  }
  prefersDark.addEventListener('change', apply);
  apply();
  return () => prefersDark.removeEventListener('change', apply);
}
