import { LIMITS } from '@turnout/core/model/limits';
import type { Membership } from '@turnout/core/model/membership';
import type { RowTable } from '@turnout/core/model/teamState';
import { refuse } from '@turnout/core/refusal';
import { applyWrite, ruleOf, type Write } from '@turnout/core/writes/rulebook';
import { sql } from 'kysely';

import type { Database } from '../db/database';
import type { Dependencies } from '../dependencies';
import { teamIdOf, type TeamRef } from './access';
import { selectedRows, selectionFor, stateOf } from './loadRows';
import { forPhones } from './rowsAsJson';

export type WriteRequest = {
  team: TeamRef;
  write: Write;
  /** A signed-in user with the write's Idempotency-Key, or a membership acting as a player. */
  by: { userId: string; key?: string } | { membershipId: string };
};

export type Receipt = { reply: unknown; revision: number; overtaken: string[] };

function isActor({ by }: WriteRequest) {
  return 'userId' in by
    ? sql`active AND user_id = ${by.userId}`
    : sql`active AND memberships.id = ${by.membershipId}`;
}

/** A key counts for one kind of write on one row, so reusing it elsewhere cannot swallow a write. */
function keyOf({ by, team, write }: WriteRequest) {
  if (!('userId' in by) || !by.key) return undefined;
  const subject = ruleOf(write.kind).creates && 'teamId' in team ? team.teamId : write.id;
  return { userId: by.userId, key: `${by.key} ${write.kind} ${subject}` };
}

function earlierReceipt(request: WriteRequest) {
  const key = keyOf(request);
  return key
    ? sql<Receipt | null>`(SELECT receipt FROM write_keys WHERE user_id = ${key.userId} AND key = ${key.key})`
    : sql<null>`NULL`;
}

function recordReceipt(request: WriteRequest, teamId: string, receipt: Receipt, now: string) {
  const key = keyOf(request);
  return (
    key && [
      sql`INSERT INTO write_keys VALUES (${key.userId}, ${key.key}, ${teamId}, ${JSON.stringify(receipt)}, ${now})`,
    ]
  );
}

async function checkRoom(db: Database, table: RowTable, teamId: string, id: string) {
  const { count, wasDeleted } = await db
    .selectFrom(table)
    .select(sql<number>`count(*)::int`.as('count'))
    .select(
      sql<boolean>`EXISTS (SELECT FROM tombstones WHERE team_id = ${teamId} AND id = ${id})`.as(
        'wasDeleted',
      ),
    )
    .where('teamId', '=', teamId)
    .executeTakeFirstOrThrow();
  if (wasDeleted) refuse('id_taken');
  if (count >= LIMITS[table]) refuse(`too_many_${table}`, { limit: LIMITS[table] });
}

/** Two statements, since only one that starts after the lock sees what its last holder wrote. */
async function lockAndLoad(db: Database, request: WriteRequest, now: string) {
  const team = await db
    .selectFrom('teams')
    .select('id')
    .where('id', '=', teamIdOf(request.team))
    .where(
      sql<boolean>`EXISTS (SELECT FROM memberships WHERE team_id = teams.id AND ${isActor(request)})`,
    )
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!team) return undefined;

  const selection = selectionFor(ruleOf(request.write.kind).needs(request.write), now);
  return db
    .selectFrom('teams')
    .select([
      'revision',
      earlierReceipt(request).as('earlier'),
      forPhones.list('memberships', isActor(request)).$castTo<Membership[]>().as('actors'),
      selectedRows(selection).as('rows'),
    ])
    .where('id', '=', team.id)
    .executeTakeFirstOrThrow();
}

/** Runs one of the rulebook's writes against the database. */
export function performWrite(
  { teams, clock }: Dependencies,
  request: WriteRequest,
): Promise<Receipt> {
  const { write, by } = request;
  const rule = ruleOf(write.kind);
  return teams.transaction(async ({ db, store }) => {
    const loaded = await lockAndLoad(db, request, clock());
    // Even with nothing to lock: the write being repeated may have deleted the match, or left the team.
    const { earlier } =
      loaded ??
      (await db.selectNoFrom(earlierReceipt(request).as('earlier')).executeTakeFirstOrThrow());
    if (earlier) return earlier;
    const actor = loaded?.actors[0];
    if (!actor) return refuse('not_found');

    const before = stateOf(loaded.rows);
    // Read under the lock, so that writes are stamped in the order in which they are stored.
    const now = clock();
    const {
      patch,
      reply,
      overtaken = [],
    } = applyWrite(before, write, 'userId' in by ? actor : { id: actor.id, role: 'player' }, now);
    if (rule.creates && patch[rule.creates])
      await checkRoom(db, rule.creates, before.team.id, write.id);

    const revision = loaded.revision + 1;
    const receipt = { reply: rule.reply.parse(reply), revision, overtaken };
    await store(
      { before, patch, revision, actor },
      recordReceipt(request, before.team.id, receipt, now),
    );
    return receipt;
  });
}
