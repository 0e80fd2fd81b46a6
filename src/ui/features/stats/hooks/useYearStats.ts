import { yearStats } from '@turnout/core/stats/yearStats';
import { useTeamState } from '@ui/shared/hooks/useTeam';
import { useMemo } from 'react';

export function useYearStats(year: number) {
  const state = useTeamState(all => all);
  return useMemo(() => yearStats(state, year), [state, year]);
}
