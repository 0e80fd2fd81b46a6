import { fold } from '@turnout/core/wording/spelling';

import { takeZone } from './zone';

export type Clock = {
  hour: number;
  minute: number;
  /** Written like 7:30, which people also write for the evening. */
  isBare: boolean;
  zone?: string;
  /** Of a span such as 20:30-22:00. */
  end?: Clock;
};

const reading = (name: string) =>
  String.raw`(?<${name}Hour>\d\d?)(?:(?:[:.]| ?[hu] ?)(?<${name}Minute>\d\d)(?::\d\d(?:\.\d+)?)?)?` +
  String.raw`(?<${name}Unit> ?[ap]\.? ?m\b\.?|[ap]\b| ?(?:uhr|uur|horas?|hrs?|hs|min|h|u)\b)?`;

const CLOCK = new RegExp(
  String.raw`(?<!\d)${reading('start')}(?: ?(?:-|to|a|bis|tot) ?${reading('end')})?(?!\d)`,
);

const halfOf = (unit = '') => /^ ?([ap])/.exec(unit)?.[1];

function clockOf(groups: Partial<Record<string, string>>): Clock | undefined {
  const { startHour = '', startMinute, startUnit, endHour, endUnit } = groups;
  if (!startMinute && !startUnit && !endUnit) return undefined;
  const [hour, minute] = [Number(startHour), Number(startMinute ?? 0)];
  if (hour > 23 || minute > 59) return undefined;

  const half = halfOf(startUnit) ?? halfOf(endUnit);
  if (!half || hour > 12)
    return { hour, minute, isBare: hour < 12 && !startUnit && !startHour.startsWith('0') };
  // In "11-1pm" the start lies in the other half of the day.
  const crossesNoon = !halfOf(startUnit) && hour % 12 > Number(endHour) % 12;
  return { hour: (hour % 12) + ((half === 'p') === crossesNoon ? 0 : 12), minute, isBare: false };
}

function endOf({ endHour, endMinute = '00', endUnit }: Partial<Record<string, string>>) {
  return endHour
    ? clockOf({ startHour: endHour, startMinute: endMinute, startUnit: endUnit })
    : undefined;
}

/** The time or the span in folded text, and the text without it. */
export function takeClock(text: string): { clock?: Clock; rest: string } {
  const { zone, rest } = takeZone(
    text.replace(/\((?![a-z]{2,4}\)|utc|gmt|\d)[^()]*\)/g, ' ').trim(),
  );
  const groups = CLOCK.exec(rest)?.groups ?? {};
  const clock = clockOf(groups);
  if (!clock) return { rest };
  return { clock: { ...clock, zone, end: endOf(groups) }, rest: rest.replace(CLOCK, ' ') };
}

/** A spreadsheet stores a time as a part of one day. */
export function clockOfFraction(fraction: number): Clock {
  const minutes = Math.min(Math.round(fraction * 1440), 1439);
  return { hour: Math.floor(minutes / 60), minute: minutes % 60, isBare: false };
}

/** A time that shows itself to be one: 20:30, 20h30, 8pm. */
export function readClock(cell: string): Clock | undefined {
  const { clock, rest } = takeClock(fold(cell));
  return /\d/.test(rest) ? undefined : clock;
}

/** Matches start at round minutes, which tells 20:15 from the score 20:17. */
export const isLikelyKickOff = (cell: string) => (readClock(cell)?.minute ?? 1) % 5 === 0;

/** A cell that is known to hold a time, where 2030, 20 and 0.85 are times too. */
export function readTime(cell: string): Clock | undefined {
  const text = fold(cell);
  if (/^0[.,]\d+$/.test(text)) return clockOfFraction(Number(text.replace(',', '.')));
  if (/^(?:12 ?)?(?:noon|midday|meio.dia|mediodia|midi)$/.test(text)) return readClock('12:00');
  // A spreadsheet drops the last zero of 20.30.
  const [, hour, minute = '00'] = /^(\d\d?),?(\d\d)?$/.exec(text.replace(/[.,]3$/, '30')) ?? [];
  return readClock(hour ? `${hour}:${minute}` : text);
}
