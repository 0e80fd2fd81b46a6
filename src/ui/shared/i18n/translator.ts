// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import type { Language } from '@turnout/core/wording/languages';
import { createTranslator } from '@turnout/core/wording/translator';

import { en } from './locales/en';

type AppWording = typeof en;

declare module 'i18next' {
  interface ResourceNamespaceMap extends AppWording {}
}

export const createAppTranslator = (language: Language) => createTranslator({ en }, language);
