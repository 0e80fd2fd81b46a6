import { nameKey } from '@turnout/core/wording/spelling';

import { anyOf, MATCH } from './words';

export type Status = 'postponed' | 'cancelled' | 'unplayed' | 'played';

const LONGEST_PHRASE = 80;

const said = (words: string) => new RegExp(`^${anyOf(MATCH)}?${anyOf(words)}(?:$|due|wegen)`);

const STATUSES: [Status, RegExp][] = [
  [
    'postponed',
    said(`postponed ppd pp rainout rainedout suspended abandoned adiad[oa] aplazad[oa] suspendid[oa]
      postergad[oa] reportee? verschoben abgebrochen rinviat[oa] sospes[oa] uitgesteld gestaakt
      ertelendi`),
  ],
  [
    'cancelled',
    said(`cancell?ed calledoff void removed deleted cancelad[oa] anulad[oa] annulee? abgesagt abgesetzt
      absetzung ausfall ausgefallen falltaus annullat[oa] afgelast geannuleerd vervallen iptal
      iptaledildi`),
  ],
  [
    'unplayed',
    said(`scheduled upcoming unplayed notplayed notstarted pending planned agendad[oa] programad[oa]
      pendiente avenir prevu geplant angesetzt dagiocare programmata gepland oynanmadi`),
  ],
  [
    'played',
    said(`played finished completed? fulltime ft encerrad[oa] finalizad[oa] jugado terminee? joue
      beendet gespielt giocata terminata gespeeld oynandi bitti`),
  ],
];

export function isStatus(cell: string): boolean {
  const key = nameKey(cell);
  return STATUSES.some(([, words]) => words.test(key));
}

/** Sets a shouted status at either end of a text apart: "POSTPONED A vs B". */
export const withStatusInBrackets = (text: string) =>
  text.replace(/^[* ]*[A-Z]{4,}[*!]*(?= )|(?<= )\*{0,3}[A-Z]{4,}[*!]*$/g, word =>
    isStatus(word) ? `[${word}]` : word,
  );

/** A status counts only as a phrase of its own: "Cancelled if it rains" calls nothing off. */
export function readStatus(...cells: string[]): Status | undefined {
  const phrases = cells
    .flatMap(cell => withStatusInBrackets(cell).split(/[:;,|*()[\]]|\s[-–—/]\s/, 4))
    .filter(phrase => phrase && phrase.length <= LONGEST_PHRASE)
    .map(nameKey);
  return STATUSES.find(([, words]) => phrases.some(phrase => words.test(phrase)))?.[0];
}
