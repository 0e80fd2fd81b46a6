import { claimBody, entitlementRow } from '@turnout/core/model/entitlement';
import { teamRow } from '@turnout/core/model/team';
import { refuse } from '@turnout/core/refusal';

import type { Dependencies } from '../../dependencies';
import { listOf, teamParams, type Api } from '../../http/api';
import { claimPurchase } from '../../premium/claimPurchase';
import { entitlementsOf } from '../../premium/entitlements';
import { keepEntitlementsCurrent } from '../../premium/rechecks';
import { requireRole } from '../../teamData/access';
import { loadRows } from '../../teamData/loadRows';

// For each user, as every claim spends some of our allowance at a store.
const CLAIMS_PER_MINUTE = 30;

export function premiumRoutes(api: Api, dependencies: Dependencies) {
  const { db, stores, clock } = dependencies;
  keepEntitlementsCurrent(dependencies);

  api.get(
    '/teams/:teamId/entitlement',
    { schema: { params: teamParams, response: { 200: listOf(entitlementRow) } } },
    async ({ userId, params }) => {
      const { teamId } = await requireRole(db, userId, params);
      return { items: await entitlementsOf(db, teamId) };
    },
  );

  api.post(
    '/teams/:teamId/entitlement',
    {
      schema: { params: teamParams, body: claimBody, response: { 200: teamRow } },
      config: { rateLimit: { max: CLAIMS_PER_MINUTE } },
    },
    async ({ userId, params, body, log }) => {
      const { teamId } = await requireRole(db, userId, params, 'manager');
      const store = stores[body.source] ?? refuse('store_not_set_up');
      const purchase = await store.find(body.receipt, clock()).catch(error => {
        log.error(error);
        return refuse('store_unavailable');
      });
      if (!purchase) return refuse('receipt_invalid');
      await claimPurchase(dependencies, { ...body, userId, teamId }, purchase);
      return (await loadRows(db, teamId)).team;
    },
  );
}
