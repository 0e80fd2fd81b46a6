import { fold } from '@turnout/core/wording/spelling';
import { addDaysToDate } from '@turnout/core/time/zone';

import { MONTHS, readWeekdays } from './calendarNames';
import { clockOfFraction, readTime, takeClock, type Clock } from './clock';
import { anyOf, isBlank, isOneOf } from './words';

/** A date as one cell has it. What it leaves open is settled for the whole file. */
export type WrittenDate = {
  text: string;
  day: number;
  month: number;
  year?: number;
  /** Written like 03/04, so that `day` and `month` may be the other way round. */
  isSwappable: boolean;
  /** Written like 27-03-16, so that `day` and `year` may be the other way round too. */
  mayOpenWithYear: boolean;
  weekdays?: number[];
  clock?: Clock;
  /** How many words of the cell belong to no date or time. */
  strayWords: number;
};

const DAY = String.raw`(?<![\d:])(?<day>\d\d?)`;
const ORDINAL = '(?:st|nd|rd|th|er|o|°)?';
const MONTH = String.raw`(?<month>\d\d?)`;
const MONTH_NAME = `(?<![a-z])(?<month>${anyOf(...MONTHS.keys())})(?![a-z])`;
const FULL_YEAR = String.raw`(?<year>(?:19|20)\d\d)`;
// Two digits are no year when they open a time.
const YEAR = String.raw`(?<year>(?:19|20)\d\d|\d\d(?![:.]\d| ?(?:[hu]\d*|uhr|[ap]m)\b))(?!\d)`;
const GAP = "(?:[.]? del? | of |[-/., ']{0,3})";

const spelling = (pattern: string, isSwappable = false) => ({
  pattern: new RegExp(pattern),
  isSwappable,
});

const SPELLINGS = [
  spelling(String.raw`(?<!\d)${FULL_YEAR}[-/.] ?${MONTH}[-/.] ?${DAY}(?!\d)`),
  spelling(String.raw`^${FULL_YEAR}(?<month>\d\d)(?<day>\d\d)(?!\d)`),
  spelling(String.raw`${DAY} ?(?<mark>[-/. ]) ?${MONTH} ?\k<mark> ?${YEAR}`, true),
  spelling(String.raw`^${FULL_YEAR}${GAP}${MONTH_NAME}${GAP}${DAY}(?![\d:])`),
  spelling(`${DAY}${ORDINAL}${GAP}${MONTH_NAME}(?:${GAP}${YEAR})?`),
  spelling(String.raw`${MONTH_NAME}${GAP}${DAY}(?![\d:]|/\d\d?\b)${ORDINAL}(?:${GAP}${YEAR})?`),
  spelling(String.raw`${DAY}[-/.]${MONTH}(?![\d:])`, true),
];

const MAX_STRAY_WORDS = 2;
const isLinkWord = isOneOf('t at on the ko feira as a las la le am um ab ore alle om saat');

/** A spreadsheet counts days from the end of 1899. These are the years from 1995 to 2064. */
function readSerial(text: string): WrittenDate | undefined {
  const serial = Number(text.replace(',', '.'));
  if (serial < 35_000 || serial > 60_000) return undefined;
  const date = readDate(addDaysToDate('1899-12-30', Math.floor(serial)));
  return date && { ...date, text, clock: clockOfFraction(serial % 1) };
}

export function readDate(cell: string): WrittenDate | undefined {
  if (!/\p{Nd}/u.test(cell)) return undefined;
  const text = fold(cell).replace(/^(\d{8}t\d\d)(\d\d)(\d\d)?/, '$1:$2');
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) return readSerial(text);

  for (const { pattern, isSwappable } of SPELLINGS) {
    const { day, month = '', year } = pattern.exec(text)?.groups ?? {};
    if (!day) continue;
    const { clock, rest } = takeClock(text.replace(pattern, ' '));
    const words = rest.match(/\p{L}+/gu) ?? [];
    const stray = words.filter(word => !readWeekdays(word) && !isLinkWord(word) && !isBlank(word));
    // Figures left over mean a span of days or a second date, and either would be a guess.
    if (/\d/.test(rest) || stray.length > MAX_STRAY_WORDS) continue;
    const century = Number(year) < 70 ? '20' : '19';
    return {
      text: cell,
      day: Number(day),
      month: MONTHS.get(month) ?? Number(month),
      year: year ? Number(year.padStart(4, century)) : undefined,
      isSwappable,
      mayOpenWithYear: isSwappable && day.length === 2 && year?.length === 2,
      weekdays: words.map(readWeekdays).find(Boolean),
      clock,
      strayWords: stray.length,
    };
  }
  return undefined;
}

/** With no header to vouch for them, 2-1, 12.50 and 46100 are a score, a price and a number. */
export function readSureDate(cell: string): WrittenDate | undefined {
  const date = /^\d+(?: ?[-.,] ?\d+)?$/.test(cell) ? undefined : readDate(cell);
  return date?.strayWords === 0 ? date : undefined;
}

/** The time in a cell that is known to hold one, perhaps after a date. */
export const readTimeOfDay = (cell: string) => readTime(cell) ?? readDate(cell)?.clock;

/** As `2027-03-14`, if there is such a day. */
export function plainDateOf(year: number, month: number, day: number): string | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.toISOString().slice(0, 10) : undefined;
}
