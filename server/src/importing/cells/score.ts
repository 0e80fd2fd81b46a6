import { fold } from '@turnout/core/wording/spelling';

import { isOneOf } from './words';

export type Score = [number, number];

// The figures, with perhaps "W" before them and "aet" or the half-time score after.
// A spreadsheet saves 2:1 as 02:01:00.
const SCORE =
  /^(?:[a-z]+[ ,:]*|[(']|=")?(\d{1,3}) ?(?:[-:/x×]| a ) ?(\d{1,3})(?::00|[^\d(]*(?:\(.*)?)$/;

export function readScore(cell: string): Score | undefined {
  const found = SCORE.exec(fold(cell));
  return found ? [Number(found[1]), Number(found[2])] : undefined;
}

const SET_POINTS = /(\d\d?) ?[-:/x] ?(\d\d?)(?: ?\(\d+\))?(?:[ ,;/|]+|$)/g;

/** The sets that each team won, from their points: "25-20, 20-25, 15-9". */
export function countSets(cell: string): Score | undefined {
  const text = fold(cell).replace(/^\((.*)\)$/, '$1');
  const sets = [...text.matchAll(SET_POINTS)].map((set): Score => [Number(set[1]), Number(set[2])]);
  const [first, ...others] = sets;
  if (!first || others.length === 0 || text.replace(SET_POINTS, '')) return undefined;
  const opensWithCount = first[0] + first[1] === others.length;
  if (opensWithCount) return first;
  return [
    sets.filter(([one, other]) => one > other).length,
    sets.filter(([one, other]) => one < other).length,
  ];
}

/** One team's score, perhaps with its penalties in brackets. */
export function readFigure(cell: string): number | undefined {
  const found = /^(\d{1,3})(?:[.,]0+)?(?: ?\(\d+\))?$/.exec(fold(cell));
  return found ? Number(found[1]) : undefined;
}

const isWin = isOneOf(`w win won v vitoria victoria victoire gagne sieg gewonnen vittoria winst
  galibiyet`);
const isLoss = isOneOf(`l loss lost lose derrota defaite perdu niederlage verloren sconfitta verlies
  maglubiyet`);

/** Reads "W", "Lost 1-2" and the like. */
export function readOutcome(cell: string): 'win' | 'loss' | undefined {
  const word = /\p{L}+/u.exec(cell)?.[0] ?? '';
  if (isWin(word)) return 'win';
  return isLoss(word) ? 'loss' : undefined;
}
