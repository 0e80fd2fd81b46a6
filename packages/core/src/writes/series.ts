import { z } from 'zod';

import type { Match } from '../model/match';
import type { TeamState } from '../model/teamState';

export const scope = z.enum(['this', 'following']).optional();
export type Scope = z.infer<typeof scope>;

/** The later matches of a series that "this and following" reaches. Finished ones are left alone. */
export function followersOf(state: TeamState, first: Match, reach: Scope): Match[] {
  if (reach !== 'following' || first.seriesId === null) return [];
  return Object.values(state.matches).filter(
    match =>
      match.seriesId === first.seriesId &&
      match.startsAt > first.startsAt &&
      match.status !== 'finished',
  );
}
