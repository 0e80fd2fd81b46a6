import { MAX_SCORE } from '@turnout/core/model/match';
import { Card } from '@ui/shared/components/Card';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { Bound } from '@ui/shared/forms/Bound';
import { Stepper } from '@ui/shared/forms/Stepper';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { Crest, type Side } from '@ui/shared/team/Crest';
import { SPACE } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ResultForm } from '../hooks/useResultForm';

type ScoreboardProps = Pick<ResultForm, 'control'> & { opponent: string };

export function Scoreboard({ control, opponent }: ScoreboardProps) {
  const { t } = useTranslation('results');
  const team = useTeam();
  const half = (side: Side, name: 'teamScore' | 'opponentScore') => (
    <Card style={styles.half}>
      <Crest side={side} size={52} />
      <Text variant="button" centered style={styles.name}>
        {side.name}
      </Text>
      <Bound control={control} name={name}>
        {field => (
          <Stepper isLarge label={t('scoreOf', { name: side.name })} max={MAX_SCORE} {...field} />
        )}
      </Bound>
    </Card>
  );
  return (
    <Stack row gap="sm" align="stretch">
      {half(team, 'teamScore')}
      {half({ name: opponent }, 'opponentScore')}
    </Stack>
  );
}

const styles = StyleSheet.create({
  half: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.md,
  },
  name: { flexGrow: 1, alignSelf: 'stretch', marginHorizontal: -SPACE.sm },
});
