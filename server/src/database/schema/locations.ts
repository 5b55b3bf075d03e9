import { int, mysqlEnum, mysqlTable, smallint, tinyint, varchar } from 'drizzle-orm/mysql-core';
import { asciiColumn, instantColumn } from '../columns.js';
import { memberIdColumn } from './accounts.js';

export const locationModes = ['off', 'city', 'approximate'] as const;

/** The only position of a member. It is overwritten, so there is no history. */
export const locationSettings = mysqlTable('location_settings', {
  userId: memberIdColumn().primaryKey(),
  mode: mysqlEnum(locationModes).notNull(),
  /** Degrees × 100: the member's cell in mode `approximate`, else the center of his city. */
  latitudeE2: smallint().notNull(),
  longitudeE2: smallint().notNull(),
  cityId: int().notNull(),
  cityName: varchar({ length: 200 }).notNull(),
  /** The criminalizing country that he is in. With a mode other than `off`, he has accepted it. */
  protectedCountryCode: asciiColumn({ length: 2 }),
  /** Changes of cell or city in the hour that ends at `changeWindowEndsAt`. */
  changeCount: tinyint().notNull().default(0),
  changeWindowEndsAt: instantColumn(),
  updatedAt: instantColumn().notNull(),
});
