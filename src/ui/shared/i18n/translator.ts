// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import type { Language } from '@turnout/core/wording/languages';
import { createTranslator } from '@turnout/core/wording/translator';

import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { nl } from './locales/nl';
import { pt } from './locales/pt';
import { tr } from './locales/tr';

type AppWording = typeof en;

declare module 'i18next' {
  interface ResourceNamespaceMap extends AppWording {}
}

// Metro inlines imports, so a language is loaded only when its function is called.
const WORDING = {
  de: () => de,
  en: () => en,
  es: () => es,
  fr: () => fr,
  it: () => it,
  nl: () => nl,
  pt: () => pt,
  tr: () => tr,
};

export const createAppTranslator = (language: Language) =>
  createTranslator({ en, [language]: WORDING[language]() }, language);
