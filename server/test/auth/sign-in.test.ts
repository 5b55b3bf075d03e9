import { describe, expect, test } from 'vitest';
import { users } from '../../src/database/schema/accounts.js';
import { MINUTE_MS } from '../../src/utils/time.js';
import { dumpDatabase } from '../support/database-dump.js';
import { getWrongCode, requestCode } from '../support/sign-in.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
const email = 'new@example.com';
const signUpFields = { birthDate: '1990-03-04', termsAccepted: true };

const getNewCode = async (address = email) => (await requestCode(server, address)).code;
const verifyCode = (body) => server.api.post('/auth/verify').send({ email, ...body });

describe('sign-up', () => {
  test('a correct code without an account asks for the birth date', async () => {
    const response = await verifyCode({ code: await getNewCode() });
    expect(response.body.code).toBe('birth_date_required');
  });

  test('the same code with a birth date creates the account', async () => {
    const code = await getNewCode();
    await verifyCode({ code });
    const { body } = await verifyCode({ code, ...signUpFields }).expect(200);
    const me = await server.api.get('/me').auth(body.accessToken, { type: 'bearer' });
    expect(me.body).toMatchObject({ email, age: 40, isSetupComplete: false });
  });

  test('a member who turns 18 today is accepted', async () => {
    const response = await verifyCode({
      code: await getNewCode(),
      ...signUpFields,
      birthDate: '2012-06-15',
    });
    expect(response.status).toBe(200);
  });

  test('a member who turns 18 tomorrow gets 403 and no account', async () => {
    const response = await verifyCode({
      code: await getNewCode(),
      ...signUpFields,
      birthDate: '2012-06-16',
    });
    expect([response.status, response.body.code]).toEqual([403, 'underage']);
    expect(await server.context.database.$count(users)).toBe(0);
  });

  test('an underage attempt spends the code', async () => {
    const code = await getNewCode();
    await verifyCode({ code, ...signUpFields, birthDate: '2015-01-01' });
    expect((await verifyCode({ code, ...signUpFields })).body.code).toBe('code_expired');
  });

  test.each(['1990-02-31', '2031-01-01', '1800-01-01'])(
    'birthDate %s is refused by name',
    async (birthDate) => {
      const response = await verifyCode({ code: await getNewCode(), ...signUpFields, birthDate });
      expect(response.body.details.parameter).toBe('birthDate');
    },
  );

  test('the terms must be accepted', async () => {
    const response = await verifyCode({
      code: await getNewCode(),
      ...signUpFields,
      termsAccepted: false,
    });
    expect(response.body.details.parameter).toBe('termsAccepted');
  });

  test('parallel sign-ups with one code create one account', async () => {
    const code = await getNewCode();
    await Promise.all(Array.from({ length: 5 }, () => verifyCode({ code, ...signUpFields })));
    expect(await server.context.database.$count(users)).toBe(1);
  });
});

describe('sign-in code', () => {
  test('case and spaces in the address and the code are ignored', async () => {
    const member = await server.createMember({ email });
    const code = await getNewCode('  New@Example.COM ');
    const response = await verifyCode({
      email: 'NEW@example.com',
      code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
    });
    expect(response.body.memberId).toBe(member.id);
  });

  test('works once', async () => {
    await server.createMember({ email });
    const code = await getNewCode();
    await verifyCode({ code }).expect(200);
    expect((await verifyCode({ code })).body.code).toBe('code_expired');
  });

  test('expires after 10 minutes', async () => {
    const code = await getNewCode();
    server.clock.advance(10 * MINUTE_MS);
    expect((await verifyCode({ code })).body.code).toBe('code_expired');
  });

  test('20 parallel wrong codes get 5 attempts', async () => {
    const code = getWrongCode(await getNewCode());
    const responses = await Promise.all(Array.from({ length: 20 }, () => verifyCode({ code })));
    expect(responses.filter(({ body }) => body.code === 'code_incorrect')).toHaveLength(5);
  });

  test('the correct code is refused after 5 failures', async () => {
    const code = await getNewCode();
    for (let attempt = 0; attempt < 5; attempt += 1) await verifyCode({ code: getWrongCode(code) });
    expect((await verifyCode({ code })).body.code).toBe('code_attempts_exhausted');
  });

  test('a wrong code answers alike for known and unknown addresses', async () => {
    const member = await server.createMember();
    const known = await verifyCode({
      email: member.email,
      code: getWrongCode(await getNewCode(member.email)),
    });
    const unknown = await verifyCode({ code: getWrongCode(await getNewCode()) });
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  test('appears in no response, log or table', async () => {
    const codeResponse = await server.api.post('/auth/code').send({ email });
    const code = server.context.mailer.getLastCode();
    const verifyResponse = await verifyCode({ code });
    const output = [
      codeResponse.text,
      verifyResponse.text,
      ...server.logLines,
      await dumpDatabase(server.context.database),
    ];
    expect(output.join('\n')).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  test('the sixth request for an address in an hour names the limit and the retry time', async () => {
    for (let count = 0; count < 5; count += 1) await getNewCode();
    const response = await server.api.post('/auth/code').send({ email }).expect(429);
    expect(response.body.details).toEqual({ limit: 5, retryAfterSeconds: expect.any(Number) });
  });
});
