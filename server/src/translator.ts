import { createTranslator } from '@turnout/core/wording/translator';

import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { nl } from './locales/nl';
import { pt } from './locales/pt';
import { tr } from './locales/tr';

type ServerWording = typeof en;

declare module 'i18next' {
  interface ResourceNamespaceMap extends ServerWording {}
}

/** Use as `translator.getFixedT(locale, namespace)`: the server speaks to many readers at once. */
export const translator = createTranslator({ en, pt, es, fr, de, it, nl, tr });
