import { standingOf } from '@turnout/core/model/attendance';
import { dueReminder, NUDGE_LEAD } from '@turnout/core/reminders/plan';
import { shift } from '@turnout/core/time/instants';
import { sql } from 'kysely';

import type { Database } from '../db/database';
import { memberAnswer } from '../teamData/memberAnswer';
import { mailedMembers, queueNotices } from './noticeQueue';

// Keeps a busy Saturday from holding up requests.
const MATCHES_AT_ONCE = 100;

/** Each member of each match, with their answer and when they were last due a mail about it. */
function recipientsOf(db: Database, matchIds: string[]) {
  const lastDueAt = sql<string | null>`(SELECT max(due_at) FROM mail_notices
    WHERE team_id = matches.team_id AND match_id = matches.id AND user_id = users.id)`.as(
    'lastDueAt',
  );
  return mailedMembers(db)
    .innerJoin('matches', 'matches.teamId', 'memberships.teamId')
    .where(sql<boolean>`matches.id = ANY(${matchIds})`)
    .select(['matches.teamId', 'matches.id as matchId', 'status', 'startsAt'])
    .select(['users.id as userId', 'reminderMinutes', memberAnswer, lastDueAt])
    .execute();
}

/** Queues each reminder whose time has come, unless the member has heard of that match since. */
export async function queueReminders(db: Database, now: string) {
  const matches = await db
    .selectFrom('matches')
    .select('id')
    .where(sql<boolean>`status = 'scheduled'`)
    .where('startsAt', '>', now)
    .where('startsAt', '<=', shift(now, NUDGE_LEAD))
    .execute();
  const matchIds = matches.map(({ id }) => id);

  while (matchIds.length > 0) {
    const recipients = await recipientsOf(db, matchIds.splice(0, MATCHES_AT_ONCE));
    const notices = recipients.flatMap(row => {
      const { teamId, matchId, userId, reminderMinutes, lastDueAt } = row;
      const standing = standingOf(row.answer ?? undefined);
      const dueAt = dueReminder(row, { standing, reminderMinutes }, now)?.at;
      if (!dueAt || (lastDueAt && lastDueAt >= dueAt)) return [];
      const cause = { kind: 'planned', matchId } as const;
      return { teamId, userId, cause, dueAt, onceKey: dueAt };
    });
    await queueNotices(db, notices);
  }
}
