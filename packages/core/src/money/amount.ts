import { z } from 'zod';

import { fromCents } from './cents';

const MAX_CENTS = 9_999_999;

// A currency sign is often pasted along, and a whole amount is written `86,-` in some countries.
const DECORATION = /^(?:R\$|[€£$¥₺])\s*|(?:[.,][-–])?\s*[€£$¥₺]?$/g;
const SPELLINGS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/,
];
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

type AmountProblem =
  { key: 'amount' | 'amountRange' } | { key: 'amountAmbiguous'; whole: string; decimal: string };

function readAmount(typed: string): string | AmountProblem {
  const bare = typed.trim().replace(DECORATION, '');
  if (AMBIGUOUS.test(bare)) {
    return { key: 'amountAmbiguous', whole: bare.replace(/\D/, ''), decimal: bare.slice(0, -1) };
  }
  if (/^-[\d.,]+$/.test(bare)) return { key: 'amountRange' };
  const parts = SPELLINGS.map(spelling => spelling.exec(bare)).find(Boolean);
  if (!parts || !/\d/.test(bare)) return { key: 'amount' };
  const [, whole = '', fraction = ''] = parts;
  const cents = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return cents > 0 && cents <= MAX_CENTS ? fromCents(cents) : { key: 'amountRange' };
}

/** An amount as people type it, in any language, read into the form `1659.84`. */
export const amount = z.union([z.string().max(30), z.number()]).transform((typed, context) => {
  const read = readAmount(String(typed));
  if (typeof read === 'string') return read;
  context.issues.push({ code: 'custom', input: typed, params: read });
  return z.NEVER;
});
