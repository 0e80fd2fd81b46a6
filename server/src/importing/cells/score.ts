import { fold } from '@turnout/core/wording/spelling';

import { isOneOf } from './words';

export type Score = [number, number];

// The figures, with perhaps "W" before them and "aet" or the half-time score after.
const SCORE =
  /^(?:[a-z]+[ ,:]*|[(']|=")?(\d{1,3}) ?(?:[-:/x×]| a ) ?(\d{1,3})(?:[^\d(]*(?:\(.*)?)$/;

export function readScore(cell: string): Score | undefined {
  const found = SCORE.exec(fold(cell));
  return found ? [Number(found[1]), Number(found[2])] : undefined;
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
