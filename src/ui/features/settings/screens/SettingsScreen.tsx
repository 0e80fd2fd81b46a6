import { Screen } from '@ui/shared/components/Screen';
import { useTranslation } from 'react-i18next';

import { PremiumRow } from '../components/PremiumRow';
import { SettingsList } from '../components/SettingsList';

export function SettingsScreen() {
  const { t } = useTranslation('common');
  return (
    <Screen kind="tab" title={t('tabs.Settings')}>
      <SettingsList teamRow={<PremiumRow />} />
    </Screen>
  );
}
