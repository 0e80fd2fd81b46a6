import { SECOND } from '@turnout/core/time/instants';

import { Outage } from '../outage';

/** A subscription to Premium, as its store reports it now. */
export type Purchase = {
  /** Stays the same across renewals, and serves as a receipt. */
  purchaseId: string;
  productId: string;
  /** The user id that the app gave the store when buying. */
  buyerId?: string;
  /** The receipt held no more than an id, which anyone could have guessed. */
  isGuessable?: boolean;
  /** Null when the store grants nothing: expired, refunded, on hold or not yet paid. */
  paidUntil: string | null;
  /** The `purchaseId` that this one takes over from. */
  replaces?: string;
  /** Present while the store waits to hear that the purchase was delivered. */
  acknowledge?(): Promise<void>;
};

export type Store = {
  /** Null when the receipt names no purchase of Premium. Rejects when the store gives no answer. */
  find(receipt: string, now: string): Promise<Purchase | null>;
};

// A check takes up to two requests, and the app waits 20 seconds for it.
const TIMEOUT = 8 * SECOND;

/** Any reply that is JSON has its `body`. */
export async function askStore(url: string, request: RequestInit) {
  const response = await fetch(url, {
    ...request,
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT),
  });
  const body: unknown = await response.json().catch(() => undefined);
  return { ok: response.ok, status: response.status, body };
}

export type StoreReply = Awaited<ReturnType<typeof askStore>>;

export function bodyOf(storeName: string, { ok, status, body }: StoreReply): unknown {
  if (!ok) throw new Outage(`${storeName} answered ${status}.`);
  return body;
}
