import { createTranslator } from '@turnout/core/wording/translator';

import { en } from './locales/en';

type ServerWording = typeof en;

declare module 'i18next' {
  interface ResourceNamespaceMap extends ServerWording {}
}

/** Use as `translator.getFixedT(locale, namespace)`: the server speaks to many readers at once. */
export const translator = createTranslator({ en });
