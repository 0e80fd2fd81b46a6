import type { Team } from '@turnout/core/model/team';
import { membershipOfUser, type TeamState } from '@turnout/core/model/teamState';
import {
  concerns,
  eventsBetween,
  eventsOnRecord,
  type MatchEvent,
} from '@turnout/core/reminders/events';
import { bulletinsOf, newsOf, type Bulletin, type News } from '@turnout/core/reminders/news';

import type { Clock } from '../session/clock';
import { memorised } from '../store/memory';
import { selectTeamStates } from '../store/selectors';
import type { UserStore } from '../store/userStore';

declare module '../store/memory' {
  interface Memory {
    /** What Home shows until it is seen. */
    unseenEvents?: MatchEvent[];
  }
}

const MAX_UNSEEN = 500;

export type TeamBulletin = { team: Team; bulletin: Bulletin<News> };

export function teamBulletins(
  events: MatchEvent[],
  teams: TeamState[],
  now: string,
): TeamBulletin[] {
  return teams.flatMap(state =>
    bulletinsOf(newsOf(events, state, now)).map(bulletin => ({ team: state.team, bulletin })),
  );
}

export function markSeen(store: UserStore, isSeen: (event: MatchEvent) => boolean) {
  const { unseenEvents = [] } = store.getState().memory;
  store.dispatch(memorised({ unseenEvents: unseenEvents.filter(event => !isSeen(event)) }));
}

/**
 * Keeps what each sync brings as unseen, and reports it once. The user's own edits are no news:
 * the outbox has shown them by the time they come back. Returns the function that stops it.
 */
export function watchNews(store: UserStore, clock: Clock, onNews: (news: TeamBulletin) => void) {
  const { userId } = store.getState();
  const read = () => ({
    replicas: store.getState().replicas.byTeam,
    teams: selectTeamStates(store.getState()),
  });

  function takeIn(earlier: TeamState[], teams: TeamState[]) {
    const now = clock.now();
    const arrived = teams.flatMap(state => {
      const before = earlier.find(({ team }) => team.id === state.team.id);
      const me = before !== state && membershipOfUser(state, userId);
      if (!me) return [];
      if (!before) return eventsOnRecord(state, now);
      const events = eventsBetween(before, state, now).filter(event => concerns(event, me));
      teamBulletins(events, [state], now).forEach(onNews);
      return events;
    });
    if (arrived.length === 0) return;

    const events = [...(store.getState().memory.unseenEvents ?? []), ...arrived];
    const stillNews = teamBulletins(events, teams, now).flatMap(({ bulletin }) => bulletin);
    store.dispatch(
      memorised({ unseenEvents: stillNews.slice(0, MAX_UNSEEN).map(({ event }) => event) }),
    );
  }

  let last = read();
  return store.subscribe(() => {
    const earlier = last;
    last = read();
    if (last.replicas === earlier.replicas) return;
    // What a restored backup lacks was not cancelled.
    const isSameEpoch = ({ team: { id } }: TeamState) =>
      earlier.replicas[id]?.epoch === last.replicas[id]?.epoch;
    takeIn(earlier.teams.filter(isSameEpoch), last.teams);
  });
}
