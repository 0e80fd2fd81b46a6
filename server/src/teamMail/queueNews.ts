import { applyPatch } from '@turnout/core/model/teamState';
import { concerns, eventsBetween } from '@turnout/core/reminders/events';

import type { Database } from '../db/database';
import type { TeamChange } from '../teamData/teamWriter';
import { mailedMembers, queueNotices } from './noticeQueue';

// A run of edits, such as an import that moves half a season, makes one mail.
const QUIET_SECONDS = 5;

/** Queues what a change means for the members. Most changes mean nothing, and cost no query. */
export async function queueNews(db: Database, { before, patch, actor }: TeamChange, now: string) {
  const events = eventsBetween(before, applyPatch(before, patch), now);
  if (events.length === 0) return;

  const teamId = before.team.id;
  const members = await mailedMembers(db)
    .select(['memberships.id', 'role', 'users.id as userId'])
    .where('teamId', '=', teamId)
    .execute();
  const notices = events.flatMap(event =>
    members
      .filter(member => member.id !== actor?.id && concerns(event, member))
      .map(({ userId }) => ({
        teamId,
        userId,
        cause: event,
        dueAt: now,
        // A player who keeps changing their mind is reported once.
        onceKey: event.kind === 'droppedOut' ? event.membershipId : undefined,
      })),
  );
  const mayGoOn = events.some(event => event.kind === 'rearranged');
  await queueNotices(db, notices, mayGoOn ? QUIET_SECONDS : 0);
}
