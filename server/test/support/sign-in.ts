import { vi } from 'vitest';
import { OutageError } from '../../src/adapters/outage-error.js';
import type { TestServer } from './test-server.js';

export async function requestCode(server: TestServer, email: string) {
  await server.api.post('/auth/code').send({ email }).expect(204);
  return { email, code: server.context.mailer.getLastCode()! };
}

export function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

export function failNextMail(server: TestServer) {
  const error = new OutageError('the SMTP server', new Error('connection refused'));
  vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(error);
}
