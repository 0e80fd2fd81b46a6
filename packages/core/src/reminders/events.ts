import { answerOf, standingOf, type Answer } from '../model/attendance';
import type { Match } from '../model/match';
import type { Membership } from '../model/membership';
import type { TeamState } from '../model/teamState';
import { HOUR, millisecondsBetween } from '../time/instants';

const DROP_OUT_WINDOW = 48 * HOUR;

/** The parts of a match that people make their plans by. */
export type Arrangement = Pick<Match, 'status' | 'startsAt' | 'venueName'>;

/** Something that happened to a match to come. It can be stored: `newsOf` says if it still matters. */
export type MatchEvent = { matchId: string } & (
  | {
      kind: 'rearranged';
      was: Arrangement;
      /** Stands in for the row of a deleted match, which is told of as cancelled. */
      deleted?: Match;
    }
  | { kind: 'movedUp' | 'droppedOut'; membershipId: string }
);

const goingCount = (answers: Answer[] = []) =>
  answers.filter(answer => standingOf(answer) === 'going').length;

export function playersMissing({ team, attendance }: TeamState, matchId: string): number {
  return Math.max(0, team.minPlayers - goingCount(attendance[matchId]));
}

const arrangementOf = ({ status, startsAt, venueName }: Match) => ({ status, startsAt, venueName });

function rearrangement(before: Match, after: Match): MatchEvent[] {
  const was = arrangementOf(before);
  const isSame =
    was.status === after.status &&
    was.startsAt === after.startsAt &&
    was.venueName === after.venueName;
  return isSame ? [] : [{ kind: 'rearranged', matchId: after.id, was }];
}

/** A match that nobody has answered was entered by mistake, and goes quietly. */
function deletion(match: Match, answers: Answer[] = []): MatchEvent[] {
  if (match.status === 'finished' || (match.status === 'scheduled' && answers.length === 0))
    return [];
  const deleted: Match = { ...match, status: 'cancelled', notes: '', mapUrl: null };
  return [{ kind: 'rearranged', matchId: match.id, was: arrangementOf(match), deleted }];
}

function lineUpChanges(before: TeamState, after: TeamState, match: Match, now: string) {
  const matchId = match.id;
  const [earlier, later] = [before.attendance[matchId], after.attendance[matchId]];
  if (!earlier || earlier === later) return [];
  const isLeftShort =
    millisecondsBetween(now, match.startsAt) <= DROP_OUT_WINDOW &&
    playersMissing(after, matchId) > 0 &&
    goingCount(later) < goingCount(earlier);
  const wasMergedAway = (id: string) =>
    Object.values(after.memberships).some(member => member.formerIds.includes(id));

  return earlier.flatMap((answer): MatchEvent[] => {
    const { membershipId } = answer;
    const was = standingOf(answer);
    if (was !== 'waiting' && !(was === 'going' && isLeftShort)) return [];
    const current = answerOf(later, membershipId);
    const isGoing = standingOf(current) === 'going';
    if (was === 'waiting') return isGoing ? [{ kind: 'movedUp', matchId, membershipId }] : [];
    const hasDroppedOut = !isGoing && !current?.outdated && !wasMergedAway(membershipId);
    return hasDroppedOut ? [{ kind: 'droppedOut', matchId, membershipId }] : [];
  });
}

/** What happened between two states of a team. A new match is no event, so an import tells nobody. */
export function eventsBetween(before: TeamState, after: TeamState, now: string): MatchEvent[] {
  return Object.values(before.matches).flatMap(earlier => {
    const match = after.matches[earlier.id];
    if ((match ?? earlier).startsAt <= now) return [];
    if (!match) return deletion(earlier, before.attendance[earlier.id]);
    return [...rearrangement(earlier, match), ...lineUpChanges(before, after, match, now)];
  });
}

/** The cancellations and moves that the rows themselves show, for a phone with no earlier state. */
export function eventsOnRecord({ matches }: TeamState, now: string): MatchEvent[] {
  return Object.values(matches)
    .filter(match => match.sequence > 0 && match.startsAt > now)
    .flatMap(match =>
      rearrangement(
        { ...match, status: 'scheduled', startsAt: match.movedFrom ?? match.startsAt },
        match,
      ),
    );
}

export function concerns(event: MatchEvent, member: Pick<Membership, 'id' | 'role'>): boolean {
  if (event.kind === 'rearranged') return true;
  const isAboutThem = event.membershipId === member.id;
  return event.kind === 'movedUp' ? isAboutThem : member.role === 'manager' && !isAboutThem;
}
