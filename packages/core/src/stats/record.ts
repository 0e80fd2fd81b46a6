import { byKickOff, isFinished, outcomeOf, type FinishedMatch } from '../model/match';
import type { TeamState } from '../model/teamState';
import { dateOf, yearOf } from '../time/zone';

/** The finished matches of a year in the team's zone, or of all time, newest first. */
export function finishedMatches(
  { team, matches }: Pick<TeamState, 'team' | 'matches'>,
  year?: number,
): FinishedMatch[] {
  return Object.values(matches)
    .filter(isFinished)
    .filter(match => year === undefined || yearOfInstant(match.startsAt, team.timeZone) === year)
    .sort((a, b) => byKickOff(b, a));
}

export function yearOfInstant(instant: string, timeZone: string): number {
  // The zone can matter only around New Year, and asking Intl is the slow part.
  return yearOf(/-(12-31|01-01)T/.test(instant) ? dateOf(instant, timeZone) : instant);
}

export type TeamRecord = {
  wins: number;
  draws: number;
  losses: number;
  goalsFor: number;
  goalsAgainst: number;
};

const TALLY = { win: 'wins', draw: 'draws', loss: 'losses' } as const;

export function recordOf(matches: FinishedMatch[]): TeamRecord {
  const record = { wins: 0, draws: 0, losses: 0, goalsFor: 0, goalsAgainst: 0 };
  for (const match of matches) {
    record[TALLY[outcomeOf(match)]] += 1;
    record.goalsFor += match.teamScore;
    record.goalsAgainst += match.opponentScore;
  }
  return record;
}
