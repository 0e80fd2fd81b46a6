import type { Membership } from '@turnout/core/model/membership';
import type { Needs } from '@turnout/core/writes/rule';
import { sql } from 'kysely';

import type { Database } from '../db/database';
import type { TeamRef } from './access';
import { selectedRows, selectionFor, type LoadedRows } from './loadRows';
import { forPhones } from './rowsAsJson';

/** A signed-in user with the write's Idempotency-Key, or a membership acting as a player. */
export type Author = { userId: string; key?: string } | { membershipId: string };

export type Receipt = { reply: unknown; revision: number; overtaken: string[] };

export type Question = TeamRef & Author & Needs & { now: string };

/** An outsider gets no actor, and only the receipt: a repeated write may have deleted the match, or left. */
export type Loaded = {
  earlier: Receipt | null;
  revision: number;
  actors: Membership[];
  rows: LoadedRows;
};

/** Questions of one form differ only in their ids, and can share a statement. */
export function formOf(question: Question): string {
  return Object.entries(question)
    .flatMap(([name, value]) => (value ? [name, value === 'all'] : []))
    .join();
}

/** All that writes of one form need, from one snapshot. */
export async function loadForWrites(db: Database, questions: [Question, ...Question[]]) {
  const [first] = questions;
  const isActor =
    'userId' in first
      ? sql`active AND user_id = asked."userId"`
      : sql`active AND memberships.id = asked."membershipId"`;
  const selection = selectionFor(first, first.now, name => sql.raw(`asked."${name}"`));
  const { rows } = await sql<Loaded>`
    SELECT revision,
      (SELECT receipt FROM write_keys WHERE user_id = asked."userId" AND key = asked.key) AS earlier,
      ${forPhones.list('memberships', isActor)} AS actors,
      ${selectedRows(selection)} AS rows
    FROM ROWS FROM (json_to_recordset(${JSON.stringify(questions)}) AS (
      "teamId" uuid, "matchId" uuid, "userId" uuid, "membershipId" uuid, key text, match uuid,
      ${sql.raw(Array.isArray(first.memberships) ? 'memberships uuid[],' : '')}
      "matchesAnsweredBy" uuid, "historyOf" uuid, expense uuid, "expensesOfMatch" uuid
    )) WITH ORDINALITY AS asked
    LEFT JOIN LATERAL (
      SELECT * FROM teams
      WHERE id = coalesce(asked."teamId", (SELECT team_id FROM matches WHERE id = asked."matchId"))
        AND EXISTS (SELECT FROM memberships WHERE team_id = teams.id AND ${isActor})
      LIMIT 1
    ) AS teams ON true
    ORDER BY ordinality`.execute(db);
  return rows;
}
