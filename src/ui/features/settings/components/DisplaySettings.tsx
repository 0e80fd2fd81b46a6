import {
  LANGUAGE_NAMES,
  languageOf,
  LANGUAGES,
  type Language,
} from '@turnout/core/wording/languages';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Section } from '@ui/shared/components/Section';
import { usePreference } from '@ui/shared/hooks/useRuntime';
import { useSession } from '@ui/shared/hooks/useSession';
import { useLocale } from '@ui/shared/i18n/useFormats';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from './ChoiceRow';

export function DisplaySettings() {
  const { t } = useTranslation('settings');
  const { editAccount } = useSession();
  const { locales, country } = useLocale();
  const [language, setLanguage] = usePreference('language');
  const [theme, setTheme] = usePreference('theme');

  /** The account's locale is the language of its mail. */
  function changeLanguage(chosen: Language | null) {
    setLanguage(chosen);
    editAccount({ locale: `${chosen ?? languageOf(...locales)}-${country}` });
  }

  return (
    <Section title={t('display.title')}>
      <RowGroup>
        <ChoiceRow
          icon="translate"
          label={t('display.language')}
          options={[
            { value: null, label: t('display.automatic') },
            ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={language}
          onChange={changeLanguage}
        />
        <ChoiceRow<typeof theme>
          icon="circle-half-full"
          label={t('display.theme')}
          options={[
            { value: 'system', label: t('display.automatic') },
            { value: 'light', label: t('display.light') },
            { value: 'dark', label: t('display.dark') },
          ]}
          value={theme}
          onChange={setTheme}
        />
      </RowGroup>
    </Section>
  );
}
