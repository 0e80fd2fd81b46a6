import { answerOf, standingOf, type Standing } from '../model/attendance';
import type { Match } from '../model/match';
import { membershipOfUser, type TeamState } from '../model/teamState';
import { DAY, MINUTE, shift } from '../time/instants';

/** No reminder is due earlier than the nudge. */
export const NUDGE_LEAD = DAY;

type Reminder = { kind: 'reminder' | 'nudge'; at: string };
type Recipient = { standing: Standing; reminderMinutes: number };
type Timing = Pick<Match, 'status' | 'startsAt'>;

/** What one member is sent ahead of one match, earliest first. */
export function remindersFor(match: Timing, { standing, reminderMinutes }: Recipient): Reminder[] {
  if (match.status !== 'scheduled' || standing === 'notGoing') return [];
  const reminder: Reminder = {
    kind: 'reminder',
    at: shift(match.startsAt, -reminderMinutes * MINUTE),
  };
  if (standing !== 'noAnswer') return [reminder];
  const nudge: Reminder = { kind: 'nudge', at: shift(match.startsAt, -NUDGE_LEAD) };
  return nudge.at === reminder.at ? [nudge] : [nudge, reminder];
}

/** The last reminder whose time has come. It stands for any before it that were missed. */
export function dueReminder(
  match: Timing,
  recipient: Recipient,
  now: string,
): Reminder | undefined {
  if (now >= match.startsAt) return undefined;
  return remindersFor(match, recipient)
    .filter(({ at }) => at <= now)
    .at(-1);
}

/** The reminders that lie ahead of a user, across all their teams, soonest first. */
export function reminderPlan(
  teams: TeamState[],
  { id: userId, reminderMinutes }: { id: string; reminderMinutes: number },
  now: string,
) {
  const planned = teams.flatMap(state => {
    const me = membershipOfUser(state, userId);
    if (!me?.active) return [];
    return Object.values(state.matches)
      .filter(match => match.startsAt > now)
      .flatMap(match => {
        const standing = standingOf(answerOf(state.attendance[match.id], me.id));
        return remindersFor(match, { standing, reminderMinutes })
          .filter(({ at }) => at > now)
          .map(({ kind, at }) => ({ kind, at, match, standing, team: state.team }));
      });
  });
  return planned.sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at));
}
