import { languageOf } from '@turnout/core/wording/languages';
import { useOnForeground } from '@ui/shared/hooks/useOnForeground';
import { useDevice, usePreference } from '@ui/shared/hooks/useRuntime';
import { createAppTranslator } from '@ui/shared/i18n/translator';
import { LocaleContext } from '@ui/shared/i18n/useFormats';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

/** The phone's region, which can change while the app is in the background. */
function useRegion() {
  const { region: read } = useDevice();
  const [region, setRegion] = useState(read);
  useOnForeground(
    useCallback(
      () => setRegion(known => (JSON.stringify(known) === JSON.stringify(read()) ? known : read())),
      [read],
    ),
  );
  return region;
}

export function LanguageProvider({ children }: { children: ReactNode }) {
  const region = useRegion();
  const [chosen] = usePreference('language');
  const language = chosen ?? languageOf(...region.locales);
  const translator = useMemo(() => createAppTranslator(language), [language]);
  const locale = useMemo(
    () => ({ ...region, language, locale: `${language}-${region.country}` }),
    [region, language],
  );
  return (
    <I18nextProvider i18n={translator}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}
