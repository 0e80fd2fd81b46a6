import { casingOf } from '../i18n/capitals';

/** "Thursday FC" gives TFC, "River Rovers" RR and "Ana Lima" AL. */
export function initialsOf(name: string, most: number, language: string): string {
  const words = name.split(/[\s.,"'“”()/&-]+/).filter(Boolean);
  const isAbbreviation = (word: string) => /^[A-Z]{2}$/.test(word);
  const letters = words.flatMap(word => [...word].slice(0, isAbbreviation(word) ? 2 : 1));
  return letters.slice(0, most).join('').toLocaleUpperCase(casingOf(name, language));
}
