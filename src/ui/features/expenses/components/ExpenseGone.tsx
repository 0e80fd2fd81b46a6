import { GoneScreen } from '@ui/shared/components/GoneScreen';
import { useTranslation } from 'react-i18next';

export function ExpenseGone() {
  const { t } = useTranslation('expenses');
  return <GoneScreen header={t('title')} icon="wallet-outline" title={t('gone')} />;
}
