import { sendDemoText } from '../../dev/chat-messages.js';
import type { MemberOptions } from '../../dev/create-member.js';
import { blocks, favorites } from '../../src/database/schema/relationships.js';
import { connectSocket } from '../support/socket-client.js';
import type { TestMember, TestServer } from '../support/test-server.js';

type Member = { id: string };

export async function connectMember(server: TestServer, options?: MemberOptions) {
  const member = await server.createMember(options);
  return { ...member, client: await connectSocket(server, member) };
}

export async function createMembers(server: TestServer, memberCount: number) {
  const members: TestMember[] = [];
  while (members.length < memberCount) members.push(await server.createMember());
  return members;
}

/** Sends without a socket and without the daily limit. */
export function sendText(server: TestServer, sender: Member, recipient: Member, body = 'Hello') {
  return sendDemoText(server.context, sender.id, recipient.id, body);
}

export async function listBodies(member: TestMember, conversationId: string, query = {}) {
  const response = await member.api.get(`/conversations/${conversationId}/messages`).query(query);
  return response.body.items.map(({ body }) => body);
}

export async function blockMember(
  { context, clock }: TestServer,
  blocker: Member,
  blocked: Member,
) {
  await context.database
    .insert(blocks)
    .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: clock.now() });
}

export async function addFavorite(
  { context, clock }: TestServer,
  member: Member,
  favorite: Member,
) {
  await context.database
    .insert(favorites)
    .values({ userId: member.id, favoriteId: favorite.id, createdAt: clock.now() });
}
