import type { TeamState } from '@turnout/core/model/teamState';
import { refuse } from '@turnout/core/refusal';
import type { TeamChanges } from '@turnout/core/sync/changes';
import { packAttendance } from '@turnout/core/sync/packedAttendance';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { gathered } from '../../db/gathered';
import { forPhones } from '../../teamData/rowsAsJson';

type Poll = { teamId: string; since: number };

type ChangedRows = Omit<TeamChanges, 'attendance' | 'full'> &
  Pick<TeamState, 'attendance'> & { readers: string[] };

/** One statement, so that the rows, the revision and who may read them agree. */
async function readChanges(db: Database, { teamId, since }: Poll) {
  const isNewer = sql`revision > ${since}`;
  const { rows } = await sql<ChangedRows>`
    SELECT revision, (SELECT epoch FROM sync_epoch LIMIT 1),
      CASE WHEN edited_revision > ${since} THEN ${forPhones.team} END AS team,
      ${forPhones.list('memberships', isNewer)} AS memberships,
      ${forPhones.list('matches', sql`${isNewer} AND edited_revision > ${since}`)} AS matches,
      ${forPhones.list('expenses', isNewer)} AS expenses,
      ${forPhones.attendance(isNewer)} AS attendance,
      ARRAY(SELECT id FROM tombstones WHERE team_id = teams.id AND ${isNewer} AND ${since > 0}) AS deleted,
      ARRAY(SELECT user_id FROM memberships WHERE team_id = teams.id AND active) AS readers
    FROM teams WHERE id = ${teamId}`.execute(db);
  const { readers, team, attendance, ...rest } = rows[0] ?? refuse('not_found');
  return {
    readers,
    changes: {
      ...rest,
      full: since === 0,
      team: team ?? undefined,
      attendance: packAttendance(attendance),
    },
  };
}

/** A change wakes all of a team's polls at once, and they share one read that starts after the last has asked. */
export function createChangeReader(db: Database) {
  const read = gathered(
    async (polls: [Poll, ...Poll[]]) => {
      const shared = await readChanges(db, polls[0]);
      return polls.map(() => shared);
    },
    ({ teamId, since }) => `${teamId} ${since}`,
  );

  return async (teamId: string, userId: string, since: number): Promise<TeamChanges> => {
    const { readers, changes } = await read({ teamId, since });
    return readers.includes(userId) ? changes : refuse('not_found');
  };
}
