import { expect, test } from 'vitest';
import {
  codesPerIpLimit,
  verificationsPerIpLimit,
} from '../../src/modules/auth/sign-in-code.service.js';
import { failNextMail, getWrongCode, requestCode } from '../support/sign-in.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const submitForm = (path: string, fields: object) =>
  server.api.post(path).type('form').send(fields);

test('a wrong code deletes nothing', async () => {
  const member = await server.createMember();
  const { email, code } = await requestCode(server, member.email);
  await server.api
    .post('/auth/delete-account')
    .send({ email, code: getWrongCode(code) })
    .expect(400);
  await member.api.get('/me').expect(200);
});

test('a code deletes once', async () => {
  const member = await server.createMember();
  const credentials = await requestCode(server, member.email);
  await server.api.post('/auth/delete-account').send(credentials).expect(204);
  await server.api.post('/auth/delete-account').send(credentials).expect(400);
});

test('the public page deletes an account with an address and a code as they are typed', async () => {
  const member = await server.createMember({ email: 'bruno@lapel.example' });
  const email = ' Bruno@Lapel.example ';
  await submitForm('/legal/delete-account/code', { email });
  const code = server.context.mailer.getLastCode(member.email).replace(/^\d{3}/, '$& ');
  const response = await submitForm('/legal/delete-account', { email, code });

  expect(response.text).toContain('it is now deleted');
  await member.api.get('/me').expect(401);
});

test('the page answers alike for an address without an account', async () => {
  const member = await server.createMember();
  const memberPage = await submitForm(
    '/legal/delete-account',
    await requestCode(server, member.email),
  );
  const otherPage = await submitForm(
    '/legal/delete-account',
    await requestCode(server, 'nobody@lapel.example'),
  );
  expect(otherPage.text).toBe(memberPage.text);
});

test('the page names a wrong code and shows the form again', async () => {
  const { email, code } = await requestCode(server, 'bruno@lapel.example');
  const response = await submitForm('/legal/delete-account', { email, code: getWrongCode(code) });
  expect(response.text).toContain('That code isn’t right');
  expect(response.text).toContain('name="code"');
});

test.each(['/legal/delete-account/code', '/legal/delete-account'])(
  '%s escapes typed markup',
  async (path) => {
    const response = await submitForm(path, { email: '"><script>alert(1)</script>', code: '1' });
    expect(response.text).toContain('&#34;&#62;&#60;script&#62;');
    expect(response.text).not.toContain('<script>');
  },
);

test.each([
  ['/legal/delete-account/code', codesPerIpLimit],
  ['/legal/delete-account', verificationsPerIpLimit],
])(
  'past the limit per IP address, %s answers with a page that names it',
  async (path, { limit }) => {
    for (let index = 0; index < limit; index += 1) await submitForm(path, {}).expect(200);
    const response = await submitForm(path, {}).expect(429).expect('Content-Type', /html/);
    expect(response.text).toContain(`used its ${limit} tries for this hour`);
  },
);

test('when the mail fails, the page says to try again', async () => {
  failNextMail(server);
  const response = await submitForm('/legal/delete-account/code', { email: 'bruno@lapel.example' })
    .expect(503)
    .expect('Content-Type', /html/);
  expect(response.text).toContain('Try again in a few minutes');
});
