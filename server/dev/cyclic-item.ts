import { getElement } from '../src/utils/arrays.js';

/** The item at `index`, which wraps around at the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return getElement(items, index % items.length);
}
