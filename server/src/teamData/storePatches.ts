import { CompiledQuery } from 'kysely';

import type { Database } from '../db/database';
import { SHAPES } from './shapes';
import { fromJson, names, STORE_STEPS, type Revised } from './storeSteps';

// A team that someone else has locked is skipped, so that it holds up no other.
const RAISE_REVISIONS = `revised AS (
  UPDATE teams SET revision = revision + 1 WHERE id = ANY(ARRAY(
    SELECT (SELECT id FROM teams WHERE id = wanted.id AND revision = wanted.revision - 1 FOR NO KEY UPDATE SKIP LOCKED)
    FROM unnest($1::uuid[], $2::int[]) AS wanted(id, revision)))
  RETURNING id)`;

const EDIT_TEAM = `UPDATE teams
  SET edited_revision = revision, (${names(SHAPES.teams)}) = (${fromJson(SHAPES.teams, '$2')}) WHERE id = $1`;

const teamIdOf = ({ before }: Revised) => before.team.id;

/**
 * Stores patches in one statement, and tells which were stored: not one whose team has moved on.
 * A patch to the team's own row takes a second statement, and so needs a transaction.
 */
export async function storePatches(db: Database, all: Revised[]): Promise<boolean[]> {
  const onePerTeam = [...new Map(all.map(each => [teamIdOf(each), each])).values()];
  const values: unknown[] = [onePerTeam.map(teamIdOf), onePerTeam.map(each => each.revision)];
  const steps = STORE_STEPS.flatMap(({ text, rowsOf }, index) => {
    const rows = onePerTeam.flatMap(each =>
      rowsOf(each).map(row => ({ ...row, teamId: teamIdOf(each), revision: each.revision })),
    );
    if (rows.length === 0) return [];
    const parameter = `$${values.push(JSON.stringify(rows))}`;
    return `step${index} AS (${text.split('$rows').join(parameter)})`;
  });
  const statement = CompiledQuery.raw(
    `WITH ${[RAISE_REVISIONS, ...steps].join()} TABLE revised`,
    values,
  );
  const { rows } = await db.executeQuery<{ id: string }>(statement);

  const stored = onePerTeam.filter(each => rows.some(({ id }) => id === teamIdOf(each)));
  for (const { team } of stored.map(each => each.patch)) {
    if (team)
      await db.executeQuery(CompiledQuery.raw(EDIT_TEAM, [team.id, JSON.stringify([team])]));
  }
  return all.map(each => stored.includes(each));
}
