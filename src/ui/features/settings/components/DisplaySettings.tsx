import { LANGUAGE_NAMES, LANGUAGES } from '@turnout/core/wording/languages';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Section } from '@ui/shared/components/Section';
import { usePreference } from '@ui/shared/hooks/useRuntime';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from './ChoiceRow';

export function DisplaySettings() {
  const { t } = useTranslation('settings');
  const [language, setLanguage] = usePreference('language');
  const [theme, setTheme] = usePreference('theme');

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
          onChange={setLanguage}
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
