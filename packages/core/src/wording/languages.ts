/** Each language under its own name for itself. */
export const LANGUAGE_NAMES = {
  en: 'English',
  pt: 'Português (Brasil)',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  nl: 'Nederlands',
  tr: 'Türkçe',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** The first of the locales (`pt-BR`, `de`) that Turnout speaks, else English. */
export function languageOf(...locales: string[]): Language {
  const wanted = locales.map(locale => locale.toLowerCase().split('-')[0]);
  return (
    wanted.find((code): code is Language => LANGUAGES.some(language => language === code)) ?? 'en'
  );
}

export function isLocale(tag: string): boolean {
  try {
    return Intl.getCanonicalLocales(tag).length === 1;
  } catch {
    return false;
  }
}
