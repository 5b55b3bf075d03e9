import { expect, test } from 'vitest';
import { updateUser } from '../support/members.js';
import { updatePhoto, uploadPhoto } from '../support/photos.js';
import { setUpTestServer } from '../support/test-server.js';
import { connectMember } from './support.js';

const server = setUpTestServer();

async function createChatPhoto(member): Promise<string> {
  return (await uploadPhoto(member, { purpose: 'chat' })).body.id;
}

async function uploadAndSendPhoto() {
  const sender = await connectMember(server);
  const recipient = await server.createMember();
  const photoId = await createChatPhoto(sender);
  const answer = await sender.client.sendMessage({
    recipientId: recipient.id,
    kind: 'photo',
    photoId,
  });
  return { sender, recipient, photoId, message: answer.message };
}

async function getLastPhoto(member) {
  return (await member.api.get('/conversations')).body.items[0].lastMessage.photo;
}

test('the message holds the size of its photo', async () => {
  const { message, photoId } = await uploadAndSendPhoto();
  expect(message.photo).toMatchObject({ id: photoId, width: 80, height: 100 });
});

test('the recipient can load the photo without approval', async () => {
  const { recipient, photoId } = await uploadAndSendPhoto();
  expect((await recipient.api.get(`/photos/${photoId}?size=full`)).status).toBe(200);
});

test('a third member gets 404 for the photo', async () => {
  const { photoId } = await uploadAndSendPhoto();
  const { api } = await server.createMember();
  expect((await api.get(`/photos/${photoId}?size=full`)).status).toBe(404);
});

test("a member cannot send another member's photo", async () => {
  const { client } = await connectMember(server);
  const owner = await server.createMember();
  const photoId = await createChatPhoto(owner);
  const answer = await client.sendMessage({ recipientId: owner.id, kind: 'photo', photoId });
  expect(answer.error.code).toBe('photo_invalid');
});

test('a pending profile photo cannot be sent', async () => {
  const sender = await connectMember(server);
  const recipientId = (await server.createMember()).id;
  const photoId = (await uploadPhoto(sender)).body.id;
  const answer = await sender.client.sendMessage({ recipientId, kind: 'photo', photoId });
  expect(answer.error.code).toBe('photo_invalid');
});

test('a sent photo cannot be sent to a second member', async () => {
  const { sender, photoId } = await uploadAndSendPhoto();
  const recipientId = (await server.createMember()).id;
  const answer = await sender.client.sendMessage({ recipientId, kind: 'photo', photoId });
  expect(answer.error.code).toBe('photo_invalid');
});

test("a hidden photo leaves the recipient's history only, so the sender cannot tell who reported it", async () => {
  const { sender, recipient, photoId, message } = await uploadAndSendPhoto();
  await updatePhoto(server.context, photoId, { state: 'hidden' });
  expect(await getLastPhoto(recipient)).toBeNull();
  expect(await getLastPhoto(sender)).toEqual(message.photo);
});

test("a deleted member's photo leaves the history before it is erased", async () => {
  const { sender, recipient } = await uploadAndSendPhoto();
  await updateUser(server, sender, { status: 'deleted' });
  expect(await getLastPhoto(recipient)).toBeNull();
});
