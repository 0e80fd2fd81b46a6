import { useTeamState } from '@ui/shared/hooks/useTeam';
import { MatchGone } from '@ui/shared/match/MatchGone';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { Studio } from '../components/Studio';

export function FlyerStudioScreen({ route: { params } }: ScreenProps<'FlyerStudio'>) {
  const { t } = useTranslation('flyers');
  const match = useTeamState(state => state.matches[params.matchId]);
  if (!match) return <MatchGone />;
  if (match.status === 'cancelled')
    return <MatchGone title={t('studio.cancelled')} message={t('studio.chooseAnother')} />;
  return <Studio match={match} openedOn={params.type} />;
}
