import { Button } from '@ui/shared/components/Button';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { Screen } from '@ui/shared/components/Screen';
import { useTranslation } from 'react-i18next';

import { HistoryFilters } from '../components/HistoryFilters';
import { HistoryList } from '../components/HistoryList';
import { NoHistory } from '../components/NoHistory';
import { useHistory } from '../hooks/useHistory';

export function HistoryScreen() {
  const { t } = useTranslation('results', { keyPrefix: 'history' });
  const { items, years, filter, setFilter, clearFilter } = useHistory();
  if (years.length === 0) {
    return (
      <Screen title={t('title')}>
        <NoHistory />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} hasOwnScroll>
      <HistoryFilters years={years} value={filter} onChange={setFilter} />
      <HistoryList items={items} filter={filter}>
        <EmptyState icon="magnify" title={t('noneFound')}>
          <Button kind="secondary" label={t('showAll')} onPress={clearFilter} />
        </EmptyState>
      </HistoryList>
    </Screen>
  );
}
