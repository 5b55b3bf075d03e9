import type { Context } from '../../src/context.js';
import { recordReceipt } from '../../src/modules/chat/receipts.service.js';
import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/time.js';
import { sendDemoPhoto, sendDemoText } from '../chat-messages.js';
import type { SeededMembers } from './seeded-members.js';

interface SeedConversation {
  nearbyMemberIndex: number;
  /** Age of the last message. */
  ageMs: number;
  unreadCount: number;
  /** A message without text is a photo. */
  messages: [sender: 'other' | 'login', text?: string][];
}

const MESSAGE_INTERVAL_MS = 2 * MINUTE_MS;

const conversations: SeedConversation[] = [
  {
    nearbyMemberIndex: 1,
    ageMs: 2 * MINUTE_MS,
    unreadCount: 2,
    messages: [
      ['other', 'Hey! Your profile says hiking. Ever done the Sintra ridge?'],
      ['login', 'Last month. It took me four hours and one wrong turn'],
      ['other', 'Only one? That deserves a coffee'],
      ['login', 'I never say no to coffee. This weekend?'],
      ['other', 'Let me check'],
      ['other', 'Saturday works. The kiosk at 6?'],
    ],
  },
  {
    nearbyMemberIndex: 4,
    ageMs: 3 * HOUR_MS,
    unreadCount: 0,
    messages: [
      ['other', 'Did the coast walk to Guincho this morning. Not a soul around'],
      ['login', 'That trail looks unreal'],
    ],
  },
  {
    nearbyMemberIndex: 6,
    ageMs: DAY_MS,
    unreadCount: 1,
    messages: [['other', 'Hi! New haircut, be honest'], ['other']],
  },
  {
    nearbyMemberIndex: 9,
    ageMs: 3 * DAY_MS,
    unreadCount: 0,
    messages: [
      ['login', 'Around on Friday?'],
      ['other', 'Away until Tuesday, visiting my sister up north'],
      ['login', 'Enjoy Porto!'],
    ],
  },
  {
    nearbyMemberIndex: 12,
    ageMs: 5 * DAY_MS,
    unreadCount: 0,
    messages: [
      ['other', 'Just moved here. Where do people go on a Sunday?'],
      ['login', 'Jardim da Estrela with a book, then the market in Campo de Ourique'],
      ['other', 'Thanks for the tips'],
    ],
  },
  {
    nearbyMemberIndex: 17,
    ageMs: 12 * DAY_MS,
    unreadCount: 0,
    messages: [
      ['login', 'Pineapple on pizza, really?'],
      ['other', 'I put it in my bio so that nobody finds out too late'],
      ['login', 'Ha, fair enough'],
    ],
  },
];

async function seedConversation(
  context: Context,
  conversation: SeedConversation,
  loginId: string,
  nearbyMemberId: string,
) {
  for (const [index, [sender, text]] of conversation.messages.entries()) {
    const laterMessageCount = conversation.messages.length - 1 - index;
    const ageMs = conversation.ageMs + laterMessageCount * MESSAGE_INTERVAL_MS;
    const sentAt = addDuration(context.clock.now(), -ageMs);
    const pastContext = { ...context, clock: { now: () => sentAt } };
    const [senderId, recipientId] =
      sender === 'login' ? [loginId, nearbyMemberId] : [nearbyMemberId, loginId];
    const message = text
      ? await sendDemoText(pastContext, senderId, recipientId, text)
      : await sendDemoPhoto(pastContext, senderId, recipientId);
    if (laterMessageCount >= conversation.unreadCount) {
      await recordReceipt(context, recipientId, 'read', message);
    }
  }
}

/** Gives both member logins the same conversations. */
export async function seedChat(context: Context, members: SeededMembers): Promise<void> {
  for (const conversation of conversations) {
    const nearbyMember = members.nearbyMembers[conversation.nearbyMemberIndex];
    if (!nearbyMember)
      throw new Error(`members.nearbyMembers has no index ${conversation.nearbyMemberIndex}`);
    for (const login of [members.free, members.premium]) {
      await seedConversation(context, conversation, login.id, nearbyMember.id);
    }
  }
}
