import { hash } from 'node:crypto';

import type { StoreName } from '@turnout/core/model/entitlement';
import { HOUR, shift } from '@turnout/core/time/instants';

import type { Database } from '../db/database';
import type { Dependencies } from '../dependencies';
import { addJob } from '../jobs/jobQueue';
import { recordPurchase } from './entitlements';

const RECHECK = 'recheckPurchase';

type PurchaseRef = { source: StoreName; purchaseId: string };

/** Has the store asked about a purchase again, and told that it was delivered if it waits for that. */
export function addRecheck(db: Database, purchase: PurchaseRef) {
  // A purchase token can be longer than a job's key may be.
  const key = `${RECHECK} ${hash('sha256', purchase.source + purchase.purchaseId)}`;
  return addJob(db, RECHECK, purchase, { key });
}

async function recheck(dependencies: Dependencies, { source, purchaseId }: PurchaseRef) {
  const { db, stores, clock } = dependencies;
  const onRecord = await db
    .selectFrom('entitlements')
    .select(['purchaseId', 'productId', 'expiresAt as paidUntil'])
    .where('source', '=', source)
    .where('purchaseId', '=', purchaseId)
    .executeTakeFirstOrThrow();
  const purchase = await stores[source]?.find(purchaseId, clock());
  // Only the store's word ends paid time early. A missing or mistaken setting does not.
  await recordPurchase(dependencies, source, purchase ?? onRecord, async ({ held }) => ({
    userId: held?.userId ?? null,
    teamId: held?.teamId ?? null,
  }));
  await purchase?.acknowledge?.();
}

/** Picks up renewals and refunds. */
export function keepEntitlementsCurrent(dependencies: Dependencies) {
  const { db: database, jobs, clock } = dependencies;
  jobs.define(RECHECK, (purchase: PurchaseRef) => recheck(dependencies, purchase));
  jobs.repeat('findDuePurchases', '* * * * *', () =>
    database.transaction().execute(async db => {
      const due = await db
        .updateTable('entitlements')
        // Stands only if the store gives no answer in that time.
        .set({ checkAt: shift(clock(), HOUR) })
        .where('checkAt', '<=', clock())
        .returning(['source', 'purchaseId'])
        .execute();
      for (const purchase of due) await addRecheck(db, purchase);
    }),
  );
}
