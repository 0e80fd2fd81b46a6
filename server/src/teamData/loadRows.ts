import type { Team } from '@turnout/core/model/team';
import {
  applyPatch,
  emptyTeamState,
  type RowTable,
  type TeamPatch,
  type TeamState,
} from '@turnout/core/model/teamState';
import { refuse } from '@turnout/core/refusal';
import type { Needs } from '@turnout/core/writes/rule';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../db/database';
import { forRules } from './rowsAsJson';

/** Which of a team's rows to load: an SQL condition for each table that is wanted. */
export type Selection = Partial<Record<RowTable, RawBuilder<unknown>>> & { attendance?: boolean };

export const ALL_ROWS = sql`true`;

export type LoadedRows = TeamPatch & { team: Team };

function membershipFilter({ memberships }: Needs) {
  if (memberships === 'all') return ALL_ROWS;
  return memberships && sql`id = ANY(${memberships}) OR former_ids && ${memberships}`;
}

const naming = (table: string, column: string, membershipId: string) =>
  sql`SELECT ${sql.ref(column)} FROM ${sql.table(table)} WHERE membership_id = ${membershipId}`;

function matchFilter({ match, series, matchesAnsweredBy, historyOf }: Needs, now: string) {
  if (historyOf) {
    return sql`player_of_match_id = ${historyOf}
      OR id IN (${naming('attendance', 'match_id', historyOf)} UNION ${naming('player_stats', 'match_id', historyOf)})`;
  }
  if (matchesAnsweredBy)
    return sql`starts_at > ${now} AND id IN (${naming('attendance', 'match_id', matchesAnsweredBy)})`;
  if (series)
    return sql`id = ${match} OR series_id = (SELECT series_id FROM matches WHERE id = ${match})`;
  return match ? sql`id = ${match}` : undefined;
}

function expenseFilter({ expense, expensesOfMatch, anyExpense, historyOf }: Needs) {
  if (historyOf) return sql`id IN (${naming('expense_shares', 'expense_id', historyOf)})`;
  if (anyExpense) return sql`id = (SELECT id FROM expenses WHERE team_id = teams.id LIMIT 1)`;
  if (expensesOfMatch) return sql`match_id = ${expensesOfMatch}`;
  return expense ? sql`id = ${expense}` : undefined;
}

export function selectionFor(needs: Needs, now: string): Selection {
  return {
    memberships: membershipFilter(needs),
    matches: matchFilter(needs, now),
    expenses: expenseFilter(needs),
    attendance: needs.attendance,
  };
}

/** The selected rows as one JSON value, for `stateOf`. Expects `teams` in scope. */
export function selectedRows(selection: Selection): RawBuilder<LoadedRows> {
  const parts = [sql`'team', ${forRules.team}`];
  for (const table of ['memberships', 'matches', 'expenses'] as const) {
    const filter = selection[table];
    if (filter) parts.push(sql`${sql.lit(table)}, ${forRules.list(table, filter)}`);
  }
  if (selection.matches && selection.attendance)
    parts.push(sql`'attendance', ${forRules.attendance(selection.matches)}`);
  return sql`json_build_object(${sql.join(parts)})`;
}

export function stateOf(rows: LoadedRows): TeamState {
  return applyPatch(emptyTeamState(rows.team), rows);
}

/** Loads in one statement, and so from one snapshot. Checks nobody's access. */
export async function loadRows(
  db: Database,
  teamId: string,
  selection: Selection = {},
): Promise<TeamState> {
  const found = await db
    .selectFrom('teams')
    .select(selectedRows(selection).as('rows'))
    .where('id', '=', teamId)
    .executeTakeFirst();
  return stateOf(found?.rows ?? refuse('not_found'));
}
