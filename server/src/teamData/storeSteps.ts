import {
  ROW_TABLES,
  type RowTable,
  type TeamPatch,
  type TeamState,
} from '@turnout/core/model/teamState';

import { columnOf, PARENT_COLUMNS, SHAPES, type ChildTable, type Columns } from './shapes';

export type Revised = {
  before: TeamState;
  patch: TeamPatch;
  revision: number;
  /** The write's Idempotency-Key and reply, stored with it or not at all. */
  writeKey?: { userId: string; key: string; receipt: unknown; createdAt: string };
};

/** SQL whose `$rows` is JSON, and the rows that a patch gives it. Each also gets `teamId` and `revision`. */
type Step = { text: string; rowsOf(revised: Revised): object[] };

const ROW_KEY = { teamId: 'uuid', id: 'uuid' };
const REVISION = { revision: 'int' };

export const names = (columns: Columns, prefix = '') =>
  Object.keys(columns)
    .map(field => prefix + columnOf(field))
    .join();

export function fromJson(columns: Columns, parameter: string): string {
  const definition = Object.entries(columns).map(([field, type]) => `"${field}" ${type}`);
  return `SELECT * FROM json_to_recordset(${parameter}) AS given(${definition.join()})`;
}

// `revised` holds the teams for which no other write came first.
const given = (columns: Columns) =>
  `${fromJson(columns, '$rows')} WHERE "teamId" IN (TABLE revised)`;

const insert = (table: string, columns: Columns) =>
  `INSERT INTO ${table} (${names(columns)}) ${given(columns)}`;

const upsert = (table: string, columns: Columns) => `${insert(table, columns)}
  ON CONFLICT ON CONSTRAINT ${table}_pkey DO UPDATE SET (${names(columns)}) = (${names(columns, 'excluded.')})`;

const remove = (table: string, key: Columns) =>
  `DELETE FROM ${table} WHERE (${names(key)}) IN (${given(key)})`;

const deletedRows = ({ patch }: Revised) => (patch.deleted ?? []).map(id => ({ id }));

function rowSteps(table: RowTable): Step[] {
  const edited: Columns = table === 'matches' ? { editedRevision: 'int' } : {};
  return [
    {
      text: upsert(table, { ...SHAPES[table], ...REVISION, ...edited }),
      rowsOf: ({ patch, revision }) =>
        (patch[table] ?? []).map(row => ({ ...row, editedRevision: revision })),
    },
    { text: remove(table, ROW_KEY), rowsOf: deletedRows },
  ];
}

type Child = { membershipId: string };
type Family = [parentId: string, before: Child[] | undefined, after: Child[]];

/** Writes only the rows that differ: a rule hands back the others as it got them. */
function childSteps(
  table: ChildTable,
  familiesOf: (revised: Revised) => Family[] | undefined,
): Step[] {
  const parent = PARENT_COLUMNS[table];
  const key = { teamId: 'uuid', [parent]: 'uuid', membershipId: 'uuid' };
  const picking = (pick: (before: Child[], after: Child[]) => Child[]) => (revised: Revised) =>
    (familiesOf(revised) ?? []).flatMap(([id, before = [], after]) =>
      pick(before, after).map(row => ({ ...row, [parent]: id })),
    );
  const isIn = (rows: Child[], { membershipId }: Child) =>
    rows.some(row => row.membershipId === membershipId);
  return [
    {
      text: upsert(table, { ...key, ...SHAPES[table] }),
      rowsOf: picking((before, after) => after.filter(row => !before.includes(row))),
    },
    {
      text: remove(table, key),
      rowsOf: picking((before, after) => before.filter(row => !isIn(after, row))),
    },
  ];
}

const markAnswered: Step = {
  text: `UPDATE matches SET revision = answered.revision FROM (${given({ ...ROW_KEY, ...REVISION })}) AS answered
    WHERE matches.id = answered.id`,
  rowsOf: ({ patch: { attendance = {}, matches = [] } }) =>
    Object.keys(attendance).flatMap(id => (matches.some(match => match.id === id) ? [] : { id })),
};

export const STORE_STEPS: Step[] = [
  ...ROW_TABLES.flatMap(rowSteps),
  ...childSteps('attendance', ({ before, patch }) =>
    Object.entries(patch.attendance ?? {}).map(([id, answers]) => [
      id,
      before.attendance[id],
      answers,
    ]),
  ),
  ...childSteps('player_stats', ({ before, patch }) =>
    patch.matches?.map(({ id, playerStats }) => [id, before.matches[id]?.playerStats, playerStats]),
  ),
  ...childSteps('expense_shares', ({ before, patch }) =>
    patch.expenses?.map(({ id, shares }) => [id, before.expenses[id]?.shares, shares]),
  ),
  markAnswered,
  { text: insert('tombstones', { ...ROW_KEY, ...REVISION }), rowsOf: deletedRows },
  {
    text: insert('write_keys', {
      teamId: 'uuid',
      userId: 'uuid',
      key: 'text',
      receipt: 'jsonb',
      createdAt: 'timestamptz',
    }),
    rowsOf: ({ writeKey }) => (writeKey ? [writeKey] : []),
  },
];
