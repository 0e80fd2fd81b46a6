import type { Turnout } from '@turnout/core/model/attendance';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { useTeam } from '../hooks/useTeam';
import { Avatar } from '../team/Avatar';
import { themedStyles } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

const MAX_FACES = 4;
const MAX_SEGMENTS = 22;

type TurnoutMeterProps = { turnout: Turnout; maxPlayers: number | null };

function Places({ turnout: { going, waiting }, maxPlayers }: TurnoutMeterProps) {
  const { t } = useTranslation('matches');
  if (maxPlayers === null) return null;
  const left = maxPlayers - going.length;
  const full =
    waiting.length > 0 ? t('turnout.waiting', { count: waiting.length }) : t('turnout.full');
  return (
    <Text variant="meta" tone="secondary">
      {left > 0 ? t('turnout.placesLeft', { count: left }) : full}
    </Text>
  );
}

/** Those confirmed against the team's minimum. */
export function TurnoutMeter({ turnout, maxPlayers }: TurnoutMeterProps) {
  const { t } = useTranslation(['matches', 'terms']);
  const styles = useStyles();
  const needed = useTeam().minPlayers;
  const going = turnout.going.length;
  const shortfall =
    going >= (maxPlayers ?? Infinity)
      ? t('turnout.limitTooLow')
      : t('terms:moreNeeded', { count: needed - going });
  const segments = Math.min(needed, MAX_SEGMENTS);
  const filled = Math.floor((going * segments) / needed);
  return (
    <Stack gap="sm">
      <Stack row gap="md">
        <Stack grow>
          <Text variant="row">
            {going > needed
              ? t('turnout.confirmed', { count: going })
              : t('terms:confirmed', { going, needed })}
          </Text>
          <Text variant="meta" tone={going < needed ? 'warning' : 'accent'}>
            {going < needed ? shortfall : t('turnout.enough', { needed })}
          </Text>
          <Places turnout={turnout} maxPlayers={maxPlayers} />
        </Stack>
        <Stack row>
          {turnout.going.slice(-MAX_FACES).map(member => (
            <View key={member.id} style={styles.face}>
              <Avatar player={member} size={30} />
            </View>
          ))}
        </Stack>
      </Stack>
      <Stack row gap="xs" aria-hidden>
        {Array.from({ length: segments }, (_, index) => (
          <View key={index} style={[styles.segment, index < filled && styles.filled]} />
        ))}
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles(palette => ({
  face: { marginLeft: -7, padding: 2, borderRadius: RADIUS.pill, backgroundColor: palette.card },
  segment: { flex: 1, height: 8, borderRadius: RADIUS.pill, backgroundColor: palette.border },
  filled: { backgroundColor: palette.accent },
}));
