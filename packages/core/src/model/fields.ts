import { z } from 'zod';

import type { fields } from '../wording/locales/en/fields';

/** Options for a zod check that `describeIssue` words with the given key. */
export function problem(key: keyof typeof fields) {
  return { params: { key }, abort: true };
}

const isPlausibleYear = (iso: string) => iso >= '1900' && iso < '2200';

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const isStorable = (value: string) => !/[\0\ud800-\udfff]/u.test(value);

const storableText = z.string().refine(isStorable, problem('unreadable'));

export const id = z.guid().toLowerCase();

export const instant = z
  .string()
  // ISO 8601 lets the seconds be left out.
  .overwrite(value => value.replace(/T\d\d:\d\d(?=[Z+-])/, '$&:00'))
  .check(z.iso.datetime({ offset: true, abort: true }))
  .overwrite(value => new Date(value).toISOString())
  .refine(isPlausibleYear, problem('year'));

export const plainDate = z.iso.date({ abort: true }).refine(isPlausibleYear, problem('year'));

export const wholeNumber = (min: number, max: number) => z.int().min(min).max(max);

/** Text of one line: pasted line breaks become spaces. */
export const line = (min: number, max: number) =>
  storableText
    .overwrite(value => value.replace(/[\r\n\t]+/g, ' '))
    .trim()
    .min(min)
    .max(max);

export const paragraph = (max: number) => storableText.trim().max(max);

export const webAddress = line(1, 2000).refine(
  value => /^https?:\/\/\S+$/i.test(value),
  problem('webAddress'),
);
