import { z } from 'zod';
import { idSchema } from '../../http/common.schemas.js';
import { cursorSchema } from '../../http/cursor.js';
import { createPageSchema } from '../../http/paging.js';
import { memberSummarySchema } from '../../rules/member-summary.js';

const messagePhotoSchema = z
  .object({ id: z.uuid(), thumbhash: z.string(), width: z.int(), height: z.int() })
  .meta({ id: 'MessagePhoto' });

const messageGiftSchema = z
  .object({ name: z.string(), icon: z.string(), note: z.string().nullable() })
  .meta({ id: 'MessageGift' });

export const messageSchema = z
  .object({
    id: z.uuid(),
    conversationId: z.uuid(),
    sequence: z.int().describe('Counts from 1 within the conversation, without gaps.'),
    clientId: z.uuid(),
    senderId: z.uuid(),
    kind: z.enum(['text', 'photo', 'gift']),
    body: z.string().nullable(),
    photo: z
      .union([messagePhotoSchema, z.null()])
      .describe(
        'Null for the recipient when a moderator hid it or its sender deleted his account.',
      ),
    gift: z.union([messageGiftSchema, z.null()]),
    sentAt: z.iso.datetime(),
  })
  .meta({ id: 'Message' });

export const conversationSchema = z
  .object({
    id: z.uuid(),
    memberId: z.uuid().describe('The other member.'),
    member: z.union([memberSummarySchema, z.null()]).describe('Null for a deleted account.'),
    lastMessage: z
      .union([messageSchema, z.null()])
      .describe('Null after the requester cleared it.'),
    unreadCount: z.int(),
    hasReplied: z.boolean().describe('Whether the requester has sent a message in it.'),
    deliveredSequence: z.int().describe('The other member has received messages up to this one.'),
    readSequence: z.int().describe('The other member has read messages up to this one.'),
  })
  .meta({ id: 'Conversation' });

export const conversationDetailSchema = z
  .object({
    member: z.union([memberSummarySchema, z.null()]).describe('Null for a deleted account.'),
    conversation: z
      .union([conversationSchema, z.null()])
      .describe('Null before the first message.'),
    canReceiveReply: z
      .boolean()
      .describe("False when the requester's own `messageFrom` excludes the other member."),
    remainingStartCount: z
      .int()
      .nullable()
      .describe('Null when the conversation exists or the requester has Premium.'),
  })
  .meta({ id: 'ConversationDetail' });

export const conversationParamsSchema = z.object({ conversationId: idSchema });

export const conversationQuerySchema = z.object({
  filter: z.enum(['all', 'unread', 'favorites']).meta({ id: 'ConversationFilter' }).optional(),
  cursor: cursorSchema.optional(),
});

export const conversationPageSchema = createPageSchema(conversationSchema).meta({
  id: 'ConversationPage',
});

export const messageQuerySchema = z.object({
  after: idSchema.optional().describe('A message id: list the messages that follow it.'),
  before: idSchema.optional().describe('A message id: list the messages that precede it.'),
});

export const messagePageSchema = z
  .object({
    items: z.array(messageSchema).describe('Oldest first.'),
    hasMore: z.boolean().describe('Newer messages remain with `after`, older ones without it.'),
  })
  .meta({ id: 'MessagePage' });

export type Message = z.infer<typeof messageSchema>;
export type MessageQuery = z.infer<typeof messageQuerySchema>;
export type MessagePage = z.infer<typeof messagePageSchema>;
export type Conversation = z.infer<typeof conversationSchema>;
export type ConversationDetail = z.infer<typeof conversationDetailSchema>;
export type ConversationQuery = z.infer<typeof conversationQuerySchema>;
export type ConversationPage = z.infer<typeof conversationPageSchema>;
