import { comingMatches, turningPointsOf } from '@turnout/core/schedule/phase';
import { useMemo } from 'react';

import { useNow } from '../hooks/useNow';
import { useTable } from '../hooks/useTeam';

/** The open team's coming matches. The caller renders again as each starts and ends. */
export function useComingMatches() {
  const table = useTable('matches');
  const matches = useMemo(() => Object.values(table), [table]);
  const now = useNow(useMemo(() => matches.flatMap(turningPointsOf), [matches]));
  return { now, matches, coming: comingMatches(matches, now) };
}
