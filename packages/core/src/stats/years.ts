import type { Match } from '../model/match';
import { yearOfInstant } from './record';

/** Groups matches by their year in the team's zone, keeping their order. */
export function byYear<Row extends Pick<Match, 'startsAt'>>(matches: Row[], timeZone: string) {
  const groups = new Map<number, { year: number; matches: Row[] }>();
  for (const match of matches) {
    const year = yearOfInstant(match.startsAt, timeZone);
    const group = groups.get(year) ?? { year, matches: [] };
    group.matches.push(match);
    groups.set(year, group);
  }
  return [...groups.values()];
}

/** Each year once, the latest first. */
export function distinctYears(years: number[]): number[] {
  return [...new Set(years)].sort((a, b) => b - a);
}

/** The latest year so far with anything in it, so that January opens on the year just played. */
export function openingYear(yearsInUse: number[], thisYear: number): number {
  const years = distinctYears(yearsInUse);
  return years.find(year => year <= thisYear) ?? years.at(-1) ?? thisYear;
}
