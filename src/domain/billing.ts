export type Product = { price: string; period: 'month' | 'year' };

export type Receipt = { source: 'apple' | 'google'; receipt: string };

export type Billing = {
  getProduct(): Promise<Product>;
  /** Null when the buyer backs out. */
  purchase(userId: string): Promise<Receipt | null>;
  /** Null when there is nothing to restore. */
  restore(): Promise<Receipt | null>;
};
