import type { RowTable, TeamPatch, TeamState } from '@turnout/core/model/teamState';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../db/database';
import { columnOf, PARENT_COLUMNS, SHAPES, type ChildTable, type Columns } from './shapes';

// Each statement reads from `revised`, the team's row, which is empty if another write came first.
type Statement = RawBuilder<unknown>;

const names = (columns: Columns, prefix = '') =>
  sql.raw(
    Object.keys(columns)
      .map(field => prefix + columnOf(field))
      .join(),
  );

function fromJson(columns: Columns, rows: object[]): Statement {
  const definition = Object.entries(columns).map(([field, type]) => `"${field}" ${type}`);
  return sql`SELECT given.* FROM json_to_recordset(${JSON.stringify(rows)}) AS given(${sql.raw(definition.join())})`;
}

function upsert(table: string, columns: Columns, rows: object[]): Statement[] {
  if (rows.length === 0) return [];
  return [
    sql`INSERT INTO ${sql.table(table)} (${names(columns)}) ${fromJson(columns, rows)}, revised
      ON CONFLICT ON CONSTRAINT ${sql.raw(`${table}_pkey`)}
      DO UPDATE SET (${names(columns)}) = (${names(columns, 'excluded.')})`,
  ];
}

function storeRows(table: RowTable, patch: TeamPatch, revision: number): Statement[] {
  const columns = {
    ...SHAPES[table],
    revision: 'int',
    ...(table === 'matches' && { editedRevision: 'int' }),
  };
  return upsert(
    table,
    columns,
    (patch[table] ?? []).map(row => ({ ...row, revision, editedRevision: revision })),
  );
}

type Child = { membershipId: string };
type Family = { parentId: string; before: Child[] | undefined; after: Child[] };

/** Writes only the rows that differ: a rule hands back the others as it got them. */
function storeChildren(table: ChildTable, teamId: string, families: Family[]): Statement[] {
  if (families.length === 0) return [];
  const parent = PARENT_COLUMNS[table];
  const key = { teamId: 'uuid', [parent]: 'uuid', membershipId: 'uuid' };
  const changed: object[] = [];
  const gone: object[] = [];
  for (const { parentId, before = [], after } of families) {
    const keyed = (row: Child) => ({ ...row, teamId, [parent]: parentId });
    const remaining = new Set(after.map(row => row.membershipId));
    changed.push(...after.filter(row => !before.includes(row)).map(keyed));
    gone.push(...before.filter(row => !remaining.has(row.membershipId)).map(keyed));
  }
  const statements = upsert(table, { ...key, ...SHAPES[table] }, changed);
  if (gone.length > 0)
    statements.push(
      sql`DELETE FROM ${sql.table(table)} WHERE (${names(key)}) IN (${fromJson(key, gone)}, revised)`,
    );
  return statements;
}

function deleteRows(ids: string[], revision: number): Statement[] {
  if (ids.length === 0) return [];
  return [
    ...['memberships', 'matches', 'expenses'].map(
      table =>
        sql`DELETE FROM ${sql.table(table)} WHERE team_id = (TABLE revised) AND id = ANY(${ids})`,
    ),
    sql`INSERT INTO tombstones SELECT id, unnest(${ids}::uuid[]), ${revision} FROM revised`,
  ];
}

function markAnswered({ attendance = {}, matches = [] }: TeamPatch, revision: number): Statement[] {
  const ids = Object.keys(attendance).filter(id => !matches.some(match => match.id === id));
  return ids.length > 0
    ? [
        sql`UPDATE matches SET revision = ${revision} WHERE team_id = (TABLE revised) AND id = ANY(${ids})`,
      ]
    : [];
}

function storeTeam(teamId: string, { team }: TeamPatch, revision: number): Statement {
  const fields = team
    ? sql`, edited_revision = ${revision}, (${names(SHAPES.teams)}) = (${fromJson(SHAPES.teams, [team])})`
    : sql``;
  return sql`UPDATE teams SET revision = ${revision} ${fields}
    WHERE id = ${teamId} AND revision = ${revision - 1} RETURNING id`;
}

export type Revised = {
  before: TeamState;
  patch: TeamPatch;
  revision: number;
  alongside?: Statement;
};

/** Stores a patch as `revision` in one statement. False, with nothing stored, if the team has moved on. */
export async function storePatch(
  db: Database,
  { before, patch, revision, alongside }: Revised,
): Promise<boolean> {
  const teamId = before.team.id;
  const { matches = [], expenses = [], attendance = {}, deleted = [] } = patch;
  const answers = Object.entries(attendance).map(([id, after]) => ({
    parentId: id,
    before: before.attendance[id],
    after,
  }));
  const results = matches.map(({ id, playerStats }) => ({
    parentId: id,
    before: before.matches[id]?.playerStats,
    after: playerStats,
  }));
  const splits = expenses.map(({ id, shares }) => ({
    parentId: id,
    before: before.expenses[id]?.shares,
    after: shares,
  }));
  const statements = [
    ...storeRows('memberships', patch, revision),
    ...storeRows('matches', patch, revision),
    ...storeRows('expenses', patch, revision),
    ...storeChildren('attendance', teamId, answers),
    ...storeChildren('player_stats', teamId, results),
    ...storeChildren('expense_shares', teamId, splits),
    ...markAnswered(patch, revision),
    ...deleteRows(deleted, revision),
    ...(alongside ? [alongside] : []),
  ];
  const steps = statements.map(
    (statement, index) => sql`${sql.raw(`step${index}`)} AS (${statement})`,
  );
  const revised = sql`revised AS (${storeTeam(teamId, patch, revision)})`;
  const { rows } = await sql`WITH ${sql.join([revised, ...steps])} TABLE revised`.execute(db);
  return rows.length > 0;
}
