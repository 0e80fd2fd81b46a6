import type { Leader } from '@turnout/core/stats/players';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { Row } from '@ui/shared/components/Row';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useTable } from '@ui/shared/hooks/useTeam';
import { useNavigator } from '@ui/shared/navigation/routes';
import { Avatar } from '@ui/shared/team/Avatar';
import { themedStyles } from '@ui/shared/theme/theme';
import { SPACE } from '@ui/shared/theme/tokens';
import { useRoomForPictures } from '@ui/shared/team/useRoomForPictures';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const SHOWN_AT_FIRST = 5;

type LeaderboardProps = {
  title: string;
  leaders: Leader[];
  figureOf(leader: Leader): string | number;
  detailOf(leader: Leader): string;
};

export function Leaderboard({ title, leaders, figureOf, detailOf }: LeaderboardProps) {
  const { t } = useTranslation('stats');
  const { navigate } = useNavigator();
  const styles = useStyles();
  const memberships = useTable('memberships');
  const [showsAll, setShowsAll] = useState(false);
  const { hasPicture, onLayout } = useRoomForPictures();
  if (leaders.length === 0) return null;

  return (
    <Card style={styles.card} onLayout={onLayout}>
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      <View role="list" aria-label={title}>
        {(showsAll ? leaders : leaders.slice(0, SHOWN_AT_FIRST)).map((leader, index) => {
          const { membershipId, playerName, rank } = leader;
          const player = memberships[membershipId] ?? { playerName, photoUrl: null };
          return (
            <View key={membershipId} role="listitem" style={index > 0 && styles.divided}>
              <Row
                title={playerName}
                detail={detailOf(leader)}
                leading={
                  <Stack row gap="xs">
                    <Text variant="meta" tone="secondary" style={styles.rank}>
                      {rank}
                    </Text>
                    {hasPicture && <Avatar player={player} />}
                  </Stack>
                }
                trailing={<Text variant="figure">{figureOf(leader)}</Text>}
                onPress={() => navigate('Player', { membershipId })}
              />
            </View>
          );
        })}
      </View>
      {leaders.length > SHOWN_AT_FIRST && (
        <View style={styles.divided}>
          <Button
            kind="quiet"
            label={showsAll ? t('showFewer') : t('showAll', { total: leaders.length })}
            onPress={() => setShowsAll(!showsAll)}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  card: { gap: 0, paddingBottom: 0 },
  divided: { borderTopWidth: 1, borderColor: palette.border },
  rank: { minWidth: SPACE.lg },
}));
