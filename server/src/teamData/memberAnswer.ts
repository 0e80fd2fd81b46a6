import type { Answer } from '@turnout/core/model/attendance';
import { sql } from 'kysely';

/** One member's answer to one match, as a column. Expects `memberships` and `matches` in scope. */
export const memberAnswer = sql<Pick<Answer, 'response' | 'waitlisted' | 'outdated'> | null>`(
  SELECT json_build_object('response', response, 'waitlisted', waitlisted, 'outdated', outdated)
  FROM attendance
  WHERE team_id = matches.team_id AND match_id = matches.id AND membership_id = memberships.id
)`.as('answer');
