import type { ReactNode } from 'react';

import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { Crest, type Side } from './Crest';

/** The children stand between the two sides: a time, a score or "vs". */
type VersusProps = { team: Side; opponent: string; isOnHero?: boolean; children: ReactNode };

export function Versus({ team, opponent, isOnHero, children }: VersusProps) {
  const column = (side: Side) => (
    <Stack grow gap="xs">
      <Stack align="center">
        <Crest side={side} size={58} isOnHero={isOnHero && side === team} />
      </Stack>
      <Text variant="button" tone={isOnHero ? 'onHero' : 'text'} centered>
        {side.name}
      </Text>
    </Stack>
  );
  return (
    <Stack row gap="sm" align="flex-start">
      {column(team)}
      <Stack align="center">{children}</Stack>
      {column({ name: opponent })}
    </Stack>
  );
}
