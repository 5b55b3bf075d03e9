import { createSmtpMailer } from '../src/adapters/mailer.js';
import type { Context } from '../src/context.js';
import { createContext } from '../src/create-context.js';
import type { Settings } from '../src/settings.js';
import type { DevContext, Fakes } from './dev-context.js';
import { createFakeMailer } from './fake-mailer.js';
import { createFakePushSender } from './fake-push-sender.js';
import { createFakeReceiptVerifier } from './fake-receipt-verifier.js';

/** Mail leaves the machine only when the environment sets SMTP_URL. */
export function createDevContext(
  settings: Settings,
  overrides: Partial<Omit<Context, keyof Fakes>> = {},
): DevContext {
  const { SMTP_URL } = process.env;
  const fakes: Fakes = {
    mailer: createFakeMailer(SMTP_URL ? createSmtpMailer(SMTP_URL, settings.MAIL_FROM) : undefined),
    pushSender: createFakePushSender(),
    receiptVerifier: createFakeReceiptVerifier(),
  };
  return { ...createContext(settings, overrides), ...fakes };
}
