import type { Context } from '../../src/context.js';
import { recordReceipt } from '../../src/modules/chat/receipts.service.js';
import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/time.js';
import { sendDemoPhoto, sendDemoText } from '../chat-messages.js';
import type { Cast } from './cast.js';

interface Script {
  localIndex: number;
  /** Age of the last message. */
  ageMs: number;
  unreadCount: number;
  /** A line without text is a photo. */
  lines: [sender: 'local' | 'login', text?: string][];
}

const LINE_INTERVAL_MS = 2 * MINUTE_MS;

const scripts: Script[] = [
  {
    localIndex: 1,
    ageMs: 2 * MINUTE_MS,
    unreadCount: 2,
    lines: [
      ['local', 'Hey! Your profile says hiking. Ever done the Sintra ridge?'],
      ['login', 'Last month. It took me four hours and one wrong turn'],
      ['local', 'Only one? That deserves a coffee'],
      ['login', 'I never say no to coffee. This weekend?'],
      ['local', 'Let me check'],
      ['local', 'Saturday works. The kiosk at 6?'],
    ],
  },
  {
    localIndex: 4,
    ageMs: 3 * HOUR_MS,
    unreadCount: 0,
    lines: [
      ['local', 'Did the coast walk to Guincho this morning. Not a soul around'],
      ['login', 'That trail looks unreal'],
    ],
  },
  {
    localIndex: 6,
    ageMs: DAY_MS,
    unreadCount: 1,
    lines: [['local', 'Hi! New haircut, be honest'], ['local']],
  },
  {
    localIndex: 9,
    ageMs: 3 * DAY_MS,
    unreadCount: 0,
    lines: [
      ['login', 'Around on Friday?'],
      ['local', 'Away until Tuesday, visiting my sister up north'],
      ['login', 'Enjoy Porto!'],
    ],
  },
  {
    localIndex: 12,
    ageMs: 5 * DAY_MS,
    unreadCount: 0,
    lines: [
      ['local', 'Just moved here. Where do people go on a Sunday?'],
      ['login', 'Jardim da Estrela with a book, then the market in Campo de Ourique'],
      ['local', 'Thanks for the tips'],
    ],
  },
  {
    localIndex: 17,
    ageMs: 12 * DAY_MS,
    unreadCount: 0,
    lines: [
      ['login', 'Pineapple on pizza, really?'],
      ['local', 'I put it in my bio so that nobody finds out too late'],
      ['login', 'Ha, fair enough'],
    ],
  },
];

async function playScript(context: Context, script: Script, loginId: string, localId: string) {
  for (const [index, [sender, text]] of script.lines.entries()) {
    const laterLineCount = script.lines.length - 1 - index;
    const ageMs = script.ageMs + laterLineCount * LINE_INTERVAL_MS;
    const sentAt = addDuration(context.clock.now(), -ageMs);
    const pastContext = { ...context, clock: { now: () => sentAt } };
    const [senderId, recipientId] = sender === 'login' ? [loginId, localId] : [localId, loginId];
    const message = text
      ? await sendDemoText(pastContext, senderId, recipientId, text)
      : await sendDemoPhoto(pastContext, senderId, recipientId);
    if (laterLineCount >= script.unreadCount) {
      await recordReceipt(context, recipientId, 'read', message);
    }
  }
}

/** Gives both member logins the same conversations. */
export async function seedChat(context: Context, cast: Cast): Promise<void> {
  for (const script of scripts) {
    const local = cast.locals[script.localIndex];
    if (!local) throw new Error(`cast.locals has no index ${script.localIndex}`);
    for (const login of [cast.free, cast.premium]) {
      await playScript(context, script, login.id, local.id);
    }
  }
}
