import { HOUR, millisecondsBetween } from '../time/instants';
import {
  addDaysToDate,
  dateOf,
  daysBetween,
  instantOf,
  wallTimeOf,
  type WallTime,
} from '../time/zone';

export const MAX_REPEATS = 20;

/** `count` kick-offs a week apart on the team's own clock, the first one included. */
export function weeklyKickOffs(first: WallTime, count: number, timeZone: string): string[] {
  return Array.from({ length: count }, (_, week) =>
    instantOf({ date: addDaysToDate(first.date, week * 7), time: first.time }, timeZone),
  );
}

export type Move = { from: string; to: string };

/** To another day, or by over an hour: far enough that answers no longer hold. */
export function isBigMove({ from, to }: Move, timeZone: string): boolean {
  return (
    Math.abs(millisecondsBetween(from, to)) > HOUR ||
    dateOf(from, timeZone) !== dateOf(to, timeZone)
  );
}

/** Moves a later match of a series by as many days as the edited one, and to its time if that changed. */
export function followMove(startsAt: string, move: Move, timeZone: string): string {
  const own = wallTimeOf(startsAt, timeZone);
  const from = wallTimeOf(move.from, timeZone);
  const to = wallTimeOf(move.to, timeZone);
  const date = addDaysToDate(own.date, daysBetween(from.date, to.date));
  return instantOf({ date, time: from.time === to.time ? own.time : to.time }, timeZone);
}
