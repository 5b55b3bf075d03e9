import { getCyclicItem } from '../cyclic-item.js';
import { backdrops, type Appearance, type PortraitVariant } from './portrait-drawing.js';
import { createRandom } from './random.js';

/** The drawings that make up one member's photos. The first variant is his main photo. */
export interface PortraitSet {
  appearance: Appearance;
  variants: PortraitVariant[];
  hasGrayHair: boolean;
}

interface SkinToneOptions {
  skinColor: string;
  heads: Appearance['head'][];
  hairColors: string[];
}

const GRAY_HAIR_COLOR = 'c9c6c2';
const SETS_PER_SKIN_TONE = 30;

// prettier-ignore
const straightHeads: Appearance['head'][] = [
  'pomp', 'short4', 'short1', 'noHair1', 'shaved2', 'grayShort', 'short5', 'hatBeanie', 'short2',
  'short3', 'flatTop',
];
// prettier-ignore
const curlyHeads: Appearance['head'][] = [
  'twists', 'short2', 'noHair1', 'shaved2', 'twists2', 'short1', 'dreads2', 'flatTop', 'short3',
  'grayShort', 'afro',
];
// prettier-ignore
const facialHairs: Appearance['facialHair'][] = [
  'full', 'moustache6', 'full2', 'goatee2', 'chin', 'full3', 'moustache7', 'full', 'goatee1',
  'moustache4', 'full2', 'moustache5', 'moustache1',
];
// prettier-ignore
const clothingColors = [
  'f3efe8', '8a6d3b', 'b5532f', '3b4a6b', '4f6b61', '7c4a58', '5f7f96', 'c99a4b', '4a4f54', 'a9b8a0',
];

const skinTones = {
  pale: { skinColor: 'ffdbb4', heads: straightHeads, hairColors: ['a55728', 'c9a25f', '6b3a2a'] },
  light: { skinColor: 'edb98a', heads: straightHeads, hairColors: ['6b3a2a', '4a312c'] },
  tan: { skinColor: 'd99a68', heads: straightHeads, hairColors: ['4a312c', '6b3a2a'] },
  brown: { skinColor: 'b5733f', heads: curlyHeads, hairColors: ['2c1b18'] },
  dark: { skinColor: '8f5d3e', heads: curlyHeads, hairColors: ['2c1b18'] },
} satisfies Record<string, SkinToneOptions>;

export type SkinTone = keyof typeof skinTones;

/** Returns `count` variants. A larger `count` with the same `key` extends the same list. */
export function createVariants(key: string, count: number): PortraitVariant[] {
  const { helpers, datatype } = createRandom(`scenes-${key}`);
  const backdropNames = helpers.shuffle(Object.keys(backdrops) as PortraitVariant['backdrop'][]);
  const shuffledClothingColors = helpers.shuffle(clothingColors);
  return Array.from({ length: count }, (_, index) => ({
    face: helpers.arrayElement(['smile', 'smile', 'calm', 'calm', 'cheeky'] as const),
    clothingColor: getCyclicItem(shuffledClothingColors, index),
    backdrop: getCyclicItem(backdropNames, index),
    isMirrored: datatype.boolean(0.3),
  }));
}

/** The pool is finite, so that few drawings need processing: `index` wraps around. */
export function getPortraitSet(skinTone: SkinTone, index: number): PortraitSet {
  const poolIndex = index % SETS_PER_SKIN_TONE;
  const key = `${skinTone}-${poolIndex}`;
  const { helpers } = createRandom(key);
  const { skinColor, heads, hairColors } = skinTones[skinTone];
  // The offset keeps the sets with one index from sharing a haircut across skin tones.
  const styleIndex = poolIndex + Object.keys(skinTones).indexOf(skinTone) * 4;
  const head = getCyclicItem(heads, styleIndex);
  const hasGrayHair = head === 'grayShort';
  return {
    appearance: {
      head,
      facialHair: hasGrayHair ? 'full4' : getCyclicItem(facialHairs, styleIndex),
      glasses: helpers.maybe(
        () => helpers.arrayElement(['glasses', 'glasses2', 'glasses3', 'glasses5'] as const),
        { probability: 0.25 },
      ),
      skinColor,
      hairColor: hasGrayHair ? GRAY_HAIR_COLOR : helpers.arrayElement(hairColors),
    },
    variants: createVariants(key, helpers.arrayElement([1, 1, 1, 2, 2, 2, 3, 4])),
    hasGrayHair,
  };
}
