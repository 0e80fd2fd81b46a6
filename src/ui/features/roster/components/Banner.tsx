import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { Turf } from '@ui/shared/team/Turf';
import { themedStyles } from '@ui/shared/theme/theme';
import { RADIUS, SPACE } from '@ui/shared/theme/tokens';
import type { ReactNode } from 'react';

type BannerProps = { picture: ReactNode; name: string; facts: string; children?: ReactNode };

/** Heads the page of the team or of a player. */
export function Banner({ picture, name, facts, children }: BannerProps) {
  return (
    <Stack row gap="lg" style={useStyles().banner}>
      <Turf sport={useTeam().sport} />
      {picture}
      <Stack grow gap="xs" align="flex-start">
        <Text role="heading" variant="section" tone="onHero">
          {name}
        </Text>
        {!!facts && (
          <Text variant="meta" tone="onHeroSoft">
            {facts}
          </Text>
        )}
        {children}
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
