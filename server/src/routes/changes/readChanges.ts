import type { TeamState } from '@turnout/core/model/teamState';
import { refuse } from '@turnout/core/refusal';
import type { TeamChanges } from '@turnout/core/sync/changes';
import { packAttendance } from '@turnout/core/sync/packedAttendance';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { forPhones } from '../../teamData/rowsAsJson';

type ChangedRows = Omit<TeamChanges, 'attendance' | 'full'> & Pick<TeamState, 'attendance'>;

/** What changed after `since`. One statement, so that the rows and the revision agree. */
export async function readChanges(
  db: Database,
  teamId: string,
  userId: string,
  since: number,
): Promise<TeamChanges> {
  const isNewer = sql`revision > ${since}`;
  const { rows } = await sql<ChangedRows>`
    SELECT revision, epoch,
      CASE WHEN edited_revision > ${since} THEN ${forPhones.team} END AS team,
      ${forPhones.list('memberships', isNewer)} AS memberships,
      ${forPhones.list('matches', sql`${isNewer} AND edited_revision > ${since}`)} AS matches,
      ${forPhones.list('expenses', isNewer)} AS expenses,
      ${forPhones.attendance(isNewer)} AS attendance,
      ARRAY(SELECT id FROM tombstones WHERE team_id = teams.id AND ${isNewer} AND ${since > 0}) AS deleted
    FROM teams, (SELECT epoch FROM sync_epoch LIMIT 1) AS server
    WHERE id = ${teamId}
      AND EXISTS (SELECT FROM memberships WHERE team_id = teams.id AND user_id = ${userId} AND active)`.execute(
    db,
  );
  const changed = rows[0] ?? refuse('not_found');
  return {
    ...changed,
    full: since === 0,
    team: changed.team ?? undefined,
    attendance: packAttendance(changed.attendance),
  };
}
