import { byKickOff, type Match } from '../model/match';
import { SPORT_TRAITS } from '../model/sports';
import type { Team } from '../model/team';
import { addDaysToDate, dateOf, daysBetween, wallTimeOf } from '../time/zone';

const FIRST_KICK_OFF = '19:00';

/** The weekday, time and length of the team's latest match, in the first week to come that is free. */
export function usualSlot({ timeZone, sport }: Team, matches: Match[], now: string) {
  const today = dateOf(now, timeZone);
  const latest = [...matches].sort(byKickOff).at(-1);
  const usual = latest
    ? wallTimeOf(latest.startsAt, timeZone)
    : { date: today, time: FIRST_KICK_OFF };
  const taken = new Set(
    matches.filter(match => match.startsAt > now).map(match => dateOf(match.startsAt, timeZone)),
  );
  let date = addDaysToDate(usual.date, 7 * (Math.floor(daysBetween(usual.date, today) / 7) + 1));
  while (taken.has(date)) date = addDaysToDate(date, 7);
  return { date, time: usual.time, durationMin: (latest ?? SPORT_TRAITS[sport]).durationMin };
}
