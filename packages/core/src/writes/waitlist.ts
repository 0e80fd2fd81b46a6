import { standingOf, type Answer } from '../model/attendance';

/** Gives free places to those who have waited longest. Nobody loses a place that they hold. */
export function fillPlaces(answers: Answer[], maxPlayers: number | null): Answer[] {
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
