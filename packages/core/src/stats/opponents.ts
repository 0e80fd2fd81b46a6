import type { FinishedMatch, Match } from '../model/match';
import type { TeamState } from '../model/teamState';
import { plainName } from '../wording/spelling';
import { finishedMatches } from './record';

/** The finished matches against one opponent, whatever its case, accents and spacing. Newest first. */
export function meetingsWith(
  state: Pick<TeamState, 'team' | 'matches'>,
  opponent: string,
): FinishedMatch[] {
  const wanted = plainName(opponent);
  return finishedMatches(state).filter(match => plainName(match.opponent) === wanted);
}

export function searchByOpponent(matches: Match[], typed: string): Match[] {
  const wanted = plainName(typed);
  return wanted ? matches.filter(match => plainName(match.opponent).includes(wanted)) : matches;
}
