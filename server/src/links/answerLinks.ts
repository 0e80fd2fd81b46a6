import { managesTeam } from '@turnout/core/model/membership';

import { hashToken } from '../auth/tokens';
import type { Database } from '../db/database';
import type { TeamChange } from '../teamData/teamWriter';
import { issueLink } from './issueLink';

export type LinkedPlayer = { teamId: string; membershipId: string };

declare module '../db/tables' {
  interface Tables {
    answerLinks: LinkedPlayer & { hash: Buffer; madeBy: string | null };
  }
}

/** Added to a link, makes the page list this match however far off it is, and scroll to it. */
export const atMatch = (matchId: string) => `?match=${matchId}#match`;

export function createAnswerLink(
  db: Database,
  { teamId, membershipId }: LinkedPlayer,
  madeBy: string | null = null,
) {
  return issueLink(db, 'answerLinks', { teamId, membershipId, madeBy });
}

export function findLinkedPlayer(db: Database, token: string): Promise<LinkedPlayer | undefined> {
  return db
    .selectFrom('answerLinks')
    .select(['teamId', 'membershipId'])
    .where('hash', '=', hashToken(token))
    .executeTakeFirst();
}

export async function endLinks(
  db: Database,
  of: LinkedPlayer | { teamId: string; madeBy: string },
) {
  await db
    .deleteFrom('answerLinks')
    .where(is => is.and(of))
    .execute();
}

/** Links follow a merge. They end when their player or their account goes, or their maker stops managing. */
export async function followRoster(db: Database, { before, patch }: TeamChange) {
  const teamId = before.team.id;
  for (const member of patch.memberships ?? []) {
    const was = before.memberships[member.id];
    const mergedId = patch.deleted?.find(id => member.formerIds.includes(id));
    if (mergedId) {
      await db
        .updateTable('answerLinks')
        .set({ membershipId: member.id })
        .where(is => is.and({ teamId, membershipId: mergedId }))
        .execute();
    }
    if (!member.active || (was?.userId && !member.userId))
      await endLinks(db, { teamId, membershipId: member.id });
    if (was?.userId && managesTeam(was) && !managesTeam(member))
      await endLinks(db, { teamId, madeBy: was.userId });
  }
}
