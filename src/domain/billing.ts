import type { ClaimBody } from '@turnout/core/model/entitlement';

/** `price` is as the store writes it for this customer. */
export type Product = { price: string; period: 'month' | 'year' };

/** Apple's signed transaction, or Google's purchase token. */
export type Receipt = Pick<ClaimBody, 'source' | 'receipt'>;

/** Each rejects when the store is unreachable or refuses. */
export type Billing = {
  getProduct(): Promise<Product>;
  /**
   * Tells the store that `userId` is the buyer. Null when they back out. A customer who already
   * subscribes gets that subscription's receipt.
   */
  purchase(userId: string): Promise<Receipt | null>;
  /** Null when there is nothing to restore. It shows nothing, as it also runs unasked. */
  restore(): Promise<Receipt | null>;
};
