import { turnoutOf } from '@turnout/core/model/attendance';
import { useMemo } from 'react';

import { useTable, useTeamState } from '../hooks/useTeam';

export function useTurnout(matchId: string) {
  const memberships = useTable('memberships');
  const answers = useTeamState(state => state.attendance[matchId]);
  const turnout = useMemo(() => turnoutOf(memberships, answers), [memberships, answers]);
  return { answers, turnout };
}
