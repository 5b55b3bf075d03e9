import type { Mail, Mailer } from '../src/adapters/mailer.js';

export interface FakeMailer extends Mailer {
  /** The latest code sent to `email`, or to anyone without it. */
  getLastCode(email?: string): string | null;
}

/** Remembers each mail, and passes it on to `realMailer` when there is one. */
export function createFakeMailer(realMailer?: Mailer): FakeMailer {
  const mails: Mail[] = [];
  return {
    async send(mail) {
      mails.push(mail);
      await realMailer?.send(mail);
    },
    getLastCode(email) {
      const mail = mails.findLast(({ to }) => email === undefined || to === email);
      return mail?.text.match(/\d{6}/)?.[0] ?? null;
    },
  };
}
