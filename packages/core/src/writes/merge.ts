import { z } from 'zod';

import { answerOf, standingOf, type Answer } from '../model/attendance';
import { id as rowId } from '../model/fields';
import type { Match } from '../model/match';
import { membershipRow, type Membership } from '../model/membership';
import { byMembershipId, type TeamPatch, type TeamState } from '../model/teamState';
import { sumAmounts } from '../money/cents';
import { refuse } from '../refusal';
import { namedMember, requireMember } from './lookups';
import { defineRule } from './rule';
import { amendAnswer, fillPlaces, withoutMember } from './waitlist';

type Merge = { from: string; into: string };

/** Merging with a former member's account would take a player off the roster unasked. */
const wouldUnseat = (account: Membership, other: Membership) =>
  account.userId !== null && !account.active && other.active;

export function canMerge(a: Membership, b: Membership): boolean {
  const hasTypedName = a.userId === null || b.userId === null;
  return a.id !== b.id && hasTypedName && !wouldUnseat(a, b) && !wouldUnseat(b, a);
}

function mergeProfiles(from: Membership, into: Membership): Membership {
  const pair = [into, from];
  const { userId, role, active, removed, joinedAt } =
    pair.find(member => member.userId !== null) ?? pair.find(member => member.active) ?? into;
  return {
    ...into,
    userId,
    role,
    active,
    removed,
    joinedAt,
    shirtNumber: into.shirtNumber ?? from.shirtNumber,
    position: into.position || from.position,
    photoUrl: into.photoUrl ?? from.photoUrl,
    formerIds: [...into.formerIds, ...from.formerIds, from.id],
  };
}

/** Gives one player's row to the other, adding the two together where both have one. */
function mergeRows<Row extends { membershipId: string }>(
  rows: Row[],
  { from, into }: Merge,
  add: (a: Row, b: Row) => Partial<Row>,
): Row[] {
  const source = rows.find(row => row.membershipId === from);
  if (!source) return rows;
  const target = rows.find(row => row.membershipId === into);
  const merged = { ...source, ...(target && add(source, target)), membershipId: into };
  return [...rows.filter(row => row !== source && row !== target), merged].sort(byMembershipId);
}

/** The later answer stands. Where both say Going, the better place does. */
function standingAnswer(a: Answer, b: Answer): Answer {
  const isIn = (answer: Answer) => ['going', 'waiting'].includes(standingOf(answer));
  if (!isIn(a) || !isIn(b)) return (a.updatedAt ?? '') > (b.updatedAt ?? '') ? a : b;
  if (a.waitlisted !== b.waitlisted) return a.waitlisted ? b : a;
  return (a.place ?? 0) < (b.place ?? 0) ? a : b;
}

function mergeAttendance(
  state: TeamState,
  { from, into }: Merge,
  now: string,
): TeamPatch['attendance'] {
  const merged = Object.values(state.matches).flatMap(match => {
    const answers = state.attendance[match.id] ?? [];
    const [source, target] = [answerOf(answers, from), answerOf(answers, into)];
    if (!source) return [];
    const dropped = target && standingAnswer(source, target) === target ? from : into;
    const kept = amendAnswer(withoutMember(answers, dropped), from, { membershipId: into });
    return [[match.id, fillPlaces(kept, match, now)] as const];
  });
  return Object.fromEntries(merged);
}

function mergeResults(state: TeamState, merge: Merge): Match[] {
  return Object.values(state.matches).flatMap(match => {
    const playerStats = mergeRows(match.playerStats, merge, (a, b) => ({
      goals: a.goals + b.goals,
      assists: a.assists + b.assists,
    }));
    if (match.playerOfMatchId === merge.from)
      return { ...match, playerStats, playerOfMatchId: merge.into };
    return playerStats === match.playerStats ? [] : { ...match, playerStats };
  });
}

function mergeShares(state: TeamState, merge: Merge): TeamPatch['expenses'] {
  return Object.values(state.expenses).flatMap(expense => {
    const shares = mergeRows(expense.shares, merge, (a, b) => ({
      amount: sumAmounts([a.amount, b.amount]),
      paid: sumAmounts([a.paid, b.paid]),
    }));
    return shares === expense.shares ? [] : { ...expense, shares };
  });
}

export const mergeMembers = defineRule({
  route: 'POST /teams/:teamId/memberships/:id/merge',
  role: 'manager',
  body: z.object({ intoMembershipId: rowId }),
  reply: membershipRow,
  needs: ({ id, body }) => ({
    memberships: [id, body.intoMembershipId],
    historyOf: id,
    attendance: true,
  }),
  apply(state, { id, body, now }) {
    const from = requireMember(state, id);
    const into = namedMember(state, body.intoMembershipId, 'intoMembershipId');
    if (id === body.intoMembershipId) refuse('player_twice');
    // Another manager was first, or the reply to this merge was lost.
    if (from.id === into.id) return { patch: {}, reply: into };
    // Only the history of `id` itself is at hand, so an id that was merged away is not followed.
    if (from.id !== id) refuse('not_found');
    if (from.userId !== null && into.userId !== null) refuse('two_accounts');
    if (!canMerge(from, into))
      refuse('unknown_player', { field: into.active ? 'membershipId' : 'intoMembershipId' });

    const merge = { from: from.id, into: into.id };
    const member = mergeProfiles(from, into);
    const patch = {
      memberships: [member],
      deleted: [from.id],
      matches: mergeResults(state, merge),
      attendance: mergeAttendance(state, merge, now),
      expenses: mergeShares(state, merge),
    };
    return { patch, reply: member };
  },
});
