import { fold, nameKey } from '@turnout/core/wording/spelling';

import { anyOf, isOneOf, MATCH } from './words';

export type Side = 'home' | 'away';
export type SideReader = (text: string) => Side | undefined;

export const HOME = `home mandante casa domicile dom recevante? receveur locaux heim locale ospitante
  thuis evsahibi ev icsaha`;
export const AWAY = `away visitors? visiting guests? road visitante fora fuera visita exterieure? ext
  visiteurs? visiteuse gast gaste auswarts ospit[ei] ospitata trasferta fuori fuoricasa uit bezoekers
  deplasman dep misafir konuk dissaha`;

const isHome = isOneOf(`${anyOf(HOME)}${anyOf(MATCH)}? local emcasa encasa incasa vs h c l d t`);
const isAway = isOneOf(`${anyOf(AWAY)}${anyOf(MATCH)}? @ at a f v e u g`);

export const isYes = isOneOf('yes y true x 1 sim si oui ja evet');
export const isNo = isOneOf('no n false 0 nao non nein nee hayir');

export const otherSide = (side: Side): Side => (side === 'home' ? 'away' : 'home');

export function readSide(text: string): Side | undefined {
  if (isHome(text)) return 'home';
  return isAway(text) ? 'away' : undefined;
}

/**
 * T is home in Dutch and away in Italian, and D and E in French are the reverse of Turkish.
 * The words around them in the file tell which is meant.
 */
export function sideReaderFor(context: string[]): SideReader {
  const words = fold(context.join(' '));
  const reversed = [
    ...(/\b(?:c|data|avversari[oa]?)\b/.test(words) && !/\bu\b/.test(words) ? ['t'] : []),
    ...(/\b(?:tarihi?|rakip|saati?)\b/.test(words) ? ['d', 'e'] : []),
  ];
  return text => {
    const side = readSide(text);
    return side && reversed.includes(nameKey(text)) ? otherSide(side) : side;
  };
}
