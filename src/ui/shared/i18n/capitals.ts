/** Letters change case by the reader's rules, but a Turkish or Greek name by its own. */
export function casingOf(text: string, language: string): string {
  if (/[ıİğĞşŞ]/.test(text)) return 'tr';
  return /[\u0370-\u03FF]/.test(text) ? 'el' : language;
}

export function inCapitals(text: string, language: string): string {
  const tidy = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  return tidy.toLocaleUpperCase(casingOf(tidy, language));
}
