import { expect, test } from 'vitest';
import { createDeployment } from '../support/deployment.js';
import { extractCode } from '../support/smtp-server.js';

async function startServerBehindSmtpProxy() {
  const deployment = await createDeployment();
  const member = await deployment.createMember();
  const server = await deployment.startServer();
  const requestCode = () => server.api.post('/auth/code').send({ email: member.email });
  return { mails: deployment.mails, proxy: deployment.smtpProxy, member, server, requestCode };
}

test('without SMTP, a code request gets a 503', async () => {
  const { proxy, requestCode } = await startServerBehindSmtpProxy();
  proxy.disconnect();
  const response = await requestCode();
  expect([response.status, response.body.code]).toEqual([503, 'service_unavailable']);
});

test('after a failed mail, the server still answers signed-in members', async () => {
  const { proxy, member, server, requestCode } = await startServerBehindSmtpProxy();
  proxy.disconnect();
  await requestCode().expect(503);
  await server.createClient(member).get('/me').expect(200);
});

test('when SMTP is back, a new code signs the member in', async () => {
  const { mails, proxy, member, server, requestCode } = await startServerBehindSmtpProxy();
  proxy.disconnect();
  await requestCode().expect(503);
  proxy.restore();
  await requestCode().expect(204);
  const code = extractCode(mails[0]);
  const response = await server.api.post('/auth/verify').send({ email: member.email, code });
  expect(response.body.memberId).toBe(member.id);
});
