import { extendTailwindMerge } from 'tailwind-merge';

const textSizes = [
  'hero',
  'display',
  'title',
  'heading',
  'label',
  'body',
  'caption',
  'small',
  'tiny',
];

/** Joins class names; of two that conflict, the later one wins. */
export const mergeClasses = extendTailwindMerge({
  extend: {
    classGroups: { 'font-size': [{ text: textSizes }] },
    theme: { borderRadius: ['tile', 'bubble', 'card', 'sheet'] },
  },
});
