import type { Match } from '@turnout/core/model/match';
import type { Phase } from '@turnout/core/schedule/phase';
import { matchText } from '@turnout/core/schedule/sharedText';
import { Button } from '@ui/shared/components/Button';
import { Stack } from '@ui/shared/components/Stack';
import { useIsManager } from '@ui/shared/hooks/useTeam';
import { useShareText } from '@ui/shared/match/useShareText';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

export function MatchButtons({ match, phase }: { match: Match; phase: Phase }) {
  const { t } = useTranslation(['matches', 'common']);
  const navigator = useNavigator();
  const isManager = useIsManager();
  const share = useShareText(matchText, match);
  const matchId = match.id;
  return (
    <Stack gap="sm">
      {isManager && (phase === 'inProgress' || phase === 'resultNeeded') && (
        <Button
          icon="scoreboard-outline"
          label={t('recordResult')}
          onPress={() => navigator.navigate('RecordResult', { matchId })}
        />
      )}
      <Stack row wrap gap="sm">
        <Button
          grow
          kind="secondary"
          icon="share-variant-outline"
          label={t('common:share')}
          onPress={share}
        />
        {isManager && phase !== 'cancelled' && (
          <Button
            grow
            kind="secondary"
            icon="image-outline"
            label={t('makeFlyer')}
            onPress={() =>
              navigator.navigate('FlyerStudio', {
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
