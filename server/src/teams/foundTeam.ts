import { hash, randomUUID } from 'node:crypto';

import type { Team } from '@turnout/core/model/team';
import { newTeam, type newTeamBody } from '@turnout/core/writes/team';
import type { z } from 'zod';

import type { TeamTransaction } from '../teamData/teamWriter';
import { admit, lockEntrant, unusedInviteCode } from './admission';

type Founding = { userId: string; body: z.output<typeof newTeamBody>; key?: string; now: string };

/** A request that is repeated under its Idempotency-Key names the same team. */
const idFromKey = (userId: string, key: string) =>
  hash('sha256', `${userId} ${key}`).replace(
    /(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-4$3-8$4-$5',
  );

/** Creates a team with the user as its manager, or gives the one that this request made before. */
export async function foundTeam(
  { db, open }: TeamTransaction,
  { userId, body, key, now }: Founding,
): Promise<Team> {
  const id = body.id ?? (key ? idFromKey(userId, key) : randomUUID());
  const entrant = await lockEntrant(db, userId);
  const madeEarlier = entrant.teams.find(team => team.id === id && team.createdBy === userId);
  if (madeEarlier) return madeEarlier;

  const team = newTeam(body, { id, inviteCode: await unusedInviteCode(db), createdBy: userId });
  await db
    .insertInto('teams')
    .values({ ...team, crestUrl: null })
    .execute();
  // Saving it whole makes the crest a change like any other, for listeners to check.
  const { state, save } = await open(id);
  const founder = admit(entrant, state, now);
  await save({ team, memberships: [founder] }, founder);
  return team;
}
