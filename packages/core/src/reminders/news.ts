import { answerOf, standingOf, type Standing } from '../model/attendance';
import { byKickOff, type Match } from '../model/match';
import { findMember, type TeamState } from '../model/teamState';
import { playersMissing, type Arrangement, type MatchEvent } from './events';

type Change = { match: Match } & (
  | { kind: 'cancelled' | 'reinstated' | 'movedUp' }
  | { kind: 'moved' | 'newVenue'; was: Arrangement }
  | { kind: 'short'; playerName: string; missing: number }
);

export type News = Change & { event: MatchEvent };

/** One thing to tell one member about one match. */
export type Notice = News | { kind: 'reminder' | 'nudge'; match: Match; standing: Standing };

/** Notices of one kind, earliest match first. They are told as one message. */
export type Bulletin<Item extends Notice = Notice> = [Item, ...Item[]];

function changeSince(was: Arrangement, match: Match): Change | undefined {
  if (match.status === 'cancelled')
    return was.status === 'cancelled' ? undefined : { kind: 'cancelled', match };
  if (was.status === 'cancelled') return { kind: 'reinstated', match };
  if (was.startsAt !== match.startsAt) return { kind: 'moved', match, was };
  return was.venueName === match.venueName ? undefined : { kind: 'newVenue', match, was };
}

const deletedBy = (event: MatchEvent) => (event.kind === 'rearranged' ? event.deleted : undefined);

function lastingChange(event: MatchEvent, state: TeamState, now: string): Change | undefined {
  const match = state.matches[event.matchId] ?? deletedBy(event);
  if (match?.teamId !== state.team.id || match.status === 'finished' || match.startsAt <= now)
    return undefined;
  if (event.kind === 'rearranged') return changeSince(event.was, match);

  const member = findMember(state, event.membershipId);
  if (!member || match.status === 'cancelled') return undefined;
  const standing = standingOf(answerOf(state.attendance[match.id], member.id));
  if (event.kind === 'movedUp')
    return standing === 'going' ? { kind: 'movedUp', match } : undefined;
  const missing = playersMissing(state, match.id);
  const isStillOut = standing === 'notGoing' || !member.active;
  return isStillOut && missing > 0
    ? { kind: 'short', match, playerName: member.playerName, missing }
    : undefined;
}

/** Events on one topic make one piece of news. */
export const topicOf = ({ kind, matchId }: MatchEvent) => `${kind} ${matchId}`;

/**
 * What is still worth telling of events, given oldest first. Of several on one topic the first
 * counts, as it holds what the reader last knew: a match moved and moved back is no news.
 */
export function newsOf(events: MatchEvent[], state: TeamState, now: string): News[] {
  const firsts = new Map<string, MatchEvent>();
  for (const event of events) {
    const [first, deleted] = [firsts.get(topicOf(event)), deletedBy(event)];
    if (!first) firsts.set(topicOf(event), event);
    else if (deleted && first.kind === 'rearranged')
      firsts.set(topicOf(event), { ...first, deleted });
  }
  return [...firsts.values()].flatMap(event => {
    const change = lastingChange(event, state, now);
    return change ? { ...change, event } : [];
  });
}

export function bulletinsOf<Item extends Notice>(notices: Item[]): Bulletin<Item>[] {
  const byKind = new Map<Item['kind'], Bulletin<Item>>();
  for (const notice of [...notices].sort((a, b) => byKickOff(a.match, b.match))) {
    const bulletin = byKind.get(notice.kind);
    if (bulletin) bulletin.push(notice);
    else byKind.set(notice.kind, [notice]);
  }
  return [...byKind.values()];
}
