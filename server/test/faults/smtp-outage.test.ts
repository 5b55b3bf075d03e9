import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createDeployment } from '../support/deployment.js';
import { startTcpProxy } from '../support/tcp-proxy.js';

async function startServerBehindSmtpProxy() {
  const mails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      mails.push(await text(stream));
      callback();
    },
  });
  await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => smtpServer.close());
  const proxy = await startTcpProxy(`smtp://127.0.0.1:${smtpServer.server.address().port}`);
  const deployment = await createDeployment();
  const member = await deployment.createMember();
  const server = await deployment.startServer({ SMTP_URL: proxy.url });
  const requestCode = () => server.api.post('/auth/code').send({ email: member.email });
  return { mails, proxy, member, server, requestCode };
}

test('without SMTP, a code request gets a 503', async () => {
  const { proxy, requestCode } = await startServerBehindSmtpProxy();
  proxy.cut();
  const response = await requestCode();
  expect([response.status, response.body.code]).toEqual([503, 'service_unavailable']);
});

test('after a failed mail, the server still answers signed-in members', async () => {
  const { proxy, member, server, requestCode } = await startServerBehindSmtpProxy();
  proxy.cut();
  await requestCode().expect(503);
  await server.createClient(member).get('/me').expect(200);
});

test('when SMTP is back, a new code signs the member in', async () => {
  const { mails, proxy, member, server, requestCode } = await startServerBehindSmtpProxy();
  proxy.cut();
  await requestCode().expect(503);
  proxy.restore();
  await requestCode().expect(204);
  const [, code] = mails[0].match(/code is (\d{6})/);
  const response = await server.api.post('/auth/verify').send({ email: member.email, code });
  expect(response.body.memberId).toBe(member.id);
});
