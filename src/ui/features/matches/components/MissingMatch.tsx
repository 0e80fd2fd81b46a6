import { Button } from '@ui/shared/components/Button';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { Screen } from '@ui/shared/components/Screen';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

export function MissingMatch() {
  const { t } = useTranslation('matches');
  const navigator = useNavigator();
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="calendar-remove-outline"
        title={t('missing.title')}
        message={t('missing.message')}
      >
        <Button
          label={t('missing.action')}
          onPress={() => navigator.popTo('Tabs', { screen: 'Calendar' })}
        />
      </EmptyState>
    </Screen>
  );
}
