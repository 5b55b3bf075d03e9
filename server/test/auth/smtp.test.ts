import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/mailer.js';
import { sendSignInCode } from '../../src/modules/auth/sign-in-code.service.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function deliverCodeOverSmtp(email) {
  const received = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, callback) {
      received.push({ recipient: envelope.rcptTo[0].address, source: await text(stream) });
      callback();
    },
  });
  await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => smtpServer.close());
  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    'no-reply@lapel.example',
  );
  await sendSignInCode({ ...server.context, mailer }, email);
  return received[0];
}

test('the code that arrives over SMTP signs the member in', async () => {
  const member = await server.createMember();
  const mail = await deliverCodeOverSmtp(member.email);
  const [, code] = mail.source.match(/code is (\d{6})/);
  const response = await server.api.post('/auth/verify').send({ email: mail.recipient, code });
  expect(response.body.memberId).toBe(member.id);
});

test('the mail says nothing about dating', async () => {
  const mail = await deliverCodeOverSmtp('someone@example.com');
  expect(mail.source).not.toMatch(/\b(gay|dating|men|meet|profile)\b/i);
});
