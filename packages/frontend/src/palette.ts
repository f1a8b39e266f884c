/** The colours of LOOK.md, for the app and the console alike. */
const light = {
  ground: '#ECEDEF',
  paper: '#FFFFFF',
  ink: '#16171B',
  inkSoft: '#565A63',
  rule: '#C9CCD2',
  edge: '#7D828C',
  accent: '#C2085E',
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

export const PALETTE: Readonly<Record<'light' | 'dark', Colors>> = { light, dark };
