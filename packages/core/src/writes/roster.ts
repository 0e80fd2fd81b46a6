import { z } from 'zod';

import { answerOf } from '../model/attendance';
import {
  managesTeam,
  membershipRow,
  playerFields,
  role,
  type Membership,
} from '../model/membership';
import type { TeamPatch, TeamState } from '../model/teamState';
import { refuse } from '../refusal';
import { editFields } from './latestWins';
import { requireMember } from './lookups';
import { defineRule, noBody, noReply, withDefaults, type Needs } from './rule';
import { fillPlaces, withoutMember } from './waitlist';

export function newMembership(
  given: Pick<Membership, 'id' | 'teamId' | 'playerName' | 'joinedAt'>,
): Membership {
  return {
    userId: null,
    shirtNumber: null,
    position: null,
    photoUrl: null,
    role: 'player',
    active: true,
    removed: false,
    formerIds: [],
    ...given,
  };
}

export const addPlayer = defineRule({
  route: 'POST /teams/:teamId/memberships',
  role: 'manager',
  creates: 'memberships',
  body: playerFields.partial({ shirtNumber: true, position: true, photoUrl: true }),
  reply: membershipRow,
  needs: ({ id }) => ({ memberships: [id] }),
  apply({ team }, { id, body, now }) {
    const member = withDefaults(
      newMembership({ id, teamId: team.id, playerName: body.playerName, joinedAt: now }),
      body,
    );
    return { patch: { memberships: [member] }, reply: member };
  },
});

/** Withdraws someone from the matches to come, so that their places go to those waiting. */
export function releasePlaces(
  state: TeamState,
  membershipId: string,
  now: string,
): TeamPatch['attendance'] {
  const released = Object.values(state.matches).flatMap(match => {
    const answers = state.attendance[match.id] ?? [];
    if (match.startsAt <= now || match.status === 'finished' || !answerOf(answers, membershipId))
      return [];
    return [[match.id, fillPlaces(withoutMember(answers, membershipId), match, now)] as const];
  });
  return Object.fromEntries(released);
}

export const departureNeeds = (id: string): Needs => ({
  memberships: 'all',
  matchesAnsweredBy: id,
  attendance: true,
});

export function isOnlyManager(memberships: TeamState['memberships'], member: Membership): boolean {
  return managesTeam(member) && Object.values(memberships).filter(managesTeam).length === 1;
}

/** Someone who left comes back only by their own choice. */
export function canRestore(member: Membership): boolean {
  return !member.active && (member.removed || member.userId === null);
}

function withPresence(
  member: Membership,
  active: boolean | undefined,
  isSelf: boolean,
): Membership {
  if (active === false) return { ...member, active, removed: !isSelf, role: 'player' };
  if (!active || member.active) return member;
  if (!canRestore(member)) refuse('member_left');
  return { ...member, active, removed: false };
}

/** Players edit their own details and may leave; everything else is a manager's. */
export const editMember = defineRule({
  route: 'PATCH /teams/:teamId/memberships/:id',
  role: 'player',
  body: playerFields.extend({ role, active: z.boolean() }).partial(),
  reply: membershipRow,
  needs: ({ id, body }) =>
    body.active === false ? departureNeeds(id) : { memberships: body.role ? 'all' : [id] },
  apply(state, { id, body: { role: newRole, active, ...details }, actor, now, updatedAt }) {
    const before = requireMember(state, id);
    const isSelf = before.id === actor.id;
    if (actor.role !== 'manager' && (!isSelf || newRole === 'manager')) refuse('managers_only');

    const { row, overtaken } = editFields(before, details, updatedAt);
    const member = withPresence({ ...row, role: newRole ?? row.role }, active, isSelf);
    if (newRole === 'manager' && !managesTeam(member)) refuse('manager_needs_account');
    if (isOnlyManager(state.memberships, before) && !managesTeam(member)) refuse('last_manager');

    const attendance = active === false ? releasePlaces(state, member.id, now) : undefined;
    return { patch: { memberships: [member], attendance }, reply: member, overtaken };
  },
});

/** Removes a member, or leaves the team. Their name and figures stay in its history. */
export const removeMember = defineRule({
  route: 'DELETE /teams/:teamId/memberships/:id',
  role: 'player',
  body: noBody,
  reply: noReply,
  needs: ({ id }) => departureNeeds(id),
  apply: (state, attempt) => ({
    patch: editMember.apply(state, { ...attempt, body: { active: false } }).patch,
    reply: null,
  }),
});
