import { membersToNudge, nudgeReply } from '@turnout/core/reminders/chasing';
import { sql } from 'kysely';

import type { Dependencies } from '../../dependencies';
import { idParams, type Api } from '../../http/api';
import { requireRole } from '../../teamData/access';
import { ALL_ROWS } from '../../teamData/loadRows';
import { mailedMembers, queueNotices } from '../../teamMail/noticeQueue';

declare module '../../db/tables' {
  interface Tables {
    nudges: { teamId: string; matchId: string; nudgedAt: string };
  }
}

export function nudgeRoute(api: Api, { teams, clock }: Dependencies) {
  api.post(
    '/matches/:id/nudge',
    { schema: { params: idParams, response: { 200: nudgeReply } } },
    ({ userId, params: { id: matchId } }) =>
      teams.transaction(async ({ db, open }) => {
        const { id: managerId, teamId } = await requireRole(db, userId, { matchId }, 'manager');
        const { state } = await open(teamId, {
          memberships: ALL_ROWS,
          matches: sql`id = ${matchId}`,
          attendance: true,
        });
        const last = await db
          .selectFrom('nudges')
          .select('nudgedAt as lastNudgedAt')
          .where(is => is.and({ teamId, matchId }))
          .executeTakeFirst();
        const now = clock();
        const silent = membersToNudge(state, { matchId, managerId, now, ...last });
        const reached = await mailedMembers(db)
          .select(['teamId', 'users.id as userId'])
          .where('teamId', '=', teamId)
          .where(sql<boolean>`memberships.id = ANY(${silent.map(({ id }) => id)})`)
          .execute();

        // A nudge that reaches nobody does not start the pause.
        if (reached.length > 0) {
          const cause = { kind: 'nudged', matchId } as const;
          await queueNotices(
            db,
            reached.map(addressee => ({ ...addressee, cause, dueAt: now })),
          );
          await db
            .insertInto('nudges')
            .values({ teamId, matchId, nudgedAt: now })
            .onConflict(row => row.columns(['teamId', 'matchId']).doUpdateSet({ nudgedAt: now }))
            .execute();
        }
        return { unanswered: silent.length, reached: reached.length };
      }),
  );
}
