import { expect, test } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/mailer.js';
import { sendSignInCode } from '../../src/modules/auth/sign-in-code.service.js';
import { extractCode, startSmtpServer } from '../support/smtp-server.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function deliverCodeOverSmtp(email) {
  const { url, mails } = await startSmtpServer();
  const mailer = createSmtpMailer(url, 'no-reply@lapel.example');
  await sendSignInCode({ ...server.context, mailer }, email);
  return mails[0];
}

test('the code that arrives over SMTP signs the member in', async () => {
  const member = await server.createMember();
  const mail = await deliverCodeOverSmtp(member.email);
  const code = extractCode(mail);
  const response = await server.api.post('/auth/verify').send({ email: mail.recipient, code });
  expect(response.body.memberId).toBe(member.id);
});

test('the mail says nothing about dating', async () => {
  const mail = await deliverCodeOverSmtp('someone@example.com');
  expect(mail.source).not.toMatch(/\b(gay|dating|men|meet|profile)\b/i);
});
