import { outcomeOf, type FinishedMatch } from '@turnout/core/model/match';

import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { OutcomeBadge } from '../team/OutcomeBadge';
import { scoreText } from './scoreText';

export function FinalScore({ match }: { match: FinishedMatch }) {
  return (
    <Stack row gap="sm">
      <Text variant="figure">{scoreText(match)}</Text>
      <OutcomeBadge outcome={outcomeOf(match)} />
    </Stack>
  );
}
