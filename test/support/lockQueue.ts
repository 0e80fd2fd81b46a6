import assert from 'node:assert/strict';

import { eventually } from './eventually';

const WAITING =
  "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";

/** Holds a team's lock until each request in turn waits in the database. Gives their statuses. */
export async function raceBehindLock({ teams, pool }, team, ...requests) {
  const replies = [];
  await teams.transaction(async ({ open }) => {
    await open(team.id);
    for (const send of requests) {
      replies.push(send());
      await eventually(async () =>
        assert.ok((await pool.query(WAITING)).rowCount >= replies.length),
      );
    }
  });
  return (await Promise.all(replies)).map(({ status }) => status);
}
