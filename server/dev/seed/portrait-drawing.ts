import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';

type Choice<Name extends keyof openPeeps.Options> = Extract<
  openPeeps.Options[Name],
  string[]
>[number];

/** What stays the same in every portrait of one member. Colors are hexadecimal, without `#`. */
export interface Appearance {
  head: Choice<'head'>;
  facialHair: Choice<'facialHair'>;
  glasses?: Choice<'accessories'>;
  skinColor: string;
  hairColor: string;
}

/** What differs between the portraits of one member. */
export interface PortraitVariant {
  face: Choice<'face'>;
  clothingColor: string;
  backdrop: keyof typeof backdrops;
  isMirrored?: boolean;
}

export const backdrops = {
  sand: ['f6e7c4', 'ddb765'],
  peach: ['fbdcc8', 'e89c78'],
  periwinkle: ['dde4f5', '92a5d4'],
  lagoon: ['d3eaea', '72b0b8'],
  sage: ['dbe9e0', '8db0a0'],
  mauve: ['f0d9e6', 'be88a5'],
  stone: ['ece2d6', 'b5a289'],
} as const;

/** Draws an Open Peeps figure (CC0) as a 4:5 SVG, with the face in the upper two thirds. */
export function drawPortrait(
  appearance: Appearance,
  variant: PortraitVariant,
  width: number,
): Buffer {
  const figure = createAvatar(openPeeps, {
    head: [appearance.head],
    facialHair: [appearance.facialHair],
    facialHairProbability: 100,
    accessories: appearance.glasses && [appearance.glasses],
    accessoriesProbability: appearance.glasses ? 100 : 0,
    maskProbability: 0,
    skinColor: [appearance.skinColor],
    headContrastColor: [appearance.hairColor],
    face: [variant.face],
    clothingColor: [variant.clothingColor],
    flip: variant.isMirrored,
    size: 1000,
    scale: 84,
    translateX: -5,
    translateY: -10,
  });
  const [lightColor, deepColor] = backdrops[variant.backdrop];
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="100 0 800 1000" width="${width}" height="${width * 1.25}">
      <linearGradient id="backdrop" x2="0.6" y2="1">
        <stop stop-color="#${lightColor}"/><stop offset="1" stop-color="#${deepColor}"/>
      </linearGradient>
      <rect x="100" width="800" height="1000" fill="url(#backdrop)"/>
      <circle cx="${variant.isMirrored ? 620 : 380}" cy="330" r="300" fill="#fff" opacity="0.22"/>
      ${figure.toString()}
    </svg>`,
  );
}
