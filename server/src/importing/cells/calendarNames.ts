import { fold } from '@turnout/core/wording/spelling';
import type { Language } from '@turnout/core/wording/languages';
import type { Day, Locale, Month } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { ptBR } from 'date-fns/locale/pt-BR';
import { tr } from 'date-fns/locale/tr';

const LOCALES: Record<Language, Locale> = { en: enGB, pt: ptBR, es, fr, de, it, nl, tr };
const SHORTEST_CUT = 3;

/** What each name can stand for, in any of the languages and cut short anywhere ("Sept", "Thurs"). */
function meanings(count: number, namesOf: (locale: Locale, index: number) => string[]) {
  const found = new Map<string, number[]>();
  for (let index = 0; index < count; index++) {
    for (const name of Object.values(LOCALES).flatMap(locale => namesOf(locale, index))) {
      const word = /[a-z]+/.exec(fold(name))?.[0] ?? '';
      for (let length = Math.min(SHORTEST_CUT, word.length); length <= word.length; length++) {
        const cut = word.slice(0, length);
        found.set(cut, [...new Set(found.get(cut)).add(index)]);
      }
    }
  }
  return found;
}

const monthMeanings = meanings(12, ({ localize }, month) =>
  (['wide', 'abbreviated'] as const).map(width => localize.month(month as Month, { width })),
);

/** From 1 to 12. German spreadsheets write March as "Mrz". */
export const MONTHS = new Map([['mrz', 3]]);
for (const [name, [month = 0, ...others]] of monthMeanings)
  if (others.length === 0) MONTHS.set(name, month + 1);

const WEEKDAYS = meanings(7, ({ localize }, day) =>
  (['wide', 'abbreviated', 'short'] as const).map(width => localize.day(day as Day, { width })),
);

/** The days that a word can mean, Sunday being 0: "do" is Thursday in German and Sunday in Spanish. */
export function readWeekdays(text: string): number[] | undefined {
  return WEEKDAYS.get(fold(text).replace(/[- ]feira$|[.,]+$/, ''));
}
