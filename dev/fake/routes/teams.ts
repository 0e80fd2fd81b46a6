import { drawInviteCode } from '@turnout/core/model/inviteCode';
import { byPlayerName } from '@turnout/core/model/membership';
import { emptyTeamState, membershipOfUser } from '@turnout/core/model/teamState';
import { parseInput, refuse } from '@turnout/core/refusal';
import { joinBody, joinTeam, newTeam, newTeamBody } from '@turnout/core/writes/team';

import type { FakeRequest, FakeRoutes, FakeTeam, World } from '../world';

const newInviteCode = () => drawInviteCode(bound => Math.floor(Math.random() * bound));

export function teamRoutes({ teams, enter, save, clock, epoch }: World): FakeRoutes {
  function admit(team: FakeTeam, user: FakeRequest['user']) {
    const membership = joinTeam(team.state, { user, newId: crypto.randomUUID(), now: clock() });
    save(team, { memberships: [membership] });
    return { team: team.state.team, membership };
  }

  return {
    'GET /teams'({ user }) {
      const own = [...teams.values()].filter(
        ({ state }) => membershipOfUser(state, user.id)?.active,
      );
      return {
        body: {
          items: own.map(({ state, history }) => ({
            ...state.team,
            revision: history.length,
            epoch,
          })),
        },
      };
    },
    'POST /teams'({ user, body }) {
      const row = newTeam(parseInput(newTeamBody, body), {
        id: crypto.randomUUID(),
        inviteCode: newInviteCode(),
        createdBy: user.id,
      });
      const madeEarlier = teams.get(row.id)?.state.team;
      if (madeEarlier)
        return madeEarlier.createdBy === user.id
          ? { status: 201, body: madeEarlier }
          : refuse('id_taken');
      const team: FakeTeam = { state: emptyTeamState(row), history: [], polls: new Set() };
      teams.set(row.id, team);
      return { status: 201, body: admit(team, user).team };
    },
    'POST /teams/join'({ user, body }) {
      const { code } = parseInput(joinBody, body);
      const team = [...teams.values()].find(({ state }) => state.team.inviteCode === code);
      return { body: admit(team ?? refuse('code_not_found'), user) };
    },
    'GET /teams/:teamId/memberships'({ user, teamId }) {
      const { memberships } = enter(teams.get(teamId), user.id).team.state;
      return { body: { items: Object.values(memberships).sort(byPlayerName) } };
    },
    'POST /teams/:teamId/invite-code'({ user, teamId }) {
      const { team } = enter(teams.get(teamId), user.id, 'manager');
      save(team, { team: { ...team.state.team, inviteCode: newInviteCode() } });
      return { body: team.state.team };
    },
    'DELETE /teams/:teamId'({ user, teamId }) {
      const { team } = enter(teams.get(teamId), user.id, 'manager');
      teams.delete(teamId);
      save(team, {});
      return { status: 204 };
    },
  };
}
