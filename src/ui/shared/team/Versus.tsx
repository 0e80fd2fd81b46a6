import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { usePalette } from '../theme/theme';
import { Crest, type Side } from './Crest';
import { Shield } from './Shield';

const CREST_SIZE = 58;
const RIM = 3;
const LONG_NAME = 24;

/** The white rim keeps a green shield from vanishing into the hero's green. */
function RimmedCrest({ side }: { side: Side }) {
  return (
    <View style={styles.rimmed}>
      <View style={StyleSheet.absoluteFill}>
        <Shield name="" color={usePalette().onHero} size={CREST_SIZE} />
      </View>
      <Crest side={side} size={CREST_SIZE - 2 * RIM} />
    </View>
  );
}

/** The children stand between the two sides: a time, a score or "vs". */
type VersusProps = { team: Side; opponent: string; isOnHero?: boolean; children: ReactNode };

export function Versus({ team, opponent, isOnHero, children }: VersusProps) {
  const sideWidth = isOnHero ? '40%' : '32%';
  const hasLongName = Math.max(team.name.length, opponent.length) > LONG_NAME;
  const rival = { name: opponent };
  return (
    <Stack gap="xs">
      <Stack row justify="space-between">
        <Stack align="center" style={[styles.side, { width: sideWidth }]}>
          <Crest side={team} size={CREST_SIZE} isOnHero={isOnHero} />
        </Stack>
        <Stack align="center" style={styles.middle}>
          {children}
        </Stack>
        <Stack align="center" style={[styles.side, { width: sideWidth }]}>
          {isOnHero ? <RimmedCrest side={rival} /> : <Crest side={rival} size={CREST_SIZE} />}
        </Stack>
      </Stack>
      {/* In a row of their own, so that long names can spread under what stands in the middle. */}
      <Stack row align="flex-start" justify="space-between">
        {[team, rival].map(({ name }, index) => (
          <Text
            key={index}
            variant={hasLongName ? 'meta' : 'button'}
            tone={isOnHero ? 'onHero' : 'text'}
            centered
            style={[styles.name, { minWidth: sideWidth }]}
          >
            {name}
          </Text>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  rimmed: { padding: RIM },
  side: { flexShrink: 1 },
  middle: { maxWidth: '55%' },
  name: { maxWidth: '48%' },
});
