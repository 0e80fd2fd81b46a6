import type { TextStyle } from 'react-native';

import { FONTS } from './tokens';

export type Voice = 'display' | 'italic' | 'label';

export type Typeface = {
  style: Pick<TextStyle, 'fontFamily' | 'fontWeight'>;
  /** The size at which it looks as large as Barlow does at 1. */
  scale: number;
  /** In ems: the room that one line takes, the step to the next, and how far capitals sit below its middle. */
  depth: number;
  leading: number;
  sag: number;
  widthOf(letter: string): number;
};

const EMOJI_WIDTH = 1.3;
const ACCENTS = /[\u0300-\u036F]/g;
const GREEK_OR_CYRILLIC = /[\u0370-\u052F]/;
const OTHER_SCRIPTS = /[\u0530-\u1DFF\u2E80-\uD7FF\uFF00-\uFFEF]/;
export const FULL_WIDTH = /[\u2E80-\uD7FF\uFF00-\uFFEF]/;

/** Takes the capitals' widths in hundredths of an em, rounded up from the font's heaviest weight. */
function widthTable(groups: Record<number, string>) {
  const widths = new Map(
    Object.entries(groups).flatMap(([width, letters]) =>
      [...letters].map(letter => [letter, Number(width) / 100] as const),
    ),
  );
  return (letter: string) =>
    widths.get(letter) ??
    widths.get(letter.normalize('NFD').replace(ACCENTS, '')) ??
    (FULL_WIDTH.test(letter) ? 1 : EMOJI_WIDTH);
}

const narrowWidth = widthTable({
  22: " '|’‘",
  25: ',.I`·;',
  30: '!¡1:',
  41: '-()[]*{}"“”–×',
  44: 'Z7F+<=>L^_',
  46: '/\\3589E$026S',
  48: '?¿CJQBDGOPUÞ',
  51: 'HRTXY~4AKVĐÐ',
  56: 'ØŁNM',
  71: '#&ŒW',
  78: '…@%Æ',
});

const wideWidth = widthTable({
  30: ' IІΙ',
  40: "’‘!¡',.:;·()[]`|/\\",
  59: '1-_{}^–L?¿"“”*7FJГΓЈ',
  67: 'EŁЕΕ25Б#3PЗРΡ$689BRSВЬЯΒΣΞ',
  74: 'TZТΤΖ&+4<=>~×Þ0ЧDUУKКΚ',
  80: 'CHНПСЭЄGYЛANVXАИХOØĐОQЦΩΑΔΗΘΛΝΟΠΥΧ',
  95: 'ФЪДΦΨЫMМΜ',
  113: 'Ш%Œ@ÆЩW…ЮЖЉЊ',
});

const BARLOW = { display: FONTS.display, italic: FONTS.displayItalic, label: FONTS.condensed };

/** Barlow has only Latin letters. Inter adds Greek and Cyrillic, and the system has the rest. */
export function typefaceFor(text: string, voice: Voice): Typeface {
  const wide = { scale: 0.84, depth: 1.1, leading: 1.2, sag: 0, widthOf: wideWidth };
  if (OTHER_SCRIPTS.test(text)) return { ...wide, style: { fontWeight: 'bold' } };
  if (GREEK_OR_CYRILLIC.test(text))
    return { ...wide, style: { fontFamily: voice === 'label' ? FONTS.semiBold : FONTS.extraBold } };
  const hasAccents = text.normalize('NFD') !== text;
  return {
    style: { fontFamily: BARLOW[voice] },
    scale: 1,
    depth: hasAccents ? 1.14 : 1,
    leading: voice === 'label' || hasAccents ? 1.14 : 0.94,
    sag: 0.05,
    widthOf: narrowWidth,
  };
}

/** How wide capitals run on one line, at a size of 1. */
export function breadthOf(text: string): number {
  const { widthOf, scale } = typefaceFor(text, 'display');
  return [...text].reduce((sum, letter) => sum + widthOf(letter) * scale, 0);
}
