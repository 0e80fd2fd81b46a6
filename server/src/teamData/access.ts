import type { Role } from '@turnout/core/model/membership';
import { refuse } from '@turnout/core/refusal';
import { sql } from 'kysely';

import type { Database } from '../db/database';

/** A team, named by its own id or by one of its matches. */
export type TeamRef = { teamId: string } | { matchId: string };

function teamIdOf(team: TeamRef) {
  return 'teamId' in team
    ? sql.val(team.teamId)
    : sql<string>`(SELECT team_id FROM matches WHERE id = ${team.matchId})`;
}

/** The caller's membership. An outsider gets 404, and a player 403 where a manager is needed. */
export async function requireRole(
  db: Database,
  userId: string,
  team: TeamRef,
  role: Role = 'player',
) {
  const member = await db
    .selectFrom('memberships')
    .select(['id', 'teamId', 'role'])
    .where('teamId', '=', teamIdOf(team))
    .where('userId', '=', userId)
    .where('active', 'is', true)
    .executeTakeFirst();
  if (!member) return refuse('not_found');
  return role === 'manager' && member.role !== 'manager' ? refuse('managers_only') : member;
}
