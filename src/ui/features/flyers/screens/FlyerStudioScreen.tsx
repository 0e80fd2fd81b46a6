import { Button } from '@ui/shared/components/Button';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { Screen } from '@ui/shared/components/Screen';
import { useTeamState } from '@ui/shared/hooks/useTeam';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { Studio } from '../components/Studio';

export function FlyerStudioScreen({ navigation, route: { params } }: ScreenProps<'FlyerStudio'>) {
  const { t } = useTranslation('flyers');
  const match = useTeamState(state => state.matches[params.matchId]);
  if (match && match.status !== 'cancelled') return <Studio match={match} openedOn={params.type} />;
  return (
    <Screen title={t('studio.title')}>
      <EmptyState
        icon="calendar-remove-outline"
        title={t(match ? 'studio.cancelled' : 'studio.gone')}
        message={t('studio.chooseAnother')}
      >
        <Button
          label={t('studio.openCalendar')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Calendar' })}
        />
      </EmptyState>
    </Screen>
  );
}
