import { boolean, date, mysqlEnum, mysqlTable, smallint, varchar } from 'drizzle-orm/mysql-core';
import { catalog, type Language, type LookingFor, type Tag } from '../../catalog.js';
import { limits } from '../../limits.js';
import { asciiColumn, instantColumn, listColumn, uuidColumn } from '../columns.js';
import { memberIdColumn } from './accounts.js';

export const profiles = mysqlTable('profiles', {
  userId: memberIdColumn().primaryKey(),
  /** Empty until the name step of setup. */
  displayName: varchar({ length: limits.displayNameMaxLength }).notNull(),
  birthDate: date({ mode: 'string' }).notNull(),
  bio: varchar({ length: limits.bioMaxLength }).notNull(),
  tags: listColumn<Tag>().notNull(),
  lookingFor: listColumn<LookingFor>().notNull(),
  heightCm: smallint(),
  bodyType: mysqlEnum(catalog.bodyTypes),
  position: mysqlEnum(catalog.positions),
  relationship: mysqlEnum(catalog.relationships),
  languages: listColumn<Language>().notNull(),
  /** The first approved photo, copied by `syncMainPhoto` so that lists need no photo query. */
  mainPhotoId: uuidColumn(),
  mainPhotoThumbhash: asciiColumn({ length: 48 }),
  lastActiveAt: instantColumn().notNull(),
});

export const privacySettings = mysqlTable('privacy_settings', {
  userId: memberIdColumn().primaryKey(),
  showInExplore: boolean().notNull().default(true),
  showInViewers: boolean().notNull().default(true),
  messageFrom: mysqlEnum(['everyone', 'premiumOrFavorites']).notNull().default('everyone'),
});

export const notificationSettings = mysqlTable('notification_settings', {
  userId: memberIdColumn().primaryKey(),
  messages: boolean().notNull().default(true),
  gifts: boolean().notNull().default(true),
  viewers: boolean().notNull().default(true),
  feed: boolean().notNull().default(false),
});
