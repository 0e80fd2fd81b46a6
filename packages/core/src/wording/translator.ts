import { createInstance, type i18n, type ResourceLanguage } from 'i18next';

import type { Language } from './languages';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { nl } from './locales/nl';
import { pt } from './locales/pt';
import { tr } from './locales/tr';

type SharedWording = typeof en;

declare module 'i18next' {
  interface ResourceNamespaceMap extends SharedWording {}
}

export type Catalogue = Partial<Record<Language, ResourceLanguage>>;

const sharedCatalogue: Catalogue = { en, pt, es, fr, de, it, nl, tr };

/** An i18next instance with the wording that app and server share, plus the caller's own. */
export function createTranslator(own: Catalogue = {}, lng: Language = 'en'): i18n {
  const translator = createInstance();
  const resources = Object.entries(sharedCatalogue).map(([language, shared]) => [
    language,
    { ...shared, ...own[language as Language] },
  ]);
  void translator.init({
    resources: Object.fromEntries(resources),
    lng,
    fallbackLng: 'en',
    initAsync: false,
    // Whatever puts text into HTML escapes it there.
    interpolation: { escapeValue: false },
  });
  return translator;
}

export const sharedTranslator = createTranslator();
