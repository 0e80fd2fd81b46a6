import type { Receipt } from '@domain/billing';

type LocalPurchase = { purchaseId: string; buyerId: string; paidUntil: string };

/** A receipt that states its own purchase. Only the dev server and the fake believe one. */
export function localReceipt({ purchaseId, buyerId, paidUntil }: LocalPurchase): Receipt {
  return { source: 'apple', receipt: `local ${purchaseId} ${buyerId} ${Date.parse(paidUntil)}` };
}

export function readLocalReceipt(receipt: string) {
  const [, purchaseId, buyerId, time] = /^local (\S{1,99}) (\S+) (\d{1,13})$/.exec(receipt) ?? [];
  if (!purchaseId || !buyerId) return null;
  const paidUntil = new Date(Number(time)).toISOString();
  return { purchaseId, buyerId, paidUntil, productId: 'local.premium' };
}
