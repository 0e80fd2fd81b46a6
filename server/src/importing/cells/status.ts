import { nameKey } from '@turnout/core/imports/spelling';

import { anyOf, MATCH } from './words';

export type Status = 'postponed' | 'cancelled' | 'unplayed' | 'played';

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

/** A status counts only as a phrase of its own: "Cancelled if it rains" calls nothing off. */
export function readStatus(...cells: string[]): Status | undefined {
  const phrases = cells
    .flatMap(cell => cell.split(/[:;,|*()[\]]|\s[-–—/]\s/, 4))
    .filter(Boolean)
    .map(nameKey);
  return STATUSES.find(([, words]) => phrases.some(phrase => words.test(phrase)))?.[0];
}
