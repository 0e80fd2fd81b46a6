import { z } from 'zod';

import { byPlayerName, rosterOf, type Membership } from './membership';

export const response = z.enum(['going', 'notGoing']);
export type Response = z.infer<typeof response>;

/** One member's answer. A match's answers stand in the order in which the server received them. */
export type Answer = {
  membershipId: string;
  response: Response;
  waitlisted: boolean;
  /** Given before the match moved, so it counts as no answer until renewed. */
  outdated: boolean;
  /** Stores the order. Phones are sent the order itself, and neither this nor `updatedAt`. */
  place?: number;
  updatedAt?: string;
};

export const attendanceRow = z.object({
  matchId: z.string(),
  membershipId: z.string(),
  response,
  waitlisted: z.boolean(),
  outdated: z.boolean().describe('Given before the match moved: counts as no answer'),
  updatedAt: z.string().optional(),
});

export type Standing = 'going' | 'waiting' | 'notGoing' | 'noAnswer';

export function standingOf(
  answer: Pick<Answer, 'response' | 'waitlisted' | 'outdated'> | undefined,
): Standing {
  if (!answer || answer.outdated) return 'noAnswer';
  return answer.waitlisted ? 'waiting' : answer.response;
}

export function answerOf(answers: Answer[] | undefined, membershipId: string): Answer | undefined {
  return answers?.find(answer => answer.membershipId === membershipId);
}

export type Turnout = Record<Standing, Membership[]>;

/** The active members by standing: those going or waiting in the order they answered, others by name. */
export function turnoutOf(
  memberships: Record<string, Membership>,
  answers: Answer[] = [],
): Turnout {
  const turnout: Turnout = { going: [], waiting: [], notGoing: [], noAnswer: [] };
  const silent = new Set(rosterOf(memberships));
  for (const answer of answers) {
    const member = memberships[answer.membershipId];
    if (member && !answer.outdated && silent.delete(member))
      turnout[standingOf(answer)].push(member);
  }
  return { ...turnout, notGoing: turnout.notGoing.sort(byPlayerName), noAnswer: [...silent] };
}
