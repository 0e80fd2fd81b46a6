import { applyPatch } from '@turnout/core/model/teamState';
import { concerns, eventsBetween } from '@turnout/core/reminders/events';

import type { Database } from '../db/database';
import type { TeamChange } from '../teamData/teamWriter';
import { mailedMembers, queueNotices } from './noticeQueue';

// A run of edits, such as an import that moves half a season, makes one mail.
const QUIET_SECONDS = 5;

export function eventsOf({ before, patch }: TeamChange, now: string) {
  return eventsBetween(before, applyPatch(before, patch), now);
}

/** Queues what a change means for the members. */
export async function queueNews(db: Database, change: TeamChange, now: string) {
  const events = eventsOf(change, now);
  const teamId = change.before.team.id;
  const members = await mailedMembers(db)
    .select(['memberships.id', 'role', 'users.id as userId'])
    .where('teamId', '=', teamId)
    .execute();
  const notices = events.flatMap(event =>
    members
      .filter(member => member.id !== change.actor?.id && concerns(event, member))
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
