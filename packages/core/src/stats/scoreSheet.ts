import { answerOf, standingOf } from '../model/attendance';
import type { Match } from '../model/match';
import { byPlayerName, type Membership } from '../model/membership';
import type { TeamState } from '../model/teamState';

/**
 * Everyone a result can name, each with their figures so far. The first `expected` were going or
 * are named already. Where nobody was going, the whole roster is expected.
 */
export function scoreSheetOf(state: Pick<TeamState, 'memberships' | 'attendance'>, match: Match) {
  const everyone = Object.values(state.memberships).sort(
    (a, b) => Number(b.active) - Number(a.active) || byPlayerName(a, b),
  );
  const statOf = ({ id }: Membership) => match.playerStats.find(stat => stat.membershipId === id);
  const wasGoing = ({ id }: Membership) =>
    standingOf(answerOf(state.attendance[match.id], id)) === 'going';
  const hasLineUp = everyone.some(wasGoing);
  const expected = everyone.filter(
    member =>
      (hasLineUp ? wasGoing(member) : member.active) ||
      statOf(member) ||
      member.id === match.playerOfMatchId,
  );
  const players = [...new Set([...expected, ...everyone])];
  return {
    players,
    expected: expected.length,
    playerStats: players.map(
      member => statOf(member) ?? { membershipId: member.id, goals: 0, assists: 0 },
    ),
  };
}

export type ScoreSheet = ReturnType<typeof scoreSheetOf>;
