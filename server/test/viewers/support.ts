import { randomUUID } from 'node:crypto';
import { createMember, type MemberOptions } from '../../dev/create-member.js';
import { recordView } from '../../src/modules/viewers/record-view.service.js';
import type { TestMember, TestServer } from '../support/test-server.js';

const VIEW_SPACING_MS = 1000;

/** Creates a member who views `member` one second later. */
export async function addViewer(server: TestServer, member: TestMember, options?: MemberOptions) {
  const viewer = await createMember(server.context, options);
  server.clock.advance(VIEW_SPACING_MS);
  await recordView(server.context, viewer.id, member.id);
  return viewer;
}

/** Returns the viewers in the list's order: "Viewer 1" is the most recent. */
export async function addViewers(server: TestServer, member: TestMember, viewerCount: number) {
  const viewers = [];
  for (let rank = viewerCount; rank >= 1; rank -= 1) {
    viewers.unshift(await addViewer(server, member, { displayName: `Viewer ${rank}` }));
  }
  return viewers;
}

export async function getOverview(server: TestServer, member: TestMember, timeZone?: string) {
  const { api } = await server.signIn(member);
  return (await api.get('/viewers').query({ timeZone }).expect(200)).body;
}

export async function getFullList(server: TestServer, member: TestMember, query = {}) {
  const { api } = await server.signIn(member);
  return (await api.get('/viewers/all').query(query).expect(200)).body;
}

export function unlockList(member: TestMember, idempotencyKey = randomUUID()) {
  return member.api.post('/viewers/unlock').send({ idempotencyKey });
}

export function getNames(viewers) {
  return viewers.map((viewer) => viewer.member.displayName);
}
