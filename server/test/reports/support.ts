import { randomUUID } from 'node:crypto';
import type { TestMember, TestServer } from '../support/test-server.js';

export function sendReport(reporter: TestMember, subject: object, fields: object = {}) {
  return reporter.api
    .post('/reports')
    .send({ id: randomUUID(), subject, reason: 'spam', ...fields });
}

/** Returns the report's id. */
export async function reportMember(reporter: TestMember, target: { id: string }, fields = {}) {
  const id = randomUUID();
  await sendReport(reporter, { kind: 'member', memberId: target.id }, { id, ...fields }).expect(
    204,
  );
  return id;
}

export async function createReportMembers(server: TestServer) {
  return {
    reporter: await server.createMember({ displayName: 'Rafael' }),
    target: await server.createMember({ displayName: 'Emil', bio: 'Ask me about savings' }),
    moderator: await server.createMember({ displayName: 'Alex', role: 'moderator' }),
  };
}

export async function listQueue(moderator: TestMember) {
  return (await moderator.api.get('/moderation/reports').expect(200)).body.items;
}

export function decideReport(moderator: TestMember, reportId: string, decision: object) {
  return moderator.api.post(`/moderation/reports/${reportId}/decision`).send(decision);
}

export async function suspendMember(moderator: TestMember, target: { id: string }) {
  const reportId = await reportMember(moderator, target);
  await decideReport(moderator, reportId, { kind: 'suspend', reason: 'abuse' }).expect(204);
}

export function getMessageSubject(message: { id: string; conversationId: string }) {
  return { kind: 'message', conversationId: message.conversationId, messageId: message.id };
}
