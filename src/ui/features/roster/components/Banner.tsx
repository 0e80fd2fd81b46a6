import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { TurfCard } from '@ui/shared/team/TurfCard';
import { SPACE } from '@ui/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const LONG_NAME = 12;

type BannerProps = { picture: ReactNode; name: string; facts: string; chip?: ReactNode };

/** Heads the page of the team or of a player. */
export function Banner({ picture, name, facts, chip }: BannerProps) {
  const { sport } = useTeam();
  return (
    <TurfCard sport={sport}>
      <Stack row gap="md" style={styles.banner}>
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
    </TurfCard>
  );
}

const styles = StyleSheet.create({ banner: { paddingVertical: SPACE.sm } });
