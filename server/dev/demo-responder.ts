import { setTimeout } from 'node:timers/promises';
import { and, eq, isNull, like, notInArray } from 'drizzle-orm';
import type { Context } from '../src/context.js';
import { sessions, users } from '../src/database/schema/accounts.js';
import type { Message } from '../src/modules/chat/chat.schemas.js';
import { recordReceipt } from '../src/modules/chat/receipts.service.js';
import { recordActivity } from '../src/rules/activity.js';
import { sendDemoText } from './chat-messages.js';
import { getCyclicItem } from './cyclic-item.js';
import { testLogins } from './test-logins.js';

const repliesByKind: Record<Message['kind'], string[]> = {
  text: [
    'Hey! Good to hear from you. How is your day going?',
    'Ha, I like that.',
    'I was about to go for a coffee. Do you know a good place?',
    'Tell me more 🙂',
    'That works for me. Saturday?',
  ],
  photo: ['Great photo!', 'Where was that taken?'],
  gift: ['That is so sweet, thank you!', 'You made my day.'],
};

/** A seeded member whom nobody is signed in as. */
async function isDemoMember({ database }: Context, memberId: string): Promise<boolean> {
  const loginEmails = Object.values(testLogins).map(({ email }) => email);
  const rows = await database
    .select({ id: users.id })
    .from(users)
    .leftJoin(sessions, eq(sessions.userId, users.id))
    .where(
      and(
        eq(users.id, memberId),
        like(users.authSubject, '%lapel.example'),
        notInArray(users.authSubject, loginEmails),
        isNull(sessions.id),
      ),
    );
  return rows.length > 0;
}

/** Makes the demo members receive, read and answer messages, `stepDelayMs` apart. */
export function startDemoResponder(context: Context, stepDelayMs = 900): void {
  async function answerMessage(message: Message, memberId: string): Promise<void> {
    if (!(await isDemoMember(context, memberId))) return;
    if (await isDemoMember(context, message.senderId)) return;

    await recordActivity(context.database, memberId, context.clock.now());
    for (const state of ['delivered', 'read'] as const) {
      await setTimeout(stepDelayMs);
      await recordReceipt(context, memberId, state, message);
    }
    await setTimeout(stepDelayMs);
    const replies = repliesByKind[message.kind];
    const body = getCyclicItem(replies, Math.floor(message.sequence / 2));
    await sendDemoText(context, memberId, message.senderId, body);
  }

  context.eventBus.subscribe((busMessage) => {
    if (busMessage.type !== 'deliver' || busMessage.event.type !== 'message.new') return;
    const { message, recipientId } = busMessage.event;
    answerMessage(message, recipientId).catch((error: unknown) => {
      context.logger.warn({ error }, 'the demo member could not answer');
    });
  });
}
