import { randomUUID } from 'node:crypto';
import {
  eraseDeletedAccountsJob,
  ERASURE_REPEAT_MS,
} from '../../src/modules/deletion/deletion.jobs.js';
import { listGifts } from '../../src/modules/gifts/gifts.service.js';
import { sendPhoto, sendText } from '../chat/support.js';
import { createStatus } from '../feed/support.js';
import { addFavorite, blockMember } from '../support/members.js';
import { createPhoto } from '../support/photos.js';
import type { TestServer } from '../support/test-server.js';

/** Values of the member from `createMemberWithData` that no other row holds. */
export const personalValues = {
  email: 'henrik@lapel.example',
  displayName: 'Henrik Lindqvist',
  bio: 'Sauna and sourdough',
  birthDate: '1978-03-21',
  cityName: 'Uppsala',
  postText: 'Fika at three',
  giftNote: 'For your first week',
};

/** A member who has used every feature, and the partner with whom he did. */
export async function createMemberWithData(server: TestServer) {
  const { postText, giftNote, ...profile } = personalValues;
  const position = { latitude: 59.86, longitude: 17.64 };
  const member = await server.createMember({
    ...profile,
    ...position,
    isPremium: true,
    points: 900,
  });
  const partner = await server.createMember();
  const blockedMember = await server.createMember();

  const profilePhoto = await createPhoto(server.context, member.id);
  const { conversationId } = await sendText(server, member, partner, 'See you on Friday');
  const { photo: chatPhoto } = await sendPhoto(server, member, partner);
  await sendText(server, partner, member, 'Looking forward to it');
  await createStatus(member, postText);
  const [gift] = await listGifts(server.context.database);
  await member.api
    .post('/gifts/sends')
    .send({
      idempotencyKey: randomUUID(),
      giftId: gift.id,
      recipientId: partner.id,
      note: giftNote,
    })
    .expect(200);
  await member.api
    .post('/promotions')
    .send({ kind: 'boost', idempotencyKey: randomUUID() })
    .expect(204);
  await member.api.post('/devices').send({ pushToken: 'push-token', platform: 'ios' }).expect(204);
  await member.api.get('/invites').expect(200);
  await blockMember(member, blockedMember);
  for (const [actor, other] of [
    [member, partner],
    [partner, member],
  ]) {
    await addFavorite(actor, other);
    await actor.api.post(`/members/${other.id}/views`).expect(204);
  }
  return { member, partner, conversationId, photoIds: [profilePhoto.id, chatPhoto.id] };
}

export async function runFinalErasure(server: TestServer) {
  server.clock.advance(ERASURE_REPEAT_MS);
  await eraseDeletedAccountsJob.run(server.context);
}
