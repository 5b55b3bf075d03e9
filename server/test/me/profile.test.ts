import { expect, test } from 'vitest';
import { catalog } from '../../src/catalog.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function updateProfile(changes) {
  const member = await server.createMember();
  return member.api.patch('/me/profile').send(changes);
}

test('emoji and other scripts survive in the name and the bio', async () => {
  const changes = { displayName: '健太 😀', bio: 'مرحبا 😀 👨‍👨‍👦' };
  expect((await updateProfile(changes)).body.profile).toMatchObject(changes);
});

test('lengths count code points', async () => {
  const changes = { displayName: '😀'.repeat(30), bio: '😀'.repeat(500) };
  expect((await updateProfile(changes)).body.profile).toMatchObject(changes);
});

test('a name is trimmed, single-spaced and composed', async () => {
  const response = await updateProfile({ displayName: '  Andre\u0301 \n Silva ' });
  expect(response.body.profile.displayName).toBe('André Silva');
});

test.each([
  ['displayName', 'A'],
  ['displayName', '😀'],
  ['displayName', ' \u200b\u3164 '],
  ['displayName', 'A'.repeat(31)],
  ['bio', 'a'.repeat(501)],
  ['tags', catalog.tags.slice(0, 11)],
  ['heightCm', 30],
])('invalid %s is refused by name (case %#)', async (parameter, value) => {
  const response = await updateProfile({ [parameter]: value });
  expect([response.status, response.body.details.parameter]).toEqual([400, parameter]);
});

test('the birth date cannot be changed', async () => {
  expect((await updateProfile({ birthDate: '2010-01-01' })).body.age).toBe(35);
});

test('a privacy change leaves the other switches as they were', async () => {
  const member = await server.createMember();
  const response = await member.api.patch('/me/privacy').send({ showInViewers: false });
  expect(response.body.privacy).toEqual({
    showInExplore: true,
    showInViewers: false,
    messageFrom: 'everyone',
  });
});
