import { z } from 'zod';

import type { User } from '../model/account';
import { id as rowId } from '../model/fields';
import { inviteCode } from '../model/inviteCode';
import { LIMITS } from '../model/limits';
import { membershipRow, type Membership } from '../model/membership';
import { SPORT_TRAITS } from '../model/sports';
import { teamFields, teamRow, type Team } from '../model/team';
import { membershipOfUser, type TeamState } from '../model/teamState';
import { refuse } from '../refusal';
import { editFields } from './latestWins';
import { newMembership } from './roster';
import { defineRule, withDefaults } from './rule';

export const DEFAULT_TEAM_COLOR = '#047857';

export const newTeamBody = teamFields
  .partial({ minPlayers: true, maxPlayers: true, crestUrl: true, color: true, paymentNote: true })
  .extend({ id: rowId.optional() });

export function newTeam(
  body: z.output<typeof newTeamBody>,
  made: Pick<Team, 'id' | 'inviteCode' | 'createdBy'>,
): Team {
  const { minPlayers } = SPORT_TRAITS[body.sport];
  const defaults = {
    minPlayers,
    maxPlayers: null,
    crestUrl: null,
    color: DEFAULT_TEAM_COLOR,
    paymentNote: '',
    premiumUntil: null,
  };
  return withDefaults<Team>({ ...body, ...defaults, ...made }, body);
}

export const joinBody = z.object({ code: inviteCode });
export const joinReply = z.object({ team: teamRow, membership: membershipRow });

type Joining = { user: Pick<User, 'id' | 'displayName'>; newId: string; now: string };

/** The user's membership after joining, given all the team's. The first to join manages the team. */
export function joinTeam(state: TeamState, { user, newId, now }: Joining): Membership {
  const known = membershipOfUser(state, user.id);
  if (known?.removed) refuse('removed_from_team');
  if (known) return known.active ? known : { ...known, active: true };

  const size = Object.keys(state.memberships).length;
  if (size >= LIMITS.memberships) refuse('too_many_memberships', { limit: LIMITS.memberships });
  const member = newMembership({
    id: newId,
    teamId: state.team.id,
    playerName: user.displayName,
    joinedAt: now,
  });
  return { ...member, userId: user.id, role: size === 0 ? 'manager' : 'player' };
}

export const editTeam = defineRule({
  route: 'PATCH /teams/:teamId',
  role: 'manager',
  body: teamFields.partial(),
  reply: teamRow,
  needs: ({ body }) => ({ anyExpense: body.currency !== undefined }),
  apply(state, { body, updatedAt }) {
    const { row: team, overtaken } = editFields(state.team, body, updatedAt);
    if (team.currency !== state.team.currency && Object.keys(state.expenses).length > 0)
      refuse('currency_in_use');
    return { patch: { team }, reply: team, overtaken };
  },
});
