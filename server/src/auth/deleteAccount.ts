import type { Successors } from '@turnout/core/model/account';
import { refuse } from '@turnout/core/refusal';
import { withoutAccount } from '@turnout/core/writes/accountDeletion';
import { departureNeeds } from '@turnout/core/writes/roster';

import type { Database } from '../db/database';
import { selectionFor } from '../teamData/loadRows';
import type { TeamTransaction } from '../teamData/teamWriter';
import { lockUser } from './users';

/** Read once their teams are locked, since a merge or a team's deletion could change them until then. */
async function lockedMemberships(db: Database, userId: string) {
  const own = db.selectFrom('memberships').where('userId', '=', userId);
  await db
    .selectFrom('teams')
    .select('id')
    .where('id', 'in', own.select('teamId'))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return own.select(['id', 'teamId']).execute();
}

export async function deleteAccount(
  { db, open, deleteTeam }: TeamTransaction,
  { userId, successors, now }: { userId: string; successors: Successors; now: string },
) {
  const user = (await lockUser(db, 'id', userId)) ?? refuse('signed_out');
  for (const { id, teamId } of await lockedMemberships(db, userId)) {
    const { state, save } = await open(teamId, selectionFor(departureNeeds(id), now));
    const outcome = withoutAccount(state, { userId, successorId: successors[teamId], now });
    await (outcome === 'deleteTeam' ? deleteTeam(teamId) : save(outcome));
  }
  await db.deleteFrom('mailCodes').where('email', '=', user.email).execute();
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
