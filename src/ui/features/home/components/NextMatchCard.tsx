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
import { TurfCard } from '@ui/shared/team/TurfCard';
import { Versus } from '@ui/shared/team/Versus';
import { themedStyles, usePalette } from '@ui/shared/theme/theme';
import { RADIUS } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Countdown } from './Countdown';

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
  const { navigate } = useNavigator();
  const formats = useFormats();
  const team = useTeam();
  const { onHero } = usePalette();
  return (
    <Touchable onPress={() => navigate('Match', { matchId: match.id })}>
      <TurfCard>
        <View style={styles.pitch}>
          <PitchLines sport={team.sport} color={onHero} opacity={0.14} />
        </View>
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
      </TurfCard>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  // Puts the centre circle between the crests.
  pitch: { position: 'absolute', top: -47, left: 0, right: 0, height: 240 },
  eyebrow: { letterSpacing: 1 },
  live: { minHeight: 62, borderRadius: RADIUS.control, backgroundColor: palette.heroInset },
}));
