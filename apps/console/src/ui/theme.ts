import {
  type CSSVariablesResolver,
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
} from '@mantine/core';
import { type Colors, PALETTE, type Palette } from '@salon/frontend/palette';

/** The names that a Mantine `color` or `c` takes here. */
const TONES = ['accent', 'ink', 'good', 'warn', 'danger'] as const;

export const theme = createTheme({
  colors: Object.fromEntries(TONES.map((tone) => [tone, colorsTuple(PALETTE.light[tone])])),
  primaryColor: 'accent',
  defaultRadius: 4,
  cursorType: 'pointer',
  respectReducedMotion: true,
  fontFamily: 'system-ui, sans-serif',
  fontFamilyMonospace: 'ui-monospace, SFMono-Regular, Menlo, Consolas, monospace',
  fontSizes: { xs: '0.8125rem', sm: '0.9375rem', md: '0.9375rem', lg: '1.0625rem', xl: '1.375rem' },
  spacing: { xs: '0.5rem', sm: '0.75rem', md: '1rem', lg: '1.5rem', xl: '2rem' },
  headings: {
    fontWeight: '800',
    sizes: { h1: { fontSize: '1.75rem' }, h2: { fontSize: '1.0625rem' }, h3: { fontSize: '0.9375rem' } },
  },
  variantColorResolver: (input) => ({
    ...defaultVariantColorsResolver(input),
    ...(input.variant === 'filled' && { color: 'var(--salon-onAccent)' }),
  }),
  components: {
    Paper: { defaultProps: { withBorder: true } },
    Badge: { defaultProps: { variant: 'light', radius: 4, tt: 'none', size: 'lg', fw: 600 } },
    Anchor: { defaultProps: { underline: 'always', c: 'ink' } },
    Checkbox: { defaultProps: { iconColor: 'var(--salon-onAccent)' } },
    Radio: { defaultProps: { iconColor: 'var(--salon-onAccent)' } },
  },
});

function variablesOf(colors: Colors): Record<string, string> {
  const mixed = (color: string, percent: number, base: string): string =>
    `color-mix(in srgb, ${color} ${percent}%, ${base})`;
  const mantine: Record<string, string> = {
    body: colors.paper,
    text: colors.ink,
    bright: colors.ink,
    dimmed: colors.inkSoft,
    placeholder: colors.inkSoft,
    error: colors.danger,
    success: colors.good,
    anchor: colors.accent,
    default: colors.paper,
    'default-hover': colors.ground,
    'default-color': colors.ink,
    'default-border': colors.edge,
  };
  for (const tone of TONES) {
    const color = colors[tone];
    Object.assign(mantine, {
      [`${tone}-text`]: color,
      [`${tone}-filled`]: color,
      [`${tone}-filled-hover`]: mixed(color, 85, colors.ink),
      [`${tone}-light`]: mixed(color, 10, colors.paper),
      [`${tone}-light-hover`]: mixed(color, 15, colors.paper),
      [`${tone}-light-color`]: color,
      [`${tone}-outline`]: color,
      [`${tone}-outline-hover`]: mixed(color, 8, 'transparent'),
    });
  }
  return Object.fromEntries([
    ...Object.entries(colors).map(([name, color]) => [`--salon-${name}`, color]),
    ...Object.entries(mantine).map(([name, color]) => [`--mantine-color-${name}`, color]),
    ['--mantine-primary-color-contrast', colors.onAccent],
  ]);
}

/** Each colour of the palette is also `var(--salon-NAME)`, in the current scheme. */
export function cssVariablesOf({ light, dark }: Palette): CSSVariablesResolver {
  return () => ({ variables: {}, light: variablesOf(light), dark: variablesOf(dark) });
}
