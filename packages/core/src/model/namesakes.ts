import { plainName } from '../wording/spelling';
import type { Membership } from './membership';

/** A name that a manager typed, and the account that seems to be the same person. */
export type Namesakes = { typed: Membership; joined: Membership };

const wordsOf = ({ playerName }: Membership) =>
  playerName
    .split(' ')
    .map(word => plainName(word))
    .filter(Boolean);

/** "Dev" and "Dev R." are short for "Dev Rao"; "De" is not. */
function isShortFor([first, ...rest]: string[], [fullFirst, ...fullRest]: string[]): boolean {
  return first === fullFirst && rest.every(word => fullRest.some(full => full.startsWith(word)));
}

/** A typed name that could be either of two accounts is left out. */
export function namesakesIn(roster: Membership[]): Namesakes[] {
  const named = roster.map(member => ({ member, words: wordsOf(member) }));
  const accounts = named.filter(({ member }) => member.userId !== null);
  return named.flatMap(({ member: typed, words: name }) => {
    if (typed.userId !== null) return [];
    const equal = accounts.filter(({ words }) => words.join('') === name.join(''));
    const alike = accounts.filter(
      ({ words }) => isShortFor(name, words) || isShortFor(words, name),
    );
    const [only, another] = equal.length > 0 ? equal : alike;
    return only && !another ? { typed, joined: only.member } : [];
  });
}
