import { palettes } from '@/constants/palette';

/** WCAG 2.2, level AA, for text of normal size. */
const MIN_CONTRAST_RATIO = 4.5;

const surfaces = ['background', 'card', 'overlay'];

const backgroundsByTextColor = {
  foreground: [...surfaces, 'primary-tint', 'premium-tint'],
  'muted-foreground': surfaces,
  primary: [...surfaces, 'primary-tint', 'premium-tint'],
  accent: surfaces,
  premium: [...surfaces, 'premium-tint'],
  destructive: surfaces,
  'primary-foreground': ['primary'],
  'accent-foreground': ['accent'],
  background: ['foreground', 'destructive'],
  white: ['promotion', 'forest-dark', 'forest-light'],
};

function getRelativeLuminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hex.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const colorPairs = Object.entries(backgroundsByTextColor).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

describe.each(Object.entries(palettes))('the %s theme', (_scheme, palette) => {
  test.each(colorPairs)('%s text on %s has a contrast of at least 4.5', (text, background) => {
    expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
