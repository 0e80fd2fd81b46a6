import { EmptyState } from '@ui/shared/components/EmptyState';
import { Screen } from '@ui/shared/components/Screen';
import { useTranslation } from 'react-i18next';

export function ExpenseGone() {
  const { t } = useTranslation('expenses');
  return (
    <Screen title={t('title')}>
      <EmptyState icon="wallet-outline" title={t('gone')} />
    </Screen>
  );
}
