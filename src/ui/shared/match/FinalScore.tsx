import { outcomeOf, type FinishedMatch } from '@turnout/core/model/match';

import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { OutcomeBadge } from '../team/OutcomeBadge';
import { scorelineOf } from './scorelineOf';

export function FinalScore({ match }: { match: FinishedMatch }) {
  return (
    <Stack row gap="sm">
      <Text variant="figure">{scorelineOf(match)}</Text>
      <OutcomeBadge outcome={outcomeOf(match)} />
    </Stack>
  );
}
