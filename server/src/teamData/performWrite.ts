import { LIMITS } from '@turnout/core/model/limits';
import type { Membership } from '@turnout/core/model/membership';
import type { RowTable } from '@turnout/core/model/teamState';
import { refuse } from '@turnout/core/refusal';
import { applyWrite, ruleOf, type Write } from '@turnout/core/writes/rulebook';
import { sql } from 'kysely';

import type { Database } from '../db/database';
import type { Dependencies } from '../dependencies';
import { teamIdOf, type TeamRef } from './access';
import { selectedRows, selectionFor, stateOf, type LoadedRows } from './loadRows';
import { forPhones } from './rowsAsJson';
import { earlierReceipt, recordReceipt, type Receipt, type WriteKey } from './writeKeys';

type WriteRequest = {
  team: TeamRef;
  write: Write;
  /** A signed-in user with the write's Idempotency-Key, or a membership acting as a player. */
  by: { userId: string; key?: string } | { membershipId: string };
};

type Loaded = { earlier: Receipt | null; revision: number; actors: Membership[]; rows: LoadedRows };

/** A key counts for one kind of write on one row, so reusing it elsewhere cannot swallow a write. */
function keyOf({ by, team, write }: WriteRequest): WriteKey | undefined {
  if (!('userId' in by) || !by.key) return undefined;
  const subject = ruleOf(write.kind).creates && 'teamId' in team ? team.teamId : write.id;
  return { userId: by.userId, key: `${by.key} ${write.kind} ${subject}` };
}

/** Finds the earlier receipt even with no team: a repeated write may have deleted the match, or left. */
async function load(db: Database, request: WriteRequest, now: string) {
  const { by, team, write } = request;
  const isActor =
    'userId' in by
      ? sql`active AND user_id = ${by.userId}`
      : sql`active AND memberships.id = ${by.membershipId}`;
  const { rows } = await sql<Loaded>`
    SELECT revision, ${earlierReceipt(keyOf(request))} AS earlier,
      ${forPhones.list('memberships', isActor)} AS actors,
      ${selectedRows(selectionFor(ruleOf(write.kind).needs(write), now))} AS rows
    FROM (SELECT) AS always LEFT JOIN teams ON id = ${teamIdOf(team)}
      AND EXISTS (SELECT FROM memberships WHERE team_id = teams.id AND ${isActor})`.execute(db);
  return rows[0] as Loaded;
}

/** An id names one row of a team, once: deleting goes by id alone, and nothing deleted comes back. */
async function checkRoom(db: Database, table: RowTable, teamId: string, id: string) {
  const holders = ['tombstones', 'memberships', 'matches', 'expenses'].map(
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

/** Loads the rows that the rule needs and runs it. A repeat has only its receipt, and no change. */
async function decide(db: Database, request: WriteRequest, clock: () => string) {
  const { write, by } = request;
  const rule = ruleOf(write.kind);
  const loaded = await load(db, request, clock());
  if (loaded.earlier) return { receipt: loaded.earlier };

  const actor = loaded.actors[0] ?? refuse('not_found');
  const before = stateOf(loaded.rows);
  // Read after the rows, so that it is not before any of their stamps.
  const now = clock();
  const acting = 'userId' in by ? actor : ({ id: actor.id, role: 'player' } as const);
  const { patch, reply, overtaken = [] } = applyWrite(before, write, acting, now);

  const revision = loaded.revision + 1;
  const receipt = { reply: rule.reply.parse(reply), revision, overtaken };
  const key = keyOf(request);
  return {
    receipt,
    change: { before, patch, revision, actor, alongside: key && recordReceipt(key, receipt, now) },
  };
}

/** Runs one of the rulebook's writes: most in two statements, the rest again under the team's lock. */
export async function performWrite(
  { db, teams, clock }: Dependencies,
  request: WriteRequest,
): Promise<Receipt> {
  const { creates } = ruleOf(request.write.kind);
  const first = await decide(db, request, clock);
  if (!first.change || (!creates && (await teams.storeAtOnce(first.change)))) return first.receipt;

  const teamId = first.change.before.team.id;
  return teams.transaction(async transaction => {
    await transaction.lock(teamId);
    const { receipt, change } = await decide(transaction.db, request, clock);
    if (creates && change?.patch[creates])
      await checkRoom(transaction.db, creates, teamId, request.write.id);
    if (change) await transaction.store(change);
    return receipt;
  });
}
