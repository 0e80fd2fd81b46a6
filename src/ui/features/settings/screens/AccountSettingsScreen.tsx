import { Screen } from '@ui/shared/components/Screen';
import { useTranslation } from 'react-i18next';

import { SettingsList } from '../components/SettingsList';

export function AccountSettingsScreen() {
  const { t } = useTranslation('common');
  return (
    <Screen title={t('tabs.Settings')}>
      <SettingsList />
    </Screen>
  );
}
