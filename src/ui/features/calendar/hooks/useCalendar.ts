import { matchDaysOf, monthBeside, monthOf } from '@turnout/core/schedule/month';
import { dateOf } from '@turnout/core/time/zone';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { useComingMatches } from '@ui/shared/match/useComingMatches';

/** The month and the lists around the chosen day or, with none chosen, around today. */
export function useCalendar(chosen: string | undefined) {
  const { timeZone } = useTeam();
  const { now, matches, coming } = useComingMatches();
  const today = dateOf(now, timeZone);

  /** The day that a month opens on: its next match day, if it has one. */
  function openingDay(month: string): string {
    const from = month === monthOf(today) ? today : month;
    return Object.keys(matchDaysOf(matches, month, timeZone)).find(date => date >= from) ?? from;
  }

  const day = chosen ?? openingDay(monthOf(today));
  const matchDays = matchDaysOf(matches, monthOf(day), timeZone);

  return {
    now,
    today,
    day,
    matchDays,
    ofDay: matchDays[day] ?? [],
    coming,
    dayInMonthBeside: (step: 1 | -1) => openingDay(monthBeside(monthOf(day), step)),
  };
}
