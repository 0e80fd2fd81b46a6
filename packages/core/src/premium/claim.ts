import { Refusal, refuse } from '../refusal';

export type Claim = { userId: string; teamId: string; move?: boolean };

type KnownPurchase = {
  isPaid: boolean;
  /** The account that the store names as the buyer, if it still exists. */
  buyerId?: string;
  /** Such a receipt serves the purchase's owner, but makes nobody its owner. */
  isGuessable?: boolean;
  /** What was on record before this claim. */
  held?: { userId: string | null; teamId: string | null; expiresAt: string | null };
};

/**
 * The team that a purchase serves after a manager has claimed it. A refusal that is returned comes
 * after storing the store's answer, which may be news of a refund or a replaced purchase.
 */
export function settleClaim(
  { userId, teamId, move }: Claim,
  { isPaid, buyerId, isGuessable, held }: KnownPurchase,
): { teamId: string; refusal?: Refusal } {
  const ownerId = buyerId ?? held?.userId;
  if (ownerId ? ownerId !== userId : isGuessable) refuse('purchase_not_yours');

  const served = held?.teamId ?? teamId;
  if (!isPaid) return { teamId: served, refusal: new Refusal('purchase_inactive') };
  if (served !== teamId && held?.expiresAt && !move)
    return { teamId: served, refusal: new Refusal('purchase_in_use', { teamId: served }) };
  return { teamId };
}
