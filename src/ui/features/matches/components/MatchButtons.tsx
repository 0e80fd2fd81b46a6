import type { Match } from '@turnout/core/model/match';
import type { Phase } from '@turnout/core/schedule/phase';
import { Button } from '@ui/shared/components/Button';
import { Stack } from '@ui/shared/components/Stack';
import { useIsManager } from '@ui/shared/hooks/useTeam';
import { ShareMatchButton } from '@ui/shared/match/ShareMatchButton';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

export function MatchButtons({ match, phase }: { match: Match; phase: Phase }) {
  const { t } = useTranslation('matches');
  const { navigate } = useNavigator();
  const isManager = useIsManager();
  const matchId = match.id;
  return (
    <Stack gap="sm">
      {isManager && (phase === 'inProgress' || phase === 'resultNeeded') && (
        <Button
          icon="scoreboard-outline"
          label={t('recordResult')}
          onPress={() => navigate('RecordResult', { matchId })}
        />
      )}
      <Stack row wrap gap="sm">
        <ShareMatchButton match={match} />
        {isManager && phase !== 'cancelled' && (
          <Button
            grow
            kind="secondary"
            icon="image-outline"
            label={t('makeFlyer')}
            onPress={() =>
              navigate('FlyerStudio', {
                matchId,
                type: phase === 'finished' ? 'result' : undefined,
              })
            }
          />
        )}
      </Stack>
    </Stack>
  );
}
