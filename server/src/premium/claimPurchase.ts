import type { ClaimBody } from '@turnout/core/model/entitlement';
import { id } from '@turnout/core/model/fields';
import { settleClaim, type Claim } from '@turnout/core/premium/claim';

import type { Database } from '../db/database';
import type { Dependencies } from '../dependencies';
import { requireRole } from '../teamData/access';
import { recordPurchase } from './entitlements';
import { addRecheck } from './rechecks';
import type { Purchase } from './store';

async function existingBuyerId(db: Database, purchase: Purchase) {
  const userId = id.safeParse(purchase.buyerId).data ?? null;
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user?.id;
}

/** Gives a team the purchase that its store has just reported, or refuses. */
export async function claimPurchase(
  dependencies: Dependencies,
  claim: Claim & ClaimBody,
  purchase: Purchase,
): Promise<void> {
  const { userId, teamId, source } = claim;
  const { refusal } = await recordPurchase(dependencies, source, purchase, async (known, db) => {
    // Again, since the store may have taken seconds to answer.
    await requireRole(db, userId, { teamId }, 'manager');
    if (purchase.acknowledge) await addRecheck(db, { source, purchaseId: purchase.purchaseId });
    const buyerId = await existingBuyerId(db, purchase);
    return {
      userId,
      ...settleClaim(claim, { ...known, buyerId, isGuessable: purchase.isGuessable }),
    };
  });
  if (refusal) throw refusal;
}
