import type pg from 'pg';

import { gathered } from '../db/gathered';

type Question = { tokenHash: Buffer; teamId?: string };

/** `revision` is the team's, and null unless the user is one of its members. */
type Access = { userId: string; signInId: string; revision: number | null; epoch: string };

// One JSON value, which is quicker to take apart than a row for each.
const CHECK = `SELECT json_agg(checked) AS answers FROM (
  SELECT user_id AS "userId", sign_in_id AS "signInId", (SELECT epoch FROM sync_epoch LIMIT 1), (
    SELECT teams.revision FROM teams JOIN memberships ON memberships.team_id = teams.id
    WHERE teams.id = asked.team_id AND user_id = token.user_id AND active)
  FROM unnest($1::bytea[], $2::uuid[]) WITH ORDINALITY AS asked(token_hash, team_id, turn)
  LEFT JOIN LATERAL (
    SELECT * FROM access_tokens WHERE hash = token_hash AND expires_at > $3 LIMIT 1
  ) AS token ON true
  ORDER BY turn) AS checked`;

/**
 * Checks token, membership and revision, which is all that an idle poll costs.
 * Requests that arrive together share one prepared statement. Nothing is cached.
 */
export function createAccessCheck(pool: pg.Pool, clock: () => string) {
  return gathered(async (questions: Question[]) => {
    const values = [
      questions.map(each => each.tokenHash),
      questions.map(each => each.teamId),
      clock(),
    ];
    const { rows } = await pool.query<{ answers: Access[] }>({
      name: 'checkAccess',
      text: CHECK,
      values,
    });
    return rows.flatMap(row => row.answers).map(answer => (answer.userId ? answer : undefined));
  });
}

export type AccessCheck = ReturnType<typeof createAccessCheck>;
