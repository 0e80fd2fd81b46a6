import type { RowTable } from '@turnout/core/model/teamState';
import { sql, type RawBuilder } from 'kysely';

import { columnOf, PARENT_COLUMNS, SHAPES, type ChildTable } from './shapes';

// SQL fragments that give rows as the JSON of their core types. Each expects `teams` in scope.

/** What settles conflicts and order is read by rules, and never sent to phones. */
const FOR_RULES_ONLY = ['stamps', 'place', 'updatedAt'];

function valueOf(column: string, type: string): string {
  if (type === 'timestamptz')
    return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  return type === 'numeric' ? `${column}::text` : column;
}

function fragmentsWithout(hidden: string[]) {
  const row = (table: keyof typeof SHAPES, ...more: string[]) => {
    const pairs = Object.entries(SHAPES[table])
      .filter(([field]) => !hidden.includes(field))
      .map(([field, type]) => `'${field}', ${valueOf(`${table}.${columnOf(field)}`, type)}`);
    return `json_build_object(${[...pairs, ...more].join(', ')})`;
  };
  const children = (table: ChildTable, parent: RowTable, order = 'membership_id') => `(
    SELECT coalesce(json_agg(${row(table)} ORDER BY ${order}), '[]') FROM ${table}
    WHERE team_id = ${parent}.team_id AND ${PARENT_COLUMNS[table]} = ${parent}.id)`;

  const rows = {
    memberships: row('memberships'),
    matches: row('matches', `'playerStats', ${children('player_stats', 'matches')}`),
    expenses: row('expenses', `'shares', ${children('expense_shares', 'expenses')}`),
  };
  const answers = sql.raw(children('attendance', 'matches', 'place'));

  return {
    team: sql.raw(row('teams')),
    list: (table: RowTable, filter: RawBuilder<unknown>) => sql`(
      SELECT coalesce(json_agg(${sql.raw(rows[table])}), '[]') FROM ${sql.table(table)}
      WHERE team_id = teams.id AND (${filter}))`,
    /** The answers of each match that passes the filter, by match id. */
    attendance: (filter: RawBuilder<unknown>) => sql`(
      SELECT coalesce(json_object_agg(id, ${answers}), '{}') FROM matches
      WHERE team_id = teams.id AND (${filter}))`,
  };
}

export const forRules = fragmentsWithout([]);
export const forPhones = fragmentsWithout(FOR_RULES_ONLY);
