import type { FinishedMatch } from '../model/match';
import type { Membership } from '../model/membership';
import type { TeamState } from '../model/teamState';
import { playerFigures } from './players';
import { finishedMatches } from './record';
import { byYear } from './years';

/** One player's figures of all time and of each year they played in, the latest first. */
export function careerOf(
  state: Pick<TeamState, 'team' | 'matches' | 'attendance'>,
  member: Membership,
) {
  const alone = { memberships: { [member.id]: member }, attendance: state.attendance };
  const figuresOver = (matches: FinishedMatch[]) => {
    const figures = playerFigures(alone, matches).get(member.id);
    return figures?.played ? figures : undefined;
  };
  const finished = finishedMatches(state);
  const years = byYear(finished, state.team.timeZone).flatMap(({ year, matches }) => {
    const figures = figuresOver(matches);
    return figures ? { year, ...figures } : [];
  });
  return { allTime: figuresOver(finished), years };
}
