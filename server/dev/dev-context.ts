import type { Context } from '../src/context.js';
import type { FakeMailer } from './fake-mailer.js';
import type { FakePushSender } from './fake-push-sender.js';
import type { FakeReceiptVerifier } from './fake-receipt-verifier.js';

export interface Fakes {
  mailer: FakeMailer;
  pushSender: FakePushSender;
  receiptVerifier: FakeReceiptVerifier;
}

export type DevContext = Context & Fakes;
