import type { Config } from 'tailwindcss';
import { palettes } from './src/constants/palette';

const colors = Object.fromEntries(
  Object.keys(palettes.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
);

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'] },
  darkMode: 'class',
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require('nativewind/preset')],
  // Each Montserrat weight is its own family on a phone, so `font-semibold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontSize: {
      hero: ['40px', '48px'],
      display: ['30px', '38px'],
      title: ['24px', '32px'],
      heading: ['18px', '24px'],
      label: ['15px', '20px'],
      body: ['15px', '22px'],
      caption: ['13px', '18px'],
      small: ['12px', '16px'],
      tiny: ['11px', '14px'],
    },
    extend: {
      fontFamily: {
        normal: ['Montserrat_400Regular'],
        medium: ['Montserrat_500Medium'],
        semibold: ['Montserrat_600SemiBold'],
        bold: ['Montserrat_700Bold'],
      },
      borderRadius: { tile: '14px', bubble: '18px', card: '20px', sheet: '28px' },
    },
  },
} satisfies Config;
