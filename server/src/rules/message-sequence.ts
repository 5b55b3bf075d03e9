import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../database/connection.js';
import { messages } from '../database/schema/chat.js';

/** Returns undefined when the message is unknown or belongs to another conversation. */
export async function findMessageSequence(
  database: Queryable,
  conversationId: string,
  messageId: string,
): Promise<number | undefined> {
  const [message] = await database
    .select({ sequence: messages.sequence })
    .from(messages)
    .where(and(eq(messages.id, messageId), eq(messages.conversationId, conversationId)));
  return message?.sequence;
}
