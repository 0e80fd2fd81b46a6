import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { Turf } from '@ui/shared/team/Turf';
import { themedStyles } from '@ui/shared/theme/theme';
import { RADIUS, SPACE } from '@ui/shared/theme/tokens';
import type { ReactNode } from 'react';

const LONG_NAME = 12;

type BannerProps = { picture: ReactNode; name: string; facts: string; chip?: ReactNode };

/** Heads the page of the team or of a player. */
export function Banner({ picture, name, facts, chip }: BannerProps) {
  const styles = useStyles();
  const { sport } = useTeam();
  return (
    <Stack row gap="md" style={styles.banner}>
      <Turf sport={sport} />
      {picture}
      <Stack grow gap="xs">
        <Text
          role="heading"
          variant={name.length > LONG_NAME ? 'cardTitle' : 'title'}
          tone="onHero"
        >
          {name}
        </Text>
        {!!facts && (
          <Text variant="meta" tone="onHeroSoft">
            {facts}
          </Text>
        )}
        {!!chip && <Stack row>{chip}</Stack>}
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles(palette => ({
  banner: {
    overflow: 'hidden',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xl,
    borderRadius: RADIUS.card,
    backgroundColor: palette.heroBottom,
  },
}));
