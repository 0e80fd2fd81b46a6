import { finishedMatches } from '@turnout/core/stats/record';
import { Card } from '@ui/shared/components/Card';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { useTable, useTeam } from '@ui/shared/hooks/useTeam';
import { scorelineOf } from '@ui/shared/match/scorelineOf';
import { useNavigator } from '@ui/shared/navigation/routes';
import { FormBadges } from '@ui/shared/team/FormBadges';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export function LastResult() {
  const { t } = useTranslation('results');
  const { navigate } = useNavigator();
  const team = useTeam();
  const matches = useTable('matches');
  const finished = useMemo(() => finishedMatches({ team, matches }), [team, matches]);
  const [last] = finished;
  if (!last) return null;

  const score = scorelineOf(last);
  return (
    <Touchable onPress={() => navigate('Match', { matchId: last.id })}>
      <Card>
        <Stack row wrap gap="sm">
          <Stack style={styles.result}>
            <Text variant="meta" tone="secondary">
              {t('lastResult')}
            </Text>
            <Text variant="row">{t('against', { score, opponent: last.opponent })}</Text>
          </Stack>
          <FormBadges matches={finished} />
        </Stack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ result: { flexGrow: 1, flexShrink: 1, flexBasis: 140 } });
