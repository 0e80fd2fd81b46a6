import { turnoutOf } from '@turnout/core/model/attendance';
import type { Match } from '@turnout/core/model/match';
import { rosterOf, type Membership } from '@turnout/core/model/membership';
import type { TeamState } from '@turnout/core/model/teamState';
import { playerFigures, type PlayerFigures } from '@turnout/core/stats/players';
import { finishedMatches, yearOfInstant } from '@turnout/core/stats/record';

import { MOST_STARS, type FlyerContent } from './content';

export type Person = Pick<Membership, 'id' | 'playerName' | 'shirtNumber' | 'photoUrl'>;
export type Candidate = Person & Pick<PlayerFigures, 'goals' | 'assists' | 'played'>;

export type FlyerMatch = Pick<
  Match,
  | 'id'
  | 'opponent'
  | 'startsAt'
  | 'venueName'
  | 'isHome'
  | 'teamScore'
  | 'opponentScore'
  | 'playerStats'
  | 'playerOfMatchId'
>;

/** The facts that a match's flyers draw on, before they are worded. */
export type Subject = {
  team: FlyerContent['team'];
  match: Omit<FlyerMatch, 'id' | 'playerStats' | 'playerOfMatchId'>;
  confirmed: Person[];
  featured: Candidate[];
  year: number;
  scorers: (Person & { goals: number })[];
  playerOfMatch?: Person;
};

/** The match's year, or the one before while it has no result yet. */
function seasonOf(state: TeamState, startsAt: string) {
  const year = yearOfInstant(startsAt, state.team.timeZone);
  const matches = finishedMatches(state, year);
  return matches.length > 0
    ? { year, matches }
    : { year: year - 1, matches: finishedMatches(state, year - 1) };
}

/** `candidates` is everyone who can be featured: the confirmed first, and the best of the year first. */
export function subjectOf(
  state: TeamState,
  match: FlyerMatch,
): Subject & { candidates: Candidate[] } {
  const { team, memberships, attendance } = state;
  const confirmed = turnoutOf(memberships, attendance[match.id]).going;
  const { year, matches } = seasonOf(state, match.startsAt);
  const figures = playerFigures(state, matches);
  const inOrderOfForm = (members: Membership[]) =>
    members
      .map(member => ({ goals: 0, assists: 0, played: 0, ...figures.get(member.id), ...member }))
      .sort((a, b) => b.goals + b.assists - (a.goals + a.assists));
  const playing = inOrderOfForm(confirmed);
  const others = inOrderOfForm(rosterOf(memberships).filter(member => !confirmed.includes(member)));
  return {
    team,
    match,
    confirmed,
    year,
    candidates: [...playing, ...others],
    featured: (playing.length > 0 ? playing : others).slice(0, MOST_STARS),
    scorers: match.playerStats.flatMap(({ membershipId, goals }) => {
      const member = memberships[membershipId];
      return member && goals > 0 ? [{ ...member, goals }] : [];
    }),
    playerOfMatch: match.playerOfMatchId ? memberships[match.playerOfMatchId] : undefined,
  };
}
