import { randomInt, randomUUID } from 'node:crypto';

import { drawInviteCode } from '@turnout/core/model/inviteCode';
import { LIMITS } from '@turnout/core/model/limits';
import type { TeamState } from '@turnout/core/model/teamState';
import { refuse } from '@turnout/core/refusal';
import { joinTeam } from '@turnout/core/writes/team';

import { lockUser } from '../auth/users';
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

/** Call it before locking a team: deleting an account takes its locks in that order too. */
export async function lockEntrant(db: Database, userId: string) {
  const user = (await lockUser(db, 'id', userId)) ?? refuse('signed_out');
  return { user, teams: await teamsOf(db, userId) };
}

type Entrant = Awaited<ReturnType<typeof lockEntrant>>;

/** The membership with which a user enters a team. `state` holds all the team's memberships. */
export function admit({ user, teams }: Entrant, state: TeamState, now: string) {
  if (teams.filter(team => team.id !== state.team.id).length >= LIMITS.teamsPerUser)
    refuse('too_many_teams', { limit: LIMITS.teamsPerUser });
  return joinTeam(state, { user, newId: randomUUID(), now });
}
