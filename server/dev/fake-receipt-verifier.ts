import {
  unavailableReceiptVerifier,
  type ReceiptVerifier,
} from '../src/adapters/receipt-verifier.js';

export type FakeReceiptVerifier = ReceiptVerifier;

export function createFakeReceiptVerifier(): FakeReceiptVerifier {
  return unavailableReceiptVerifier;
}
