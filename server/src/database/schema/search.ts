import {
  bigint,
  boolean,
  date,
  index,
  int,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  smallint,
  tinyint,
} from 'drizzle-orm/mysql-core';
import { catalog } from '../../catalog.js';
import { instantColumn, uuidColumn } from '../columns.js';

/** The leading primary key columns of a table that `isWithinRing` can search. */
export const createPositionColumns = () => ({
  /** First in the key, so that a search within 5 km skips the crowd at a city's center. */
  isCityOnly: boolean().notNull(),
  cellKey: int().notNull(),
  /** In the primary key only so that every secondary index holds the position. */
  latitudeE2: smallint().notNull(),
  longitudeE2: smallint().notNull(),
});

/** One row per member who is listed by place, clustered by position. See `syncSearchRow`. */
export const searchRows = mysqlTable(
  'search_rows',
  {
    ...createPositionColumns(),
    userId: uuidColumn().notNull().unique('search_rows_user'),
    showInExplore: boolean().notNull(),
    hasPhoto: boolean().notNull(),
    birthDate: date({ mode: 'string' }).notNull(),
    lookingForMask: tinyint().notNull(),
    tagMask: bigint({ mode: 'bigint' }).notNull(),
    languageMask: bigint({ mode: 'bigint' }).notNull(),
    heightCm: smallint(),
    bodyType: mysqlEnum(catalog.bodyTypes),
    position: mysqlEnum(catalog.positions),
    relationship: mysqlEnum(catalog.relationships),
    joinedAt: instantColumn().notNull(),
    lastActiveAt: instantColumn().notNull(),
    /** The end of the member's latest promotion of each kind. */
    boostEndsAt: instantColumn(),
    spotlightEndsAt: instantColumn(),
  },
  (table) => [
    primaryKey({
      name: 'search_rows_position',
      columns: [table.isCityOnly, table.cellKey, table.latitudeE2, table.longitudeE2, table.userId],
    }),
    index('search_rows_boost').on(table.boostEndsAt),
    index('search_rows_spotlight').on(table.spotlightEndsAt),
  ],
);
