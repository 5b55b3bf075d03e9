import { sendDemoMessage, sendDemoText } from '../../dev/chat-messages.js';
import type { MemberOptions } from '../../dev/create-member.js';
import { createPhoto } from '../support/photos.js';
import { connectSocket } from '../support/socket-client.js';
import type { TestMember, TestServer } from '../support/test-server.js';

type Member = { id: string };

export async function connectMember(server: TestServer, options?: MemberOptions) {
  const member = await server.createMember(options);
  return { ...member, client: await connectSocket(server, member) };
}

/** Sends without a socket and without the daily limit. */
export function sendText(server: TestServer, sender: Member, recipient: Member, body = 'Hello') {
  return sendDemoText(server.context, sender.id, recipient.id, body);
}

export async function sendPhoto(server: TestServer, sender: Member, recipient: Member) {
  const { id: photoId } = await createPhoto(server.context, sender.id, { purpose: 'chat' });
  return sendDemoMessage(server.context, sender.id, recipient.id, { kind: 'photo', photoId });
}

export async function listBodies(member: TestMember, conversationId: string, query = {}) {
  const response = await member.api.get(`/conversations/${conversationId}/messages`).query(query);
  return response.body.items.map(({ body }) => body);
}
