import { finalRefusalOf, type Failure } from '@data/api/apiClient';
import type { Session } from '@data/session/session';
import { memorised, type Memory } from '@data/store/memory';
import type { Billing, Receipt } from '@domain/billing';
import type { ClaimBody } from '@turnout/core/model/entitlement';

export type PendingReceipt = ClaimBody & { teamId: string };

declare module '@data/store/memory' {
  interface Memory {
    /** Set while the store's payment sheet is open. */
    buyingForTeamId?: string;
    /** Kept until the server has answered. */
    pendingReceipt?: PendingReceipt;
  }
}

function remember({ store, flush }: Session, memory: Memory) {
  store.dispatch(memorised(memory));
  return flush();
}

export const keepReceipt = (session: Session, pendingReceipt: PendingReceipt) =>
  remember(session, { pendingReceipt });

function endPurchase(session: Session, teamId: string, receipt: Receipt | null) {
  const kept = receipt && { pendingReceipt: { ...receipt, teamId } };
  return remember(session, { buyingForTeamId: undefined, ...kept });
}

/** False when the buyer backs out. */
export async function buyPremium(session: Session, billing: Billing, teamId: string) {
  await remember(session, { buyingForTeamId: teamId });
  let receipt: Receipt | null = null;
  try {
    receipt = await billing.purchase(session.userId);
  } finally {
    await endPurchase(session, teamId, receipt);
  }
  return receipt !== null;
}

/** If the app was ended under the payment sheet, asks the store what came of it. */
export async function recoverPurchase(session: Session, billing: Billing) {
  const teamId = session.store.getState().memory.buyingForTeamId;
  if (teamId) await endPurchase(session, teamId, await billing.restore());
}

/** Gives the server's refusal, if any. Without an answer it rejects, and the receipt stays. */
export async function deliverReceipt(session: Session, pending: PendingReceipt) {
  const { teamId, ...claim } = pending;
  let refusal: Failure | undefined;
  try {
    await session.api.call('POST', `/teams/${teamId}/entitlement`, claim);
    await session.pull(teamId);
  } catch (error) {
    refusal = finalRefusalOf(error);
    if (!refusal) throw error;
  }
  if (session.store.getState().memory.pendingReceipt === pending)
    await remember(session, { pendingReceipt: undefined });
  return refusal;
}
