import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

import { remembered } from '../remembered';
import { DAY, millisecondsBetween, shift } from './instants';

/** What a calendar and a clock on the wall show: `2027-03-18` and `20:00`. */
export type WallTime = { date: string; time: string };

const FORMER_NAMES = new Map([
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['America/Nuuk', 'America/Godthab'],
]);

/** Some phones know a renamed zone only by its former name, which works everywhere. */
export const portableZone = (name: string) => FORMER_NAMES.get(name) ?? name;

// date-fns-tz reads wall times through the machine's own zone, and is an hour off inside its gaps.
const wallFormat = remembered(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone: portableZone(timeZone),
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    }),
);

export function isTimeZone(name: string): boolean {
  try {
    wallFormat(name);
    // Newer engines also take bare offsets, which phones would then fail on.
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}

export const wallTimeOf = remembered((instant: string, timeZone: string): WallTime => {
  const [month, day, year, hour, minute] = wallFormat(timeZone)
    .format(new Date(instant))
    .split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
});

export function dateOf(instant: string, timeZone: string): string {
  return wallTimeOf(instant, timeZone).date;
}

export function yearOf(date: string): number {
  return Number(date.slice(0, 4));
}

/** A time that does not exist moves forward; one that occurs twice takes the first. */
export function instantOf({ date, time }: WallTime, timeZone: string): string {
  const asUtc = `${date}T${time}:00.000Z`;
  const withOffsetAt = (days: number) =>
    shift(asUtc, -getTimezoneOffset(portableZone(timeZone), new Date(shift(asUtc, days * DAY))));
  const [before, after] = [withOffsetAt(-2), withOffsetAt(2)];
  if (before === after) return before;
  return [before, after].find(candidate => wallTimeOf(candidate, timeZone).time === time) ?? before;
}

export function addDaysToDate(date: string, days: number): string {
  return shift(date, days * DAY).slice(0, 10);
}

export function daysBetween(fromDate: string, toDate: string): number {
  return millisecondsBetween(fromDate, toDate) / DAY;
}
