import { isFinished } from '@turnout/core/model/match';
import { yearOfInstant } from '@turnout/core/stats/record';
import { distinctYears, openingYear } from '@turnout/core/stats/years';
import { yearOf } from '@turnout/core/time/zone';
import { useNow } from '@ui/shared/hooks/useNow';
import { useTable, useTeam } from '@ui/shared/hooks/useTeam';
import { useMemo } from 'react';

/** The years on offer, and the one to show: until one is chosen, the latest that fills the view. */
export function useStatsYear(view: 'performance' | 'expenses', chosen?: number) {
  const { timeZone } = useTeam();
  const matches = useTable('matches');
  const expenses = useTable('expenses');
  const thisYear = yearOfInstant(useNow(), timeZone);
  const inUse = useMemo(
    () => ({
      performance: Object.values(matches)
        .filter(isFinished)
        .map(match => yearOfInstant(match.startsAt, timeZone)),
      expenses: Object.values(expenses).map(expense => yearOf(expense.date)),
    }),
    [matches, expenses, timeZone],
  );
  const year = chosen ?? openingYear(inUse[view], thisYear);
  return { year, years: distinctYears([year, thisYear, ...inUse.performance, ...inUse.expenses]) };
}
