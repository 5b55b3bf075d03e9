import {
  bigint,
  boolean,
  date,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  smallint,
  tinyint,
} from 'drizzle-orm/mysql-core';
import { catalog } from '../../catalog.js';
import { instantColumn, uuidColumn } from '../columns.js';

/** One row per member who is listed by place, clustered by position. See `syncSearchRow`. */
export const searchRows = mysqlTable(
  'search_rows',
  {
    latitudeBand: smallint().notNull(),
    longitudeE2: smallint().notNull(),
    latitudeE2: smallint().notNull(),
    userId: uuidColumn().notNull().unique('search_rows_user'),
    isCityOnly: boolean().notNull(),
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
  },
  (table) => [
    primaryKey({
      name: 'search_rows_position',
      columns: [table.latitudeBand, table.longitudeE2, table.latitudeE2, table.userId],
    }),
  ],
);
