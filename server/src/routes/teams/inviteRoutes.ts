import { teamRow } from '@turnout/core/model/team';
import { refuse } from '@turnout/core/refusal';
import { joinBody, joinReply } from '@turnout/core/writes/team';

import { createAttemptLimit } from '../../auth/attemptLimit';
import type { Dependencies } from '../../dependencies';
import { teamParams, type Api } from '../../http/api';
import { requireRole } from '../../teamData/access';
import { ALL_ROWS } from '../../teamData/loadRows';
import { admit, lockEntrant, unusedInviteCode } from '../../teams/admission';

export function inviteRoutes(api: Api, { db, pool, teams, clock }: Dependencies) {
  const guesses = createAttemptLimit(pool, {
    name: 'invite',
    perAccount: 10,
    perAddress: 300,
    minutes: 15,
  });

  api.post(
    '/teams/join',
    { schema: { body: joinBody, response: { 200: joinReply } } },
    async ({ userId, ip, body }) => {
      const attempt = await guesses.spend({ account: userId, address: ip });
      const found = await db
        .selectFrom('teams')
        .select('id')
        .where('inviteCode', '=', body.code)
        .executeTakeFirst();
      if (!found) return refuse('code_not_found');
      await attempt.refund();

      return teams.transaction(async transaction => {
        const entrant = await lockEntrant(transaction.db, userId);
        const { state, save } = await transaction.open(found.id, { memberships: ALL_ROWS });
        // It may have been replaced while this waited for the lock.
        if (state.team.inviteCode !== body.code) refuse('code_not_found');
        const membership = admit(entrant, state, clock());
        if (membership !== state.memberships[membership.id])
          await save({ memberships: [membership] }, membership);
        return { team: state.team, membership };
      });
    },
  );

  api.post(
    '/teams/:teamId/invite-code',
    { schema: { params: teamParams, response: { 200: teamRow } } },
    ({ userId, params }) =>
      teams.transaction(async transaction => {
        const { state, save } = await transaction.open(params.teamId);
        await requireRole(transaction.db, userId, params, 'manager');
        const team = { ...state.team, inviteCode: await unusedInviteCode(transaction.db) };
        await save({ team });
        return team;
      }),
  );
}
