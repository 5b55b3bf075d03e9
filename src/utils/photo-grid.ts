import { limits } from '@/services/generated/constants';

const COLUMN_COUNT = 3;
const ROW_COUNT = Math.ceil(limits.photoMaxCount / COLUMN_COUNT);
const GAP = 10;

export interface SlotSize {
  width: number;
  height: number;
}

/** The size of one 4:5 slot of the photo editor. */
export function getSlotSize(gridWidth: number): SlotSize {
  const width = (gridWidth - (COLUMN_COUNT - 1) * GAP) / COLUMN_COUNT;
  return { width, height: (width * 5) / 4 };
}

export function getGridHeight(size: SlotSize): number {
  return ROW_COUNT * (size.height + GAP) - GAP;
}

export function getSlotOrigin(size: SlotSize, index: number): { left: number; top: number } {
  return {
    left: (index % COLUMN_COUNT) * (size.width + GAP),
    top: Math.floor(index / COLUMN_COUNT) * (size.height + GAP),
  };
}

/** The index of the slot whose origin is nearest to the point. */
export function findNearestSlot(size: SlotSize, left: number, top: number): number {
  'worklet';
  const column = Math.max(0, Math.min(COLUMN_COUNT - 1, Math.round(left / (size.width + GAP))));
  const row = Math.max(0, Math.min(ROW_COUNT - 1, Math.round(top / (size.height + GAP))));
  return row * COLUMN_COUNT + column;
}

/** An index past the end moves the item to the end. */
export function moveItem<Item>(items: Item[], item: Item, toIndex: number): Item[] {
  const others = items.filter((candidate) => candidate !== item);
  return [...others.slice(0, toIndex), item, ...others.slice(toIndex)];
}
