import { randomInt, randomUUID } from 'node:crypto';

import { drawInviteCode } from '@turnout/core/model/inviteCode';
import { LIMITS } from '@turnout/core/model/limits';
import type { TeamState } from '@turnout/core/model/teamState';
import { refuse } from '@turnout/core/refusal';
import { joinTeam } from '@turnout/core/writes/team';

import type { Database } from '../db/database';

export function teamsOf(db: Database, userId: string) {
  return db
    .selectFrom('teams')
    .innerJoin('memberships', 'memberships.teamId', 'teams.id')
    .crossJoin('syncEpoch')
    .selectAll('teams')
    .select('epoch')
    .where('userId', '=', userId)
    .where('active', 'is', true)
    .orderBy('joinedAt')
    .execute();
}

export async function unusedInviteCode(db: Database): Promise<string> {
  const code = drawInviteCode(randomInt);
  const holder = await db
    .selectFrom('teams')
    .select('id')
    .where('inviteCode', '=', code)
    .executeTakeFirst();
  return holder ? unusedInviteCode(db) : code;
}

/** The membership with which a user enters a team. `state` holds all the team's memberships. */
export async function admit(db: Database, state: TeamState, userId: string, now: string) {
  const user = await db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const others = (await teamsOf(db, userId)).filter(team => team.id !== state.team.id);
  if (others.length >= LIMITS.teamsPerUser)
    refuse('too_many_teams', { limit: LIMITS.teamsPerUser });
  return joinTeam(state, { user: user ?? refuse('signed_out'), newId: randomUUID(), now });
}
