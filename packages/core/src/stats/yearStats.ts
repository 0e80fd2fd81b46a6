import type { FinishedMatch } from '../model/match';
import type { TeamState } from '../model/teamState';
import { dateOf } from '../time/zone';
import { leadersBy, playerFigures } from './players';
import { finishedMatches, recordOf, type TeamRecord } from './record';

function monthOfInstant(instant: string, timeZone: string): number {
  // The zone can matter only where two months meet, and asking Intl is the slow part.
  const date = /-(2[89]|3\d|01)T/.test(instant) ? dateOf(instant, timeZone) : instant;
  return Number(date.slice(5, 7));
}

function recordPerMonth(matches: FinishedMatch[], timeZone: string): TeamRecord[] {
  const months = Array.from({ length: 12 }, (): FinishedMatch[] => []);
  for (const match of matches) months[monthOfInstant(match.startsAt, timeZone) - 1]?.push(match);
  return months.map(recordOf);
}

/** How a year went, from its finished matches. The lists per month start with January. */
export function yearStats(state: Omit<TeamState, 'expenses'>, year: number) {
  const matches = finishedMatches(state, year);
  const months = recordPerMonth(matches, state.team.timeZone);
  const players = playerFigures(state, matches);
  return {
    year,
    played: matches.length,
    ...recordOf(matches),
    goalsPerMonth: months.map(month => month.goalsFor),
    goalsAgainstPerMonth: months.map(month => month.goalsAgainst),
    topScorers: leadersBy('goals', players),
    assistLeaders: leadersBy('assists', players),
    turnout: leadersBy('going', players),
  };
}
