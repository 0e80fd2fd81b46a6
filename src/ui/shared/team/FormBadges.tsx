import { outcomeOf, type FinishedMatch } from '@turnout/core/model/match';

import { Stack } from '../components/Stack';
import { OutcomeBadge } from './OutcomeBadge';

const SHOWN = 5;

/** The last five of matches given newest first. As in a league table, the latest stands last. */
export function FormBadges({ matches }: { matches: FinishedMatch[] }) {
  return (
    <Stack row gap="xs">
      {matches
        .slice(0, SHOWN)
        .reverse()
        .map(match => (
          <OutcomeBadge key={match.id} outcome={outcomeOf(match)} />
        ))}
    </Stack>
  );
}
