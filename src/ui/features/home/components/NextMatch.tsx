import type { Match } from '@turnout/core/model/match';
import { SPORT_TRAITS } from '@turnout/core/model/sports';
import { phaseOf } from '@turnout/core/schedule/phase';
import { Button } from '@ui/shared/components/Button';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { Stack } from '@ui/shared/components/Stack';
import { useIsManager, useMe, useTeam } from '@ui/shared/hooks/useTeam';
import { RsvpCard } from '@ui/shared/match/RsvpCard';
import { ShareMatchButton } from '@ui/shared/match/ShareMatchButton';
import { useComingMatches } from '@ui/shared/match/useComingMatches';
import { useOpenMap } from '@ui/shared/match/useOpenMap';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { NextMatchCard } from './NextMatchCard';

function NoUpcomingMatch() {
  const { t } = useTranslation(['home', 'matches']);
  const { navigate } = useNavigator();
  const { role } = useMe();
  const { icon } = SPORT_TRAITS[useTeam().sport];
  return (
    <EmptyState icon={icon} title={t('noMatch.title')} message={t(`noMatch.${role}`)}>
      {role === 'manager' && (
        <Button icon="plus" label={t('matches:schedule')} onPress={() => navigate('MatchEditor')} />
      )}
    </EmptyState>
  );
}

function Shortcuts({ match }: { match: Match }) {
  const { t } = useTranslation('home');
  const { navigate } = useNavigator();
  const isManager = useIsManager();
  const openMap = useOpenMap(match);
  return (
    <Stack row wrap gap="sm">
      <ShareMatchButton match={match} />
      {isManager && (
        <Button
          grow
          kind="secondary"
          icon="image-outline"
          label={t('flyer')}
          onPress={() => navigate('FlyerStudio', { matchId: match.id })}
        />
      )}
      {openMap && (
        <Button grow kind="secondary" icon="map-outline" label={t('map')} onPress={openMap} />
      )}
    </Stack>
  );
}

export function NextMatch() {
  const { now, coming } = useComingMatches();
  const [match] = coming;
  if (!match) return <NoUpcomingMatch />;
  const hasStarted = phaseOf(match, now) === 'inProgress';
  return (
    <>
      <NextMatchCard match={match} hasStarted={hasStarted} />
      <RsvpCard match={match} hasStarted={hasStarted} />
      <Shortcuts match={match} />
    </>
  );
}
