import { standingOf, type Answer } from '../model/attendance';
import type { Match } from '../model/match';

/**
 * Gives free places to those who have waited longest. Nobody loses a place that they hold, and from
 * kick-off nobody gains one, since they would count as having played.
 */
export function fillPlaces(
  answers: Answer[],
  { maxPlayers, startsAt }: Match,
  now: string,
): Answer[] {
  if (now >= startsAt) return answers;
  let free =
    (maxPlayers ?? Infinity) - answers.filter(answer => standingOf(answer) === 'going').length;
  return answers.map(answer =>
    standingOf(answer) === 'waiting' && free-- > 0 ? { ...answer, waitlisted: false } : answer,
  );
}

/** Puts a member's new answer last in the order, in place of their earlier one. */
export function joinQueue(answers: Answer[], answer: Answer): Answer[] {
  const place = Math.max(0, ...answers.map(other => other.place ?? 0)) + 1;
  return [...withoutMember(answers, answer.membershipId), { ...answer, place }];
}

export function withoutMember(answers: Answer[], membershipId: string): Answer[] {
  return answers.filter(answer => answer.membershipId !== membershipId);
}

/** Changes a member's answer where it stands in the order. */
export function amendAnswer(
  answers: Answer[],
  membershipId: string,
  changes: Partial<Answer>,
): Answer[] {
  return answers.map(answer =>
    answer.membershipId === membershipId ? { ...answer, ...changes } : answer,
  );
}
