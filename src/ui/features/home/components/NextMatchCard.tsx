import type { Match } from '@turnout/core/model/match';
import { Icon } from '@ui/shared/components/Icon';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { useFormats, useLocale } from '@ui/shared/i18n/useFormats';
import { IconLine } from '@ui/shared/match/IconLine';
import { TeamTimeNote } from '@ui/shared/match/TeamTimeNote';
import { useNavigator } from '@ui/shared/navigation/routes';
import { PitchLines } from '@ui/shared/team/PitchLines';
import { Versus } from '@ui/shared/team/Versus';
import { themedStyles, usePalette } from '@ui/shared/theme/theme';
import { RADIUS, SPACE } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Countdown } from './Countdown';

function Turf() {
  const { heroTop, heroBottom, onHero } = usePalette();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="turf" x1="0" y1="0" x2="0.3" y2="1">
            <Stop offset="0" stopColor={heroTop} />
            <Stop offset="1" stopColor={heroBottom} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill="url(#turf)" />
      </Svg>
      <PitchLines sport={useTeam().sport} color={onHero} opacity={0.1} />
    </View>
  );
}

function Eyebrow({ text }: { text: string }) {
  return (
    <Text variant="badge" tone="onHeroSoft" style={useStyles().eyebrow}>
      {text.toLocaleUpperCase(useLocale().language)}
    </Text>
  );
}

export function NextMatchCard({ match, hasStarted }: { match: Match; hasStarted: boolean }) {
  const { t } = useTranslation(['home', 'terms']);
  const styles = useStyles();
  const navigator = useNavigator();
  const formats = useFormats();
  const team = useTeam();
  return (
    <Touchable
      onPress={() => navigator.navigate('Match', { matchId: match.id })}
      style={styles.card}
    >
      <Turf />
      <Stack row wrap justify="space-between">
        <Eyebrow text={t('nextMatch')} />
        <Eyebrow text={t(match.isHome ? 'terms:side.home' : 'terms:side.away')} />
      </Stack>
      <Versus team={team} opponent={match.opponent} isOnHero>
        <Text variant="figure" tone="onHeroSoft">
          {t('versus')}
        </Text>
      </Versus>
      {hasStarted ? (
        <Stack row gap="sm" justify="center" style={styles.live}>
          <Icon name="whistle" size={26} tone="onHeroSoft" />
          <Text variant="figure" tone="onHero">
            {t('terms:phase.inProgress')}
          </Text>
        </Stack>
      ) : (
        <Countdown startsAt={match.startsAt} />
      )}
      <Stack row gap="sm">
        <Stack grow gap="xs">
          <IconLine
            isStrong
            tone="onHero"
            icon="clock-outline"
            text={formats.kickOff(match.startsAt)}
          />
          {!!match.venueName && (
            <IconLine isStrong tone="onHero" icon="map-marker-outline" text={match.venueName} />
          )}
          <TeamTimeNote at={match.startsAt} tone="onHeroSoft" />
        </Stack>
        <Icon name="chevron-right" tone="onHeroSoft" />
      </Stack>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: palette.heroBottom,
  },
  eyebrow: { letterSpacing: 1 },
  live: { minHeight: 62, borderRadius: RADIUS.control, backgroundColor: palette.heroInset },
}));
