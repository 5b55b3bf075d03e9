export interface VerifiedPurchase {
  transactionId: string;
  productId: string;
}

export interface ReceiptVerifier {
  /** Resolves to null when the store does not confirm the receipt. */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
}

/** No store is integrated, so production accepts no receipt. */
export const unavailableReceiptVerifier: ReceiptVerifier = { verify: () => Promise.resolve(null) };
