import { and, desc, eq, lt, or, type Column } from 'drizzle-orm';
import { z } from 'zod';
import type { Keys } from '../keys.js';
import { cursorSchema, decodeCursor, encodeCursor } from './cursor.js';

export const RECENCY_PAGE_SIZE = 50;

export const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });

const positionSchema = z.object({ createdAt: z.coerce.date(), id: z.string() });

type Position = z.infer<typeof positionSchema>;

/** The clauses that select one page of a newest-first list, and one more row to detect the next. */
export function createPageClauses(
  keys: Keys,
  columns: Record<keyof Position, Column>,
  cursor: string | undefined,
  pageSize = RECENCY_PAGE_SIZE,
) {
  const position = cursor === undefined ? undefined : decodeCursor(keys, positionSchema, cursor);
  return {
    condition:
      position &&
      or(
        lt(columns.createdAt, position.createdAt),
        and(eq(columns.createdAt, position.createdAt), lt(columns.id, position.id)),
      ),
    order: [desc(columns.createdAt), desc(columns.id)],
    limit: pageSize + 1,
  };
}

/** Splits the result of a `createPageClauses` query into its page and the next page's cursor. */
export function createPage<Row extends Position>(
  keys: Keys,
  rows: Row[],
  pageSize = RECENCY_PAGE_SIZE,
) {
  const pageRows = rows.slice(0, pageSize);
  const lastRow = rows.length > pageSize ? pageRows.at(-1) : undefined;
  const nextCursor = lastRow ? encodeCursor(keys, positionSchema.parse(lastRow)) : null;
  return { pageRows, nextCursor };
}
