import { z } from 'zod';

import { id as rowId, wholeNumber } from '../model/fields';
import { LIMITS } from '../model/limits';
import { matchRow, MAX_SCORE, playerStat, type Match } from '../model/match';
import { byMembershipId } from '../model/teamState';
import { refuse } from '../refusal';
import { isOvertaken, stamped } from './latestWins';
import { namedMember, requireMatch } from './lookups';
import { defineRule } from './rule';

export function goalsAssigned(playerStats: { goals: number }[]): number {
  return playerStats.reduce((sum, { goals }) => sum + goals, 0);
}

export const recordResult = defineRule({
  route: 'POST /matches/:id/result',
  role: 'manager',
  body: z.object({
    teamScore: wholeNumber(0, MAX_SCORE),
    opponentScore: wholeNumber(0, MAX_SCORE),
    playerStats: z.array(playerStat).max(LIMITS.memberships).default([]),
    playerOfMatchId: rowId.nullish(),
  }),
  reply: matchRow,
  needs: ({ id, body }) => ({
    match: id,
    memberships: body.playerStats.map(stat => stat.membershipId).concat(body.playerOfMatchId ?? []),
  }),
  apply(state, { id, body, updatedAt }) {
    const before = requireMatch(state, id);
    if (before.status === 'cancelled') refuse('match_cancelled');

    const playerStats = body.playerStats
      .map(stat => ({
        ...stat,
        membershipId: namedMember(state, stat.membershipId, 'playerStats').id,
      }))
      .sort(byMembershipId);
    if (new Set(playerStats.map(stat => stat.membershipId)).size < playerStats.length)
      refuse('player_twice');
    const assigned = goalsAssigned(playerStats);
    if (assigned > body.teamScore)
      refuse('goals_exceed_score', { assigned, score: body.teamScore });
    const playerOfMatchId = body.playerOfMatchId
      ? namedMember(state, body.playerOfMatchId, 'playerOfMatchId').id
      : null;

    // A result is replaced whole, so it counts as one field.
    if (isOvertaken(before, 'result', updatedAt)) refuse('overtaken');
    const match = stamped<Match>(
      { ...before, ...body, playerStats, playerOfMatchId, status: 'finished' },
      'result',
      updatedAt,
    );
    return { patch: { matches: [match] }, reply: match };
  },
});
