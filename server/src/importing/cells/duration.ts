import { fold } from '@turnout/core/wording/spelling';

import type { Clock } from './clock';

const HOURS_AND_MINUTES = /^(\d\d?) ?(?::|[hsuo][a-z]*) ?(\d\d?)(?::00| ?[md][a-z]*)?$/;
const ONE_FIGURE = /^(\d+(?:\.\d+)?) ?(?:([hsuo])[a-z]*|[md][a-z]*|')?\.?$/;
// No match is as short as 2 minutes, so a figure that small counts hours.
const FEWEST_MINUTES = 5;

/** In minutes, from 90, "90 min", 1:30, 1h30 or "1.5 hours". */
export function readDuration(cell: string): number | undefined {
  const text = fold(cell).replace(',', '.');
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(text) ?? [];
  if (hours) return Number(hours) * 60 + Number(minutes);
  const [, figure, saysHours] = ONE_FIGURE.exec(text) ?? [];
  if (!figure) return undefined;
  return Math.round(Number(figure) * (saysHours || Number(figure) < FEWEST_MINUTES ? 60 : 1));
}

/** Until the clock next shows `end`, which without am or pm is within twelve hours. */
export function minutesBetween(start: Clock, end: Clock): number {
  const turn = (end.isBare ? 12 : 24) * 60;
  return ((end.hour - start.hour + 24) * 60 + end.minute - start.minute) % turn;
}
