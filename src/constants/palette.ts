/** Colors that do not change with the theme: those drawn over photos and on the points card. */
export const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  online: '#22C55E',
  promotion: '#C2461F',
  'forest-dark': '#313F3B',
  'forest-light': '#5B7D70',
};

const light = {
  ...fixedColors,
  background: '#FFFFFF',
  card: '#F1F4F3',
  overlay: '#FFFFFF',
  foreground: '#1E2021',
  'muted-foreground': '#6B6B6B',
  primary: '#4F6B61',
  'primary-foreground': '#FFFFFF',
  'primary-tint': '#E3EBE8',
  accent: '#C2461F',
  'accent-foreground': '#FFFFFF',
  premium: '#6B5327',
  'premium-tint': '#F5ECDD',
  border: '#BAC6C2',
  destructive: '#C62828',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...fixedColors,
  background: '#1E2021',
  card: '#2D2F2F',
  overlay: '#252525',
  foreground: '#FAFAFA',
  'muted-foreground': '#A9B2AF',
  primary: '#9DB8AE',
  'primary-foreground': '#14201C',
  'primary-tint': '#313F3B',
  accent: '#F08A63',
  'accent-foreground': '#1E2021',
  premium: '#CFBFAD',
  'premium-tint': '#38322B',
  border: '#515E5A',
  destructive: '#FF7A70',
};

export const palettes = { light, dark };

/** Gradients behind a member who has no approved photo. */
export const placeholderGradients = [
  ['#F6D9C8', '#E79E7C'],
  ['#D6DDF0', '#93A5D1'],
  ['#D3E4DA', '#8FB0A2'],
  ['#F3E5C0', '#D9B564'],
  ['#EAD3E0', '#BC8AA6'],
  ['#CFE6E8', '#76B0B7'],
] as const;

export const floatingShadow = '0 6px 20px rgba(0, 0, 0, 0.16)';
