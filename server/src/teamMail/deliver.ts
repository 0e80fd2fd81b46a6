import { answerOf, standingOf } from '@turnout/core/model/attendance';
import type { Match } from '@turnout/core/model/match';
import type { TeamState } from '@turnout/core/model/teamState';
import type { MatchEvent } from '@turnout/core/reminders/events';
import { bulletinsOf, newsOf, type Bulletin, type Notice } from '@turnout/core/reminders/news';
import { dueReminder } from '@turnout/core/reminders/plan';
import { phaseOf } from '@turnout/core/schedule/phase';
import { sql } from 'kysely';

import type { Database } from '../db/database';
import type { Dependencies } from '../dependencies';
import { atMatch, createAnswerLink } from '../links/answerLinks';
import { createUnsubscribeLink } from '../links/unsubscribeLinks';
import { MailFailure } from '../mail/mailer';
import { ALL_ROWS, loadRows } from '../teamData/loadRows';
import { claimNotices, mailedMembers, type Addressee, type Cause } from './noticeQueue';
import { teamLetter } from './teamLetter';

function findReader(db: Database, { userId, teamId }: Addressee) {
  return mailedMembers(db)
    .select(['users.id as userId', 'teamId', 'memberships.id as membershipId'])
    .select(['email', 'displayName', 'locale', 'reminderMinutes'])
    .where(is => is.and({ userId, teamId }))
    .executeTakeFirst();
}

type Situation = {
  reader: NonNullable<Awaited<ReturnType<typeof findReader>>>;
  state: TeamState;
  now: string;
};

const isEvent = (cause: Cause): cause is MatchEvent =>
  cause.kind !== 'planned' && cause.kind !== 'nudged';

const standingFor = (match: Match, { reader, state }: Situation) =>
  standingOf(answerOf(state.attendance[match.id], reader.membershipId));

/** What is left to say by now. News of a match takes the place of its reminder. */
function noticesFor(causes: Cause[], situation: Situation): Notice[] {
  const { reader, state, now } = situation;
  const news = newsOf(causes.filter(isEvent), state, now);
  const reminders = Object.values(state.matches).flatMap((match): Notice[] => {
    if (phaseOf(match, now) !== 'upcoming' || news.some(item => item.match === match)) return [];
    const has = (kind: Cause['kind']) =>
      causes.some(cause => cause.kind === kind && cause.matchId === match.id);
    const standing = standingFor(match, situation);
    if (has('nudged') && standing === 'noAnswer') return [{ kind: 'nudge', match, standing }];
    const due = has('planned') && dueReminder(match, { ...reader, standing }, now);
    return due ? [{ kind: due.kind, match, standing }] : [];
  });
  return [...news, ...reminders];
}

function tellsOf(notice: Notice, cause: Cause): boolean {
  if (notice.match.id !== cause.matchId) return false;
  return !isEvent(cause) || ('event' in notice && notice.event.kind === cause.kind);
}

async function send(
  { db, mailer, settings }: Dependencies,
  bulletin: Bulletin,
  situation: Situation,
) {
  const { reader, state, now } = situation;
  const server = settings.PUBLIC_URL;
  const unanswered = bulletin.find(
    ({ match }) => match.status === 'scheduled' && standingFor(match, situation) === 'noAnswer',
  );
  const unsubscribe = await createUnsubscribeLink(db, reader.userId, now);
  const answer = unanswered && (await createAnswerLink(db, reader));
  const urls = {
    server,
    unsubscribe: server + unsubscribe.path,
    answer: answer && server + answer.path + atMatch(unanswered.match.id),
  };
  try {
    await mailer.send(reader.email, teamLetter(bulletin, { team: state.team, reader, urls }));
  } catch (error) {
    await Promise.all([unsubscribe.discard(), answer?.discard()]);
    throw error;
  }
}

/** Mails one member all that is queued for them and still true: one mail for each kind of notice. */
export async function deliverNotices(dependencies: Dependencies, addressee: Addressee) {
  const { db, clock } = dependencies;
  const { notices, markSent, dropRest, releaseRest } = await claimNotices(db, addressee);
  if (notices.length === 0) return;
  try {
    const reader = await findReader(db, addressee);
    if (reader) {
      const causes = notices.map(({ cause }) => cause);
      const state = await loadRows(db, addressee.teamId, {
        memberships: causes.some(cause => 'membershipId' in cause) ? ALL_ROWS : undefined,
        matches: sql`id = ANY(${causes.map(cause => cause.matchId)})`,
        attendance: true,
      });
      const situation = { reader, state, now: clock() };
      for (const bulletin of bulletinsOf(noticesFor(causes, situation))) {
        await send(dependencies, bulletin, situation);
        await markSent(notices.filter(({ cause }) => bulletin.some(told => tellsOf(told, cause))));
      }
    }
    await dropRest();
  } catch (error) {
    await (error instanceof MailFailure && error.isFinal ? markSent(notices) : releaseRest());
    throw error;
  }
}
