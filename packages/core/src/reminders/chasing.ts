import { z } from 'zod';

import { turnoutOf } from '../model/attendance';
import type { Membership } from '../model/membership';
import type { TeamState } from '../model/teamState';
import { refuse } from '../refusal';
import { phaseOf } from '../schedule/phase';
import { HOUR, shift } from '../time/instants';
import { requireMatch } from '../writes/lookups';

const NUDGE_PAUSE = 6 * HOUR;

export const nudgeReply = z.object({
  unanswered: z.int(),
  reached: z.int().describe('How many of them get the mail'),
});
export type NudgeReply = z.infer<typeof nudgeReply>;

type Nudge = { matchId: string; managerId: string; lastNudgedAt?: string; now: string };

/** Whom a manager's nudge is for. Refuses one that comes too late, or too soon after the last. */
export function membersToNudge(
  state: TeamState,
  { matchId, managerId, lastNudgedAt, now }: Nudge,
): Membership[] {
  if (phaseOf(requireMatch(state, matchId), now) !== 'upcoming') refuse('match_not_open');
  if (lastNudgedAt && now < shift(lastNudgedAt, NUDGE_PAUSE)) refuse('nudged_recently');
  const { noAnswer } = turnoutOf(state.memberships, state.attendance[matchId]);
  return noAnswer.filter(member => member.id !== managerId);
}
