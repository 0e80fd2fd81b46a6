import { z } from 'zod';

import { matchRow, type Match } from '../model/match';
import { refuse } from '../refusal';
import { editFields, mergeFields } from './latestWins';
import { requireMatch } from './lookups';
import { defineRule, type Rule } from './rule';
import { followersOf, scope } from './series';

function announced(before: Match, after: Match): Match {
  return after.status === before.status
    ? after
    : { ...after, sequence: before.sequence + 1, movedFrom: null };
}

function statusRule(route: Rule['route'], status: 'scheduled' | 'cancelled') {
  return defineRule({
    route,
    role: 'manager',
    body: z.object({ scope }),
    reply: matchRow,
    needs: ({ id, body }) => ({ match: id, series: body.scope === 'following' }),
    apply(state, { id, body, updatedAt }) {
      const before = requireMatch(state, id);
      if (before.status === 'finished') {
        return status === 'cancelled' ? refuse('match_finished') : { patch: {}, reply: before };
      }
      const match = announced(before, editFields(before, { status }, updatedAt).row);
      const followers = followersOf(state, before, body.scope).map(follower =>
        announced(follower, mergeFields(follower, { status }, updatedAt).row),
      );
      return { patch: { matches: [match, ...followers] }, reply: match };
    },
  });
}

export const cancelMatch = statusRule('POST /matches/:id/cancel', 'cancelled');
export const reinstateMatch = statusRule('POST /matches/:id/reinstate', 'scheduled');
