import { z } from 'zod';

import { answerOf, attendanceRow, response, standingOf, type Answer } from '../model/attendance';
import { id as rowId, instant } from '../model/fields';
import type { Match } from '../model/match';
import { refuse } from '../refusal';
import { isBigMove } from '../schedule/repeats';
import { namedMember, requireMatch } from './lookups';
import { defineRule } from './rule';
import { amendAnswer, fillPlaces, joinQueue } from './waitlist';

function applied(match: Match, answers: Answer[], membershipId: string) {
  const answer = answerOf(answers, membershipId) ?? refuse('not_found');
  return {
    patch: { attendance: { [match.id]: answers } },
    reply: { matchId: match.id, ...answer },
  };
}

/** Whether an answer that arrives now was given for the kick-off before a move. */
function predatesMove(
  match: Match,
  timeZone: string,
  given: { forStartsAt?: string; updatedAt: string },
) {
  if (match.askedAgainAt === null) return false;
  if (given.forStartsAt)
    return isBigMove({ from: given.forStartsAt, to: match.startsAt }, timeZone);
  return given.updatedAt < match.askedAgainAt;
}

export const answerMatch = defineRule({
  route: 'PUT /matches/:id/attendance',
  role: 'player',
  body: z.object({
    response,
    membershipId: rowId.optional(),
    forStartsAt: instant.optional().describe('The kick-off that was on screen when answering'),
  }),
  reply: attendanceRow,
  needs: ({ id, body }) => ({
    match: id,
    attendance: true,
    memberships: body.membershipId ? [body.membershipId] : undefined,
  }),
  apply(state, { id, body, actor, now, updatedAt }) {
    const match = requireMatch(state, id);
    const named = body.membershipId
      ? namedMember(state, body.membershipId, 'membershipId')
      : undefined;
    const membershipId = named?.id ?? actor.id;
    const hasStarted = now >= match.startsAt;
    if (actor.role !== 'manager' && membershipId !== actor.id) refuse('managers_only');
    if (actor.role !== 'manager' && hasStarted) refuse('rsvp_locked');
    if (named && !named.active && !hasStarted) refuse('unknown_player', { field: 'membershipId' });

    const answers = state.attendance[id] ?? [];
    const earlier = answerOf(answers, membershipId);
    const outdated = predatesMove(match, state.team.timeZone, { ...body, updatedAt });
    const isStanding = standingOf(earlier) !== 'noAnswer';
    const isRepeat = isStanding && earlier?.response === body.response;
    if ((earlier?.updatedAt ?? '') > updatedAt || (outdated && isStanding)) {
      return isRepeat ? applied(match, answers, membershipId) : refuse('overtaken');
    }
    if (isRepeat)
      return applied(match, amendAnswer(answers, membershipId, { updatedAt }), membershipId);

    const waitlisted = body.response === 'going' && !outdated && !hasStarted;
    const queue = joinQueue(answers, {
      membershipId,
      response: body.response,
      waitlisted,
      outdated,
      updatedAt,
    });
    return applied(match, fillPlaces(queue, match, now), membershipId);
  },
});

/** Confirms someone who is waiting, even beyond the cap. */
export const moveUp = defineRule({
  route: 'POST /matches/:id/move-up',
  role: 'manager',
  body: z.object({ membershipId: rowId }),
  reply: attendanceRow,
  needs: ({ id, body }) => ({ match: id, attendance: true, memberships: [body.membershipId] }),
  apply(state, { id, body }) {
    const match = requireMatch(state, id);
    const member = namedMember(state, body.membershipId, 'membershipId');
    const answers = state.attendance[id] ?? [];
    const standing = standingOf(answerOf(answers, member.id));
    if (standing !== 'waiting' && standing !== 'going') refuse('not_waiting');
    return applied(match, amendAnswer(answers, member.id, { waitlisted: false }), member.id);
  },
});
