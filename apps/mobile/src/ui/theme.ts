import { type Colors, paletteFor } from '@salon/frontend/palette';
import { Platform, type TextStyle, useColorScheme } from 'react-native';
import { useChain } from '../data/chain';

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = 4;
/** The smallest thing that a thumb must hit. */
export const TOUCH = 44;
export const COLUMN_WIDTH = 560;
export const SCRIM = 'rgba(0, 0, 0, 0.55)';

export const MONO = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, SFMono-Regular, Menlo, Consolas, monospace',
});

export const TYPE = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  body: { fontSize: 17, lineHeight: 24 },
  strong: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  small: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontFamily: MONO, letterSpacing: 0.6, textTransform: 'uppercase' },
  code: { fontSize: 17, lineHeight: 24, fontFamily: MONO },
  figure: { fontSize: 22, lineHeight: 28, fontFamily: MONO, fontWeight: '700' },
  number: { fontSize: 40, lineHeight: 46, fontFamily: MONO, fontWeight: '700' },
  display: { fontSize: 64, lineHeight: 70, fontFamily: MONO, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export function useScheme(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

let known = { accent: '', palette: paletteFor(undefined) };

export function useColors(): Colors {
  const { accent } = useChain();
  // Every control asks, and the shades take a search to derive.
  if (known.accent !== accent) known = { accent, palette: paletteFor(accent) };
  return known.palette[useScheme()];
}
