import { expect, test } from 'vitest';
import { limits } from '../../src/limits.js';
import { failNextMail, getWrongCode, requestCode } from '../support/sign-in.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
const email = 'bruno@lapel.example';

async function failCodeRequest() {
  failNextMail(server);
  await server.api.post('/auth/code').send({ email }).expect(503);
}

const verifyCode = (code: string) => server.api.post('/auth/verify').send({ email, code });

test('failed requests leave the address exactly its five codes an hour', async () => {
  const limit = limits.signInCodesPerAddressPerHour;
  for (let index = 0; index < limit; index += 1) await failCodeRequest();
  for (let index = 0; index < limit; index += 1) await requestCode(server, email);
  await server.api.post('/auth/code').send({ email }).expect(429);
});

test('a failed request leaves the earlier code valid', async () => {
  await server.createMember({ email });
  const { code } = await requestCode(server, email);
  await failCodeRequest();
  await verifyCode(code).expect(200);
});

test('a failed request grants no further attempts', async () => {
  const { code } = await requestCode(server, email);
  for (let index = 0; index < limits.signInCodeAttempts; index += 1) {
    await verifyCode(getWrongCode(code));
  }
  await failCodeRequest();
  expect((await verifyCode(getWrongCode(code))).body.code).toBe('code_attempts_exhausted');
});
