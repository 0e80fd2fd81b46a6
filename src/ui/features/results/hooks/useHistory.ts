import { isFinished, type Match } from '@turnout/core/model/match';
import { searchByOpponent } from '@turnout/core/stats/opponents';
import { recordOf, type TeamRecord } from '@turnout/core/stats/record';
import { byYear } from '@turnout/core/stats/years';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { usePastMatches } from '@ui/shared/match/usePastMatches';
import { useState } from 'react';

export type HistoryItem =
  | { kind: 'year'; year: number; record?: TeamRecord }
  | { kind: 'match'; match: Match; isFirst: boolean; isLast: boolean };

export type HistoryFilter = { search: string; year?: number };

const NO_FILTER: HistoryFilter = { search: '' };

function itemsOf(year: number, matches: Match[]): HistoryItem[] {
  if (matches.length === 0) return [];
  const finished = matches.filter(isFinished);
  return [
    { kind: 'year', year, record: finished.length > 0 ? recordOf(finished) : undefined },
    ...matches.map((match, index) => ({
      kind: 'match' as const,
      match,
      isFirst: index === 0,
      isLast: index === matches.length - 1,
    })),
  ];
}

export function useHistory() {
  const seasons = byYear(usePastMatches(), useTeam().timeZone);
  const [filter, setFilter] = useState(NO_FILTER);
  return {
    filter,
    setFilter,
    clearFilter: () => setFilter(NO_FILTER),
    years: seasons.map(({ year }) => year),
    items: seasons
      .filter(({ year }) => filter.year === undefined || year === filter.year)
      .flatMap(({ year, matches }) => itemsOf(year, searchByOpponent(matches, filter.search))),
  };
}
