import type { Team } from '@turnout/core/model/team';
import {
  applyPatch,
  emptyTeamState,
  ROW_TABLES,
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

/** What stands in the SQL for one of the needs' ids. */
type IdOf = (need: keyof Needs) => unknown;

function membershipFilter({ memberships }: Needs, idOf: IdOf) {
  if (memberships === 'all') return ALL_ROWS;
  return (
    memberships && sql`id = ANY(${idOf('memberships')}) OR former_ids && ${idOf('memberships')}`
  );
}

const naming = (table: string, column: string, membershipId: unknown) =>
  sql`SELECT ${sql.ref(column)} FROM ${sql.table(table)} WHERE membership_id = ${membershipId}`;

function matchFilter(needs: Needs, idOf: IdOf, now: string) {
  const [match, member] = [idOf('match'), idOf('historyOf')];
  if (needs.historyOf) {
    return sql`player_of_match_id = ${member} OR id = ANY(ARRAY(
      ${naming('attendance', 'match_id', member)} UNION ${naming('player_stats', 'match_id', member)}))`;
  }
  if (needs.matchesAnsweredBy) {
    return sql`starts_at > ${now} AND id IN (${naming('attendance', 'match_id', idOf('matchesAnsweredBy'))})`;
  }
  if (needs.series)
    return sql`id = ${match} OR series_id = (SELECT series_id FROM matches WHERE id = ${match})`;
  return needs.match ? sql`id = ${match}` : undefined;
}

function expenseFilter(needs: Needs, idOf: IdOf) {
  if (needs.historyOf)
    return sql`id IN (${naming('expense_shares', 'expense_id', idOf('historyOf'))})`;
  if (needs.anyExpense) return sql`id = (SELECT id FROM expenses WHERE team_id = teams.id LIMIT 1)`;
  if (needs.expensesOfMatch) return sql`match_id = ${idOf('expensesOfMatch')}`;
  return needs.expense ? sql`id = ${idOf('expense')}` : undefined;
}

export function selectionFor(
  needs: Needs,
  now: string,
  idOf: IdOf = need => needs[need],
): Selection {
  return {
    memberships: membershipFilter(needs, idOf),
    matches: matchFilter(needs, idOf, now),
    expenses: expenseFilter(needs, idOf),
    attendance: needs.attendance,
  };
}

/** The selected rows as one JSON value, for `stateOf`. Expects `teams` in scope. */
export function selectedRows(selection: Selection): RawBuilder<LoadedRows> {
  const parts = [sql`'team', ${forRules.team}`];
  for (const table of ROW_TABLES) {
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
