import { z } from 'zod';

import { id as rowId, wholeNumber } from '../model/fields';
import { LIMITS } from '../model/limits';
import { matchRow, MAX_SCORE, playerStat, type Match, type PlayerStat } from '../model/match';
import { byMembershipId, type TeamState } from '../model/teamState';
import { refuse } from '../refusal';
import { isOvertaken, stamped } from './latestWins';
import { namedMember, requireMatch } from './lookups';
import { defineRule } from './rule';

export function goalsAssigned(playerStats: { goals?: number }[]): number {
  return playerStats.reduce((sum, { goals = 0 }) => sum + goals, 0);
}

/** Two players who were merged while the result was queued have their rows added together. */
function rowPerPlayer(state: TeamState, given: PlayerStat[]): PlayerStat[] {
  if (new Set(given.map(stat => stat.membershipId)).size < given.length) refuse('player_twice');
  const rows = new Map<string, PlayerStat>();
  for (const stat of given) {
    const { id } = namedMember(state, stat.membershipId, 'playerStats');
    const { goals = 0, assists = 0 } = rows.get(id) ?? {};
    rows.set(id, { membershipId: id, goals: goals + stat.goals, assists: assists + stat.assists });
  }
  return [...rows.values()].sort(byMembershipId);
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

    const playerStats = rowPerPlayer(state, body.playerStats);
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
