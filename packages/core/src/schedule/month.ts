import { byKickOff, type Match } from '../model/match';
import { addDaysToDate, dateOf } from '../time/zone';

// From the Unicode CLDR's week data, as Hermes has no Intl.Locale to ask.
const SUNDAY_FIRST =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const SATURDAY_FIRST = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';

/** Sunday is 0. */
export function firstWeekdayOf(country: string): number {
  if (SUNDAY_FIRST.split(' ').includes(country)) return 0;
  return SATURDAY_FIRST.split(' ').includes(country) ? 6 : 1;
}

/** A month goes by its first day. */
export function monthOf(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function monthBeside(month: string, step: 1 | -1): string {
  return monthOf(addDaysToDate(month, step === 1 ? 31 : -1));
}

/** A month's matches by their day in the team's zone, earliest first. */
export function matchDaysOf(matches: Match[], month: string, timeZone: string) {
  const [from, until] = [addDaysToDate(month, -1), addDaysToDate(month, 32)];
  // Asking Intl is the slow part, so only matches near the month get that far.
  const near = matches.filter(({ startsAt }) => startsAt > from && startsAt < until);
  const days: Record<string, Match[]> = {};
  for (const match of near.sort(byKickOff)) {
    const date = dateOf(match.startsAt, timeZone);
    if (monthOf(date) === month) (days[date] ??= []).push(match);
  }
  return days;
}
