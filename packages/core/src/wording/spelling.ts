import { remembered } from '../remembered';

/** Text on one line, without the invisible characters that copying brings along. */
export function tidy(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ud800-\udfff]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** In lower case, without accents, and with one kind of dash. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .replace(/ß/g, 'ss')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** For searching: also without spacing, but with commas and signs such as €. */
export const plainName = remembered((name: string) => fold(name).replace(/[\s.'’-]/g, ''));

/** The same for two spellings of a name that differ in case, accents, spaces or punctuation. */
export function nameKey(name: string): string {
  return fold(name).replace(/[^\p{L}\p{M}\p{N}]/gu, '') || name;
}

export function withoutEmoji(text: string, replacement = ' '): string {
  return text.replace(
    /(?:\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200d|\ufe0f)+/gu,
    replacement,
  );
}

export function shortened(text: string, length: number): string {
  return [...text].slice(0, length).join('').trim();
}
