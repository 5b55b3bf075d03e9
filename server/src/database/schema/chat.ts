import {
  index,
  int,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  text,
  unique,
} from 'drizzle-orm/mysql-core';
import { instantColumn, uuidColumn } from '../columns.js';
import { memberIdColumn } from './accounts.js';

/** A pair of members has one conversation, created with its first message. */
export const conversations = mysqlTable(
  'conversations',
  {
    id: uuidColumn().primaryKey(),
    starterId: memberIdColumn(),
    lastSequence: int().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index('conversations_starter').on(table.starterId, table.createdAt)],
);

const conversationIdColumn = () =>
  uuidColumn()
    .notNull()
    .references(() => conversations.id);

/** One member's side of a conversation. */
export const participants = mysqlTable(
  'participants',
  {
    userId: memberIdColumn(),
    otherMemberId: memberIdColumn(),
    conversationId: conversationIdColumn(),
    /** The sequence of this member's latest message; 0 until he sends one. */
    sentSequence: int().notNull().default(0),
    deliveredSequence: int().notNull().default(0),
    readSequence: int().notNull().default(0),
    /** Messages up to this sequence are deleted for this member only. */
    clearedSequence: int().notNull().default(0),
    unreadCount: int().notNull().default(0),
    lastMessageAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.otherMemberId] }),
    unique('participants_conversation').on(table.conversationId, table.userId),
    index('participants_recent').on(table.userId, table.lastMessageAt),
  ],
);

export const messages = mysqlTable(
  'messages',
  {
    conversationId: conversationIdColumn(),
    sequence: int().notNull(),
    id: uuidColumn().notNull().unique('messages_id'),
    senderId: memberIdColumn(),
    clientId: uuidColumn().notNull(),
    kind: mysqlEnum(['text', 'photo', 'gift']).notNull(),
    body: text(),
    photoId: uuidColumn(),
    giftSendId: uuidColumn(),
    sentAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.sequence] }),
    unique('messages_client_id').on(table.senderId, table.clientId),
  ],
);
