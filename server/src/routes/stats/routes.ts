import { finishedMatches, yearOfInstant } from '@turnout/core/stats/record';
import { spendingOf } from '@turnout/core/stats/spending';
import { yearStats } from '@turnout/core/stats/yearStats';
import { sql } from 'kysely';

import type { Dependencies } from '../../dependencies';
import { listOf, teamParams, type Api } from '../../http/api';
import { loadYear } from '../../stats/loadYear';
import { requireRole } from '../../teamData/access';
import { loadRows } from '../../teamData/loadRows';
import { playerStatRow, statsQuery, statsReply } from './schemas';

export function statsRoutes(api: Api, { db, clock }: Dependencies) {
  async function thisYearOf(teamId: string) {
    const { team } = await loadRows(db, teamId);
    return yearOfInstant(clock(), team.timeZone);
  }

  api.get(
    '/teams/:teamId/stats',
    { schema: { params: teamParams, querystring: statsQuery, response: { 200: statsReply } } },
    async ({ userId, params, query }) => {
      const { teamId } = await requireRole(db, userId, params);
      const year = query.year ?? (await thisYearOf(teamId));
      const state = await loadYear(db, teamId, year);
      const { total, byCategory } = spendingOf(state.expenses, year);
      return { ...yearStats(state, year), expenseTotal: total, expensesByCategory: byCategory };
    },
  );

  api.get(
    '/teams/:teamId/player-stats',
    { schema: { params: teamParams, response: { 200: listOf(playerStatRow) } } },
    async ({ userId, params }) => {
      const { teamId } = await requireRole(db, userId, params);
      const state = await loadRows(db, teamId, { matches: sql`status = 'finished'` });
      return {
        items: finishedMatches(state).flatMap(({ id, playerStats }) =>
          playerStats.map(stat => ({ ...stat, matchId: id })),
        ),
      };
    },
  );
}
