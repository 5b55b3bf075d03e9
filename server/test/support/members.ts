import { eq } from 'drizzle-orm';
import type { MemberOptions } from '../../dev/create-member.js';
import { users } from '../../src/database/schema/accounts.js';
import { getBalance } from '../../src/rules/ledger.js';
import type { TestMember, TestServer } from './test-server.js';

export function createMembers(server: TestServer, memberCount: number, options?: MemberOptions) {
  return Promise.all(Array.from({ length: memberCount }, () => server.createMember(options)));
}

export async function createMemberWithDevice(server: TestServer, pushToken = 'token-1') {
  const member = await server.createMember();
  await member.api.post('/devices').send({ pushToken, platform: 'ios' }).expect(204);
  return member;
}

/** Changes the `users` row alone. `setAccountStatus` also updates what follows from a status. */
export async function updateUser(
  server: TestServer,
  member: { id: string },
  changes: Partial<typeof users.$inferInsert>,
) {
  await server.context.database.update(users).set(changes).where(eq(users.id, member.id));
}

export function getPoints(server: TestServer, member: { id: string }) {
  return getBalance(server.context.database, member.id);
}

export async function blockMember(blocker: TestMember, blocked: { id: string }) {
  await blocker.api.put(`/blocks/${blocked.id}`).expect(204);
}

export async function addFavorite(member: TestMember, favorite: { id: string }) {
  await member.api.put(`/favorites/${favorite.id}`).expect(204);
}
