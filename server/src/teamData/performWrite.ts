import { LIMITS } from '@turnout/core/model/limits';
import { ROW_TABLES, type RowTable } from '@turnout/core/model/teamState';
import { refuse } from '@turnout/core/refusal';
import { applyWrite, ruleOf, type Write } from '@turnout/core/writes/rulebook';
import { sql } from 'kysely';

import type { Database } from '../db/database';
import type { Dependencies } from '../dependencies';
import type { TeamRef } from './access';
import { loadForWrites, type Author, type Loaded, type Receipt } from './loadForWrites';
import { stateOf } from './loadRows';

type WriteRequest = { team: TeamRef; write: Write; by: Author };

/** A key counts for one kind of write on one row, so reusing it elsewhere cannot swallow a write. */
function withFullKey({ by, team, write }: WriteRequest): Author {
  if (!('userId' in by) || !by.key) return by;
  const subject = ruleOf(write.kind).creates && 'teamId' in team ? team.teamId : write.id;
  return { ...by, key: `${by.key} ${write.kind} ${subject}` };
}

/** An id names one row of a team, once: deleting goes by id alone, and nothing deleted comes back. */
async function checkRoom(db: Database, table: RowTable, teamId: string, id: string) {
  const holders = ['tombstones', ...ROW_TABLES].map(
    each => sql`EXISTS (SELECT FROM ${sql.table(each)} WHERE team_id = ${teamId} AND id = ${id})`,
  );
  const { count, isTaken } = await db
    .selectFrom(table)
    .select([sql<number>`count(*)::int`.as('count'), sql.join(holders, sql` OR `).as('isTaken')])
    .where('teamId', '=', teamId)
    .executeTakeFirstOrThrow();
  if (isTaken) refuse('id_taken');
  if (count >= LIMITS[table]) refuse(`too_many_${table}`, { limit: LIMITS[table] });
}

/** Runs the rule. A repeat has only its receipt, and no change. */
function decide(loaded: Loaded | undefined, write: Write, by: Author, now: string) {
  if (loaded?.earlier) return { receipt: loaded.earlier };
  const actor = loaded?.actors[0];
  if (!actor) return refuse('not_found');

  const before = stateOf(loaded.rows);
  const acting = 'userId' in by ? actor : ({ id: actor.id, role: 'player' } as const);
  const { patch, reply, overtaken = [] } = applyWrite(before, write, acting, now);
  const revision = loaded.revision + 1;
  const receipt = { reply: ruleOf(write.kind).reply.parse(reply), revision, overtaken };
  const writeKey =
    'userId' in by && by.key ? { ...by, key: by.key, receipt, createdAt: now } : undefined;
  return { receipt, change: { before, patch, revision, actor, writeKey } };
}

/** Runs one of the rulebook's writes: most in two shared statements, the rest again under the team's lock. */
export async function performWrite(
  { teams, clock }: Dependencies,
  request: WriteRequest,
): Promise<Receipt> {
  const { team, write } = request;
  const { creates, needs } = ruleOf(write.kind);
  const by = withFullKey(request);
  const question = { ...team, ...by, ...needs(write), now: clock() };

  // The clock is read after the rows, so that it is not before any of their stamps.
  const first = decide(await teams.loadAtOnce(question), write, by, clock());
  if (!first.change || (!creates && (await teams.storeAtOnce(first.change)))) return first.receipt;

  const teamId = first.change.before.team.id;
  return teams.transaction(async ({ db, lock, store }) => {
    await lock(teamId);
    const [loaded] = await loadForWrites(db, [question]);
    const { receipt, change } = decide(loaded, write, by, clock());
    if (creates && change?.patch[creates]) await checkRoom(db, creates, teamId, write.id);
    if (change) await store(change);
    return receipt;
  });
}
