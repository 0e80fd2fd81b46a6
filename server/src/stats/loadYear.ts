import type { TeamState } from '@turnout/core/model/teamState';
import { sql } from 'kysely';

import type { Database } from '../db/database';
import { ALL_ROWS, loadRows } from '../teamData/loadRows';

/** The rows behind a year's figures, with a day to spare at each end for the team's time zone. */
export function loadYear(db: Database, teamId: string, year: number): Promise<TeamState> {
  const [from, to] = [`${year - 1}-12-31T00:00Z`, `${year + 1}-01-02T00:00Z`];
  return loadRows(db, teamId, {
    memberships: ALL_ROWS,
    matches: sql`status = 'finished' AND starts_at BETWEEN ${from} AND ${to}`,
    attendance: true,
    expenses: sql`extract(year FROM date) = ${year}`,
  });
}
