import type { Mailer } from '../src/adapters/mailer.js';
import type { Context } from '../src/context.js';
import { createContext } from '../src/create-context.js';
import type { Settings } from '../src/settings.js';
import type { DevContext, Fakes } from './dev-context.js';
import { createFakeMailer } from './fake-mailer.js';
import { createFakePushSender } from './fake-push-sender.js';
import { createFakeReceiptVerifier } from './fake-receipt-verifier.js';

/** Mail leaves the machine only through `realMailer`. */
export function createDevContext(
  settings: Settings,
  overrides: Partial<Omit<Context, keyof Fakes>> = {},
  realMailer?: Mailer,
): DevContext {
  const fakes: Fakes = {
    mailer: createFakeMailer(realMailer),
    pushSender: createFakePushSender(),
    receiptVerifier: createFakeReceiptVerifier(),
  };
  return { ...createContext(settings, overrides), ...fakes };
}
