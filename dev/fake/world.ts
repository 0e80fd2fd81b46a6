import type { BackendReply, BackendRequest } from '@domain/backend';
import type { User } from '@turnout/core/model/account';
import type { Role } from '@turnout/core/model/membership';
import {
  applyPatch,
  membershipOfUser,
  type TeamPatch,
  type TeamState,
} from '@turnout/core/model/teamState';
import { refuse } from '@turnout/core/refusal';

/** `history[n]` is the team at revision n. */
export type FakeTeam = { state: TeamState; history: TeamState[]; polls: Set<() => void> };

/** All that the fake knows. */
export function createWorld(address: string, clock: () => string) {
  const accounts = new Map<string, { user: User; password?: string }>();
  const userIdsByToken = new Map<string, string>();
  const teams = new Map<string, FakeTeam>();

  return {
    address,
    clock,
    epoch: crypto.randomUUID(),
    accounts,
    userIdsByToken,
    teams,

    accountOf: (token: string) =>
      accounts.get(userIdsByToken.get(token) ?? '') ?? refuse('signed_out'),

    teamOfMatch: (matchId: string) =>
      [...teams.values()].find(({ state }) => matchId in state.matches),

    /** A team with the user's membership of it, refused as the server would. */
    enter(team: FakeTeam | undefined, userId: string, role: Role = 'player') {
      const member = team && membershipOfUser(team.state, userId);
      if (!team || !member?.active) return refuse('not_found');
      return role === 'manager' && member.role !== 'manager'
        ? refuse('managers_only')
        : { team, member };
    },

    /** Gives the new revision. */
    save(team: FakeTeam, patch: TeamPatch): number {
      team.history.push(team.state);
      team.state = applyPatch(team.state, patch);
      team.polls.forEach(wake => wake());
      return team.history.length;
    },
  };
}

export type World = ReturnType<typeof createWorld>;

/** `user` refuses with 401 when it is read without a sign-in. */
export type FakeRequest = BackendRequest & {
  teamId: string;
  id: string;
  query: Record<string, string>;
  token: string;
  readonly user: User;
};

type FakeReply = Partial<BackendReply>;

/** By method and path, as in `GET /teams/:teamId`. */
export type FakeRoutes = Record<string, (request: FakeRequest) => FakeReply | Promise<FakeReply>>;
