import { DEFAULT_ACCENT } from '@salon/domain/chain/chain';
import { contrast, mix } from './color.ts';

/** The colours of LOOK.md, for the app and the console alike. */
const light = {
  ground: '#ECEDEF',
  paper: '#FFFFFF',
  ink: '#16171B',
  inkSoft: '#565A63',
  rule: '#C9CCD2',
  edge: '#7D828C',
  accent: DEFAULT_ACCENT as string,
  onAccent: '#FFFFFF',
  accentWash: '#FCE7F0',
  good: '#0B6B45',
  warn: '#855200',
  danger: '#B3261E',
};

export type ColorName = keyof typeof light;
export type Colors = Readonly<Record<ColorName, string>>;

const dark: Colors = {
  ground: '#121316',
  paper: '#1E2025',
  ink: '#F1F2F4',
  inkSoft: '#A9ADB7',
  rule: '#3B3E46',
  edge: '#7F8490',
  accent: '#FF6FAE',
  onAccent: '#22000F',
  accentWash: '#3A1526',
  good: '#5BD6A0',
  warn: '#F2B84B',
  danger: '#FF8F85',
};

export type Palette = Readonly<Record<'light' | 'dark', Colors>>;

export const PALETTE: Palette = { light, dark };

const TEXT_CONTRAST = 4.5;
const WASH_SHARE = 0.12;
/** A wash under the pointer is this strong. */
const STRONGEST_WASH_SHARE = 0.16;
const SHADE_STEPS = 50;

/** Takes the accent towards black or white only as far as it must go to be read on every ground. */
function withAccent(colors: Colors, chosen: string, towards: string): Colors {
  const shades = Array.from({ length: SHADE_STEPS }, (_, step) => mix(towards, step / SHADE_STEPS, chosen));
  const isReadable = (shade: string): boolean =>
    [colors.ground, colors.paper, mix(shade, STRONGEST_WASH_SHARE, colors.paper)].every(
      (ground) => contrast(shade, ground) >= TEXT_CONTRAST,
    );
  const accent = shades.find(isReadable) ?? towards;
  return { ...colors, accent, accentWash: mix(accent, WASH_SHARE, colors.paper) };
}

/** The palette of a chain whose accent is this #RRGGBB. */
export function paletteFor(accent: string | undefined): Palette {
  if (!accent || accent === DEFAULT_ACCENT) return PALETTE;
  return {
    light: withAccent(light, accent, '#000000'),
    dark: withAccent({ ...dark, onAccent: dark.ground }, accent, '#FFFFFF'),
  };
}
