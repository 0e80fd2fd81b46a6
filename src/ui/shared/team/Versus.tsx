import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { Crest, type Side } from './Crest';

const CREST_SIZE = 58;

/** The children stand between the two sides: a time, a score or "vs". */
type VersusProps = { team: Side; opponent: string; isOnHero?: boolean; children: ReactNode };

export function Versus({ team, opponent, isOnHero, children }: VersusProps) {
  const column = (side: Side) => (
    <Stack grow gap="xs">
      <Stack align="center">
        <Crest side={side} size={CREST_SIZE} isOnHero={isOnHero && side === team} />
      </Stack>
      <Text variant="button" tone={isOnHero ? 'onHero' : 'text'} centered>
        {side.name}
      </Text>
    </Stack>
  );
  return (
    <Stack row gap="sm" align="flex-start">
      {column(team)}
      <Stack align="center" justify="center" style={styles.middle}>
        {children}
      </Stack>
      {column({ name: opponent })}
    </Stack>
  );
}

const styles = StyleSheet.create({ middle: { minHeight: CREST_SIZE, maxWidth: '45%' } });
