import { z } from 'zod';
import { encodeCursor } from '../../http/cursor.js';
import type { Keys } from '../../keys.js';

const PAGE_SIZE = 20;

/** One row more than a page, which tells whether another page follows. */
export const ROW_LIMIT = PAGE_SIZE + 1;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `positionSchema` picks the cursor's fields from the page's last row. */
export function createPage<Row>(
  keys: Keys,
  positionSchema: z.ZodType<object>,
  rows: Row[],
): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const hasNextPage = rows.length > PAGE_SIZE;
  return {
    items,
    nextCursor: hasNextPage ? encodeCursor(keys, positionSchema.parse(items.at(-1))) : null,
  };
}
