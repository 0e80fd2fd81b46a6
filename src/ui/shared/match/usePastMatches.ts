import { byKickOff, endOf, isFinished, type Match } from '@turnout/core/model/match';
import { useMemo } from 'react';

import { useNow } from '../hooks/useNow';
import { useTable } from '../hooks/useTeam';

/** The open team's matches that have a result or whose time is over, newest first. */
export function usePastMatches(): Match[] {
  const matches = useTable('matches');
  const newestFirst = useMemo(() => Object.values(matches).sort(byKickOff).reverse(), [matches]);
  const now = useNow(newestFirst.filter(match => !isFinished(match)).map(endOf));
  return newestFirst.filter(match => isFinished(match) || endOf(match) <= now);
}
