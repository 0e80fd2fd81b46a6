import { isFinished } from '@turnout/core/model/match';
import type { TeamState } from '@turnout/core/model/teamState';
import { yearStats } from '@turnout/core/stats/yearStats';
import { useTeamState } from '@ui/shared/hooks/useTeam';
import { useMemo } from 'react';

// Most changes are answers to coming matches, which count for nothing here.
const countsTheSame = (a: TeamState, b: TeamState) =>
  a.team === b.team &&
  a.memberships === b.memberships &&
  a.matches === b.matches &&
  Object.values(a.matches).every(
    match => a.attendance[match.id] === b.attendance[match.id] || !isFinished(match),
  );

export function useYearStats(year: number) {
  const state = useTeamState(whole => whole, countsTheSame);
  return useMemo(() => yearStats(state, year), [state, year]);
}
