import { and, desc, eq, lt, or, type Column } from 'drizzle-orm';
import { z } from 'zod';
import type { Keys } from '../keys.js';
import { cursorSchema, decodeCursor, encodeCursor } from './cursor.js';

export const DEFAULT_PAGE_SIZE = 50;

export const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** A row's position in a list that is ordered by time. */
export const timePositionSchema = z.object({ createdAt: z.coerce.date(), id: z.string() });

type TimePosition = z.infer<typeof timePositionSchema>;

/** The clauses that select one page of a newest-first list, and one more row to detect the next. */
export function createPageClauses(
  keys: Keys,
  columns: Record<keyof TimePosition, Column>,
  cursor: string | undefined,
) {
  const position = cursor ? decodeCursor(keys, timePositionSchema, cursor) : undefined;
  return {
    condition:
      position &&
      or(
        lt(columns.createdAt, position.createdAt),
        and(eq(columns.createdAt, position.createdAt), lt(columns.id, position.id)),
      ),
    order: [desc(columns.createdAt), desc(columns.id)],
    limit: DEFAULT_PAGE_SIZE + 1,
  };
}

/** Splits the result of a query for `pageSize + 1` rows into its page and the next page's cursor. */
export function splitPage<Row>(
  keys: Keys,
  rows: Row[],
  pageSize: number,
  getPosition: (row: Row) => object,
) {
  const pageRows = rows.slice(0, pageSize);
  const lastRow = rows.length > pageSize ? pageRows.at(-1) : undefined;
  return { pageRows, nextCursor: lastRow ? encodeCursor(keys, getPosition(lastRow)) : null };
}

/** `splitPage` for a list that is ordered by time. */
export function createPage<Row extends TimePosition>(
  keys: Keys,
  rows: Row[],
  pageSize = DEFAULT_PAGE_SIZE,
) {
  return splitPage(keys, rows, pageSize, ({ createdAt, id }) => ({ createdAt, id }));
}
