import { fold } from '@turnout/core/wording/spelling';
import { remembered } from '@turnout/core/remembered';
import { isTimeZone } from '@turnout/core/time/zone';

import { anyOf } from './words';

// People write EST and CET all year round, so each stands for its region rather than an offset.
const ABBREVIATIONS = {
  UTC: 'utc gmt z',
  'America/New_York': 'et est edt eastern',
  'America/Chicago': 'ct cst cdt',
  'America/Denver': 'mt mdt',
  'America/Los_Angeles': 'pt pst pdt pacific',
  'America/Sao_Paulo': 'brt',
  'Europe/London': 'bst',
  'Europe/Berlin': 'cet cest mez mesz',
  'Europe/Istanbul': 'trt tsi',
};

export const ZONE_WORDS = Object.values(ABBREVIATIONS).join(' ');

const ABBREVIATION = new RegExp(`(?<![a-z])${anyOf(ZONE_WORDS)}(?![a-z])`);
const OFFSET = /(?:utc|gmt)? ?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?\)?$/;

/** Whether `-04:00` after this text is an offset, and not the end of a span such as 10:00-11:30. */
function isWestOfGreenwich(before: string, hours: number): boolean {
  const [, mark, startHour, seconds] = /(t?)(\d\d):\d\d(:[\d.]+)?$/.exec(before) ?? [];
  return Boolean(mark || seconds) || (Number(startHour) > 12 && hours < 12);
}

/** The zone that folded text names, as an IANA name or an offset, and the text without it. */
export function takeZone(text: string): { zone?: string; rest: string } {
  const offset = OFFSET.exec(text);
  if (offset) {
    const [written, sign, hours = '', minutes = '00'] = offset;
    const rest = text.slice(0, offset.index);
    if (/utc|gmt|\+/.test(written) || isWestOfGreenwich(rest, Number(hours)))
      return { zone: `${sign}${hours.padStart(2, '0')}:${minutes}`, rest };
  }
  const word = ABBREVIATION.exec(text)?.[0];
  if (!word) return { rest: text };
  const named = Object.entries(ABBREVIATIONS).find(([, words]) => words.split(' ').includes(word));
  return { zone: named?.[0], rest: text.replace(ABBREVIATION, ' ') };
}

/** A cell that holds a zone and nothing else. */
export const readZone = remembered((cell: string): string | null => {
  const { zone, rest } = takeZone(fold(cell).replace(/^-/, 'utc-'));
  if (zone && rest.trim() === '') return zone;
  return cell.includes('/') && isTimeZone(cell) ? cell : null;
});

/** The zone at either end of a header, as in "Time (ET)" or "utcDate". */
export function zoneOfHeader(header: string): string | undefined {
  const words = fold(header)
    .replace(/utc|gmt/, ' $&')
    .replace(/^ (utc|gmt)(?=\w)/, '$1 ');
  // In "Date et heure", the word is French.
  return takeZone(words.replace(/[ _]et[ _](?=\w)/, ' ')).zone;
}
