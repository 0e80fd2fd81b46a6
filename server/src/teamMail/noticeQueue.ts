import type { MatchEvent } from '@turnout/core/reminders/events';
import { DAY, MINUTE, shift } from '@turnout/core/time/instants';
import { sql, type Generated } from 'kysely';

import type { Database } from '../db/database';
import { addJobs } from '../jobs/jobQueue';

/** Something happened, the reminder plan says so, or a manager pressed Nudge. */
export type Cause = MatchEvent | { kind: 'planned' | 'nudged'; matchId: string };

export type Addressee = { userId: string; teamId: string };
type NewNotice = Addressee & { cause: Cause; dueAt: string; onceKey?: string };
export type ClaimedNotice = { id: string; cause: Cause };

declare module '../db/tables' {
  interface Tables {
    mailNotices: NewNotice & {
      id: Generated<string>;
      matchId: string;
      claimedUntil: string | null;
      sent: Generated<boolean>;
    };
  }
}

export const DELIVERY_JOB = 'deliverTeamMail';
const RETRIES_AT_ONCE = 1000;
// Longer than any reminder or drop-out can come due a second time.
const SENT_NOTICE_LIFE = 3 * DAY;

/** The active members whom team mail reaches. */
export function mailedMembers(db: Database) {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .where('active', 'is', true)
    .where('emailConfirmed', 'is', true)
    .where('mailEnabled', 'is', true);
}

function scheduleDelivery(db: Database, addressees: Addressee[], delaySeconds = 0) {
  const byKey = new Map(
    addressees.map(({ userId, teamId }) => [`mail ${teamId} ${userId}`, { userId, teamId }]),
  );
  const jobs = [...byKey].map(([key, payload]) => ({ key, payload }));
  return addJobs(db, DELIVERY_JOB, jobs, { delaySeconds, isBulk: true });
}

/** A notice that follows within `quietSeconds` puts the delivery off again, and joins its mail. */
export async function queueNotices(db: Database, notices: NewNotice[], quietSeconds = 0) {
  if (notices.length === 0) return;
  const { rows } = await sql<Addressee>`
    INSERT INTO mail_notices (team_id, user_id, cause, due_at, once_key, match_id)
    SELECT *, (cause->>'matchId')::uuid FROM json_to_recordset(${JSON.stringify(notices)})
      AS given("teamId" uuid, "userId" uuid, cause jsonb, "dueAt" timestamptz, "onceKey" text)
    ORDER BY "userId", cause
    ON CONFLICT DO NOTHING RETURNING user_id, team_id`.execute(db);
  if (rows.length > 0) await scheduleDelivery(db, rows, quietSeconds);
}

/** A failed job's own backoff soon grows to hours, which a reminder does not have. */
export async function retryUnsent(db: Database, now: string) {
  const waiting = await db
    .selectFrom('mailNotices')
    .select(['userId', 'teamId'])
    .where(sql<boolean>`NOT sent`)
    .where('dueAt', '<=', shift(now, -MINUTE))
    .execute();
  while (waiting.length > 0) await scheduleDelivery(db, waiting.splice(0, RETRIES_AT_ONCE));
}

/** Takes the unsent notices that no other process holds, oldest first. */
export async function claimNotices(db: Database, { userId, teamId }: Addressee) {
  const claimed = await db
    .updateTable('mailNotices')
    .set({ claimedUntil: sql`now() + interval '10 minutes'` })
    .where(is => is.and({ userId, teamId, sent: false }))
    .where(sql<boolean>`(claimed_until IS NULL OR claimed_until < now())`)
    .returning(['id', 'cause'])
    .execute();
  const notices: ClaimedNotice[] = claimed.sort((a, b) => Number(a.id) - Number(b.id));
  const unsentOf = (some: ClaimedNotice[]) =>
    sql<boolean>`id = ANY(${some.map(({ id }) => id)}) AND NOT sent`;

  return {
    notices,
    markSent: (some: ClaimedNotice[]) =>
      db.updateTable('mailNotices').set({ sent: true }).where(unsentOf(some)).execute(),
    dropRest: () => db.deleteFrom('mailNotices').where(unsentOf(notices)).execute(),
    releaseRest: () =>
      db.updateTable('mailNotices').set({ claimedUntil: null }).where(unsentOf(notices)).execute(),
  };
}

export async function deleteOldNotices(db: Database, now: string) {
  await db
    .deleteFrom('mailNotices')
    .where('sent', 'is', true)
    .where('dueAt', '<', shift(now, -SENT_NOTICE_LIFE))
    .execute();
}
