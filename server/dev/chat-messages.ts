import { randomUUID } from 'node:crypto';
import type { Context } from '../src/context.js';
import type { Message } from '../src/modules/chat/chat.schemas.js';
import { sendMessage, type MessagePayload } from '../src/modules/chat/send.service.js';
import { storePhoto } from '../src/modules/photos/photo-storage.js';
import { getPortraitSet } from './seed/portrait-pool.js';
import { getProcessedPortrait } from './seed/portraits.js';

/** Sends through the real send path, without the daily limit. */
export function sendDemoMessage(
  context: Context,
  senderId: string,
  recipientId: string,
  content: MessagePayload,
) {
  const sender = { memberId: senderId, isPremium: true };
  return sendMessage(context, sender, { clientId: randomUUID(), recipientId, content });
}

export function sendDemoText(
  context: Context,
  senderId: string,
  recipientId: string,
  body: string,
): Promise<Message> {
  return sendDemoMessage(context, senderId, recipientId, { kind: 'text', body });
}

export async function sendDemoPhoto(
  context: Context,
  senderId: string,
  recipientId: string,
): Promise<Message> {
  const processed = await getProcessedPortrait(getPortraitSet('light', 0).appearance, {
    face: 'cheeky',
    clothingColor: 'b5532f',
    backdrop: 'lagoon',
  });
  const newPhoto = { userId: senderId, purpose: 'chat', state: 'approved', processed } as const;
  const photo = await storePhoto(context, newPhoto);
  return sendDemoMessage(context, senderId, recipientId, { kind: 'photo', photoId: photo.id });
}
