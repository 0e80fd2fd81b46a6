import { claimBody, type Entitlement } from '@turnout/core/model/entitlement';
import { isPremium } from '@turnout/core/model/team';
import { settleClaim } from '@turnout/core/premium/claim';
import { parseInput, refuse } from '@turnout/core/refusal';
import { REPORT_KINDS, reportOf } from '@turnout/core/reports/report';
import { reportAsCsv } from '@turnout/core/reports/reportCsv';
import { yearOfInstant } from '@turnout/core/stats/record';

import { readLocalReceipt } from '../../standIns/localReceipt';
import type { FakeRoutes, FakeTeam, World } from '../world';

export function premiumRoutes({ accounts, teams, enter, save, clock }: World): FakeRoutes {
  const entitlements = new Map<string, Entitlement>();

  const entitlementsOf = (teamId: string) =>
    [...entitlements.values()]
      .filter(entitlement => entitlement.teamId === teamId)
      .sort((a, b) => (a.expiresAt < b.expiresAt ? 1 : -1));

  // These stand for the database's ON DELETE SET NULL.
  const ifAccount = (id: string | null) => (id && accounts.has(id) ? id : null);
  const ifTeam = (id: string) => (teams.has(id) ? id : null);

  function recomputePremium(team: FakeTeam) {
    const premiumUntil = entitlementsOf(team.state.team.id)[0]?.expiresAt ?? null;
    if (premiumUntil !== team.state.team.premiumUntil)
      save(team, { team: { ...team.state.team, premiumUntil } });
  }

  return {
    'GET /teams/:teamId/entitlement'({ user, teamId }) {
      enter(teams.get(teamId), user.id);
      const items = entitlementsOf(teamId).map(row => ({ ...row, userId: ifAccount(row.userId) }));
      return { body: { items } };
    },

    'POST /teams/:teamId/entitlement'({ user: { id: userId }, teamId, body }) {
      const { source, receipt, move } = parseInput(claimBody, body);
      const { team } = enter(teams.get(teamId), userId, 'manager');
      const { purchaseId, productId, buyerId, paidUntil } =
        readLocalReceipt(receipt) ?? refuse('receipt_invalid');
      const held = entitlements.get(purchaseId);
      const { refusal } = settleClaim(
        { userId, teamId, move },
        {
          isPaid: paidUntil > clock(),
          buyerId: ifAccount(buyerId) ?? undefined,
          held: held && { ...held, userId: ifAccount(held.userId), teamId: ifTeam(held.teamId) },
        },
      );
      if (refusal) throw refusal;
      entitlements.set(purchaseId, { userId, teamId, source, productId, expiresAt: paidUntil });
      teams.forEach(recomputePremium);
      return { body: team.state.team };
    },

    'GET /teams/:teamId/reports/:id'({ user, teamId, id, query }) {
      const kind = REPORT_KINDS.find(each => `${each}.csv` === id) ?? refuse('not_found');
      const { state } = enter(teams.get(teamId), user.id, 'manager').team;
      if (!isPremium(state.team, clock())) refuse('premium_required');
      const year = Number(query.year ?? yearOfInstant(clock(), state.team.timeZone));
      return { body: reportAsCsv(reportOf(state, kind, year), user.locale) };
    },
  };
}
