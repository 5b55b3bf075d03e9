import { expect, test } from 'vitest';
import { sessions } from '../../src/database/schema/accounts.js';
import { purgeExpiredCredentialsJob } from '../../src/modules/auth/auth.jobs.js';
import { DAY_MS, MINUTE_MS } from '../../src/utils/time.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
const refreshTokens = ({ refreshToken }) => server.api.post('/auth/refresh').send({ refreshToken });

test('an access token expires after 15 minutes', async () => {
  const member = await server.createMember();
  server.clock.advance(15 * MINUTE_MS);
  expect((await member.api.get('/me')).status).toBe(401);
});

test('a refresh returns a working access token', async () => {
  const member = await server.createMember();
  server.clock.advance(DAY_MS);
  const { body } = await refreshTokens(member);
  const response = await server.api.get('/me').auth(body.accessToken, { type: 'bearer' });
  expect(response.body.id).toBe(member.id);
});

test('a refresh token stays valid while its successor is unused', async () => {
  const member = await server.createMember();
  await refreshTokens(member);
  expect((await refreshTokens(member)).status).toBe(200);
});

test('a refresh token is refused once its successor was used', async () => {
  const member = await server.createMember();
  const { body: successor } = await refreshTokens(member);
  await refreshTokens(successor);
  expect((await refreshTokens(member)).status).toBe(401);
});

test('a refresh token expires after 60 idle days', async () => {
  const member = await server.createMember();
  server.clock.advance(60 * DAY_MS);
  expect((await refreshTokens(member)).status).toBe(401);
});

test('sign-out invalidates the access token at once', async () => {
  const member = await server.createMember();
  await server.api.post('/auth/sign-out').send({ refreshToken: member.refreshToken }).expect(204);
  expect((await member.api.get('/me')).status).toBe(401);
});

test('sign-out leaves the sessions of other devices open', async () => {
  const member = await server.createMember();
  const otherDevice = await server.signIn(member);
  await server.api.post('/auth/sign-out').send({ refreshToken: member.refreshToken });
  expect((await otherDevice.api.get('/me')).status).toBe(200);
});

test('the purge job deletes expired sessions only', async () => {
  const member = await server.createMember();
  server.clock.advance(60 * DAY_MS);
  const currentSession = await server.signIn(member);
  await purgeExpiredCredentialsJob.run(server.context);
  expect(await server.context.database.$count(sessions)).toBe(1);
  await currentSession.api.get('/me').expect(200);
});
