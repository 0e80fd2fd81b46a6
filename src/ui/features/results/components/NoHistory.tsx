import { addDaysToDate, dateOf } from '@turnout/core/time/zone';
import { Button } from '@ui/shared/components/Button';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { useNow } from '@ui/shared/hooks/useNow';
import { useIsManager, useTeam } from '@ui/shared/hooks/useTeam';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

export function NoHistory() {
  const { t } = useTranslation('results', { keyPrefix: 'history' });
  const { navigate } = useNavigator();
  const isManager = useIsManager();
  const yesterday = addDaysToDate(dateOf(useNow(), useTeam().timeZone), -1);
  return (
    <EmptyState icon="history" title={t('emptyTitle')} message={t('emptyMessage')}>
      {isManager && (
        <Button
          icon="plus"
          label={t('addPast')}
          onPress={() => navigate('MatchEditor', { date: yesterday })}
        />
      )}
    </EmptyState>
  );
}
