import { localReceipt } from '../../dev/standIns/localReceipt';
import { inDays } from './people';

/** Gives a team Premium, on the dev server or the fake. */
export function makePremium({ team, manager }, paidUntil = inDays(365)) {
  const receipt = localReceipt({ purchaseId: team.id, buyerId: manager.user.id, paidUntil });
  return manager.call('POST', `/teams/${team.id}/entitlement`, receipt);
}
