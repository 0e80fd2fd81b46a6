import { managesTeam, type Membership } from '../model/membership';
import type { Team } from '../model/team';
import { findMember, membershipOfUser, type TeamPatch, type TeamState } from '../model/teamState';
import { refuse } from '../refusal';
import { releasePlaces } from './roster';

const byStanding = (a: Membership, b: Membership) =>
  a.joinedAt + a.id < b.joinedAt + b.id ? -1 : 1;

/** Who could take over, the longest-standing first. Undefined unless the user is the last manager. */
function possibleSuccessors(state: TeamState, userId: string): Membership[] | undefined {
  const others = Object.values(state.memberships).filter(
    member => member.active && member.userId !== null && member.userId !== userId,
  );
  return others.some(managesTeam) ? undefined : others.sort(byStanding);
}

/** A team that would lose its last manager. With no candidates, it is deleted. */
export type Handover = { team: Team; candidates: Membership[] };

export function handoversOf(states: TeamState[], userId: string): Handover[] {
  return states.flatMap(state => {
    const candidates = possibleSuccessors(state, userId);
    return candidates ? [{ team: state.team, candidates }] : [];
  });
}

type Departure = { userId: string; successorId?: string; now: string };

/** What deleting an account does to one of its teams. The name and the figures stay in its history. */
export function withoutAccount(
  state: TeamState,
  { userId, successorId, now }: Departure,
): TeamPatch | 'deleteTeam' {
  const member = membershipOfUser(state, userId) ?? refuse('not_found');
  const candidates = possibleSuccessors(state, userId);
  if (candidates?.length === 0) return 'deleteTeam';

  const memberships: Membership[] = [
    { ...member, userId: null, photoUrl: null, role: 'player', active: false },
  ];
  if (candidates) {
    const successor = successorId ? findMember(state, successorId) : candidates[0];
    if (!successor || !candidates.includes(successor)) refuse('manager_needs_account');
    memberships.push({ ...successor, role: 'manager' });
  }
  return {
    memberships,
    attendance: releasePlaces(state, member.id, now),
    ...(state.team.createdBy === userId && { team: { ...state.team, createdBy: null } }),
  };
}
