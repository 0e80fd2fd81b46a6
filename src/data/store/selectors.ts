import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { applyPatch, membershipOfUser, type TeamState } from '@turnout/core/model/teamState';
import type { Replica } from '@turnout/core/sync/changes';
import { applyWrite } from '@turnout/core/writes/rulebook';

import { isUnsent, type QueuedWrite } from './outboxState';
import type { UserState } from './userStore';

const laidOver = weakMapMemoize(
  (state: TeamState, write: QueuedWrite, userId: string): TeamState => {
    const me = membershipOfUser(state, userId);
    try {
      return me ? applyPatch(state, applyWrite(state, write, me, write.updatedAt).patch) : state;
    } catch {
      // It no longer applies here. Whether it is refused is for the server to say.
      return state;
    }
  },
);

function withOutbox(
  { state, revision }: Replica,
  writes: QueuedWrite[],
  userId: string,
): TeamState {
  return writes
    .filter(write => write.teamId === state.team.id && (write.revision ?? Infinity) > revision)
    .reduce((view, write) => laidOver(view, write, userId), state);
}

/** Each of the user's teams as they see it: the replica with the outbox laid over it. */
export const selectTeamStates = createSelector(
  [
    (state: UserState) => state.replicas.byTeam,
    (state: UserState) => state.outbox.writes,
    (state: UserState) => state.userId,
  ],
  (replicas, writes, userId) =>
    Object.values(replicas).map(replica => withOutbox(replica, writes, userId)),
);

export function selectTeamState(
  state: UserState,
  teamId: string | undefined,
): TeamState | undefined {
  return selectTeamStates(state).find(({ team }) => team.id === teamId);
}

export const selectOpenTeam = (state: UserState) => selectTeamState(state, state.memory.openTeamId);

export const selectUnsentCount = (state: UserState) => state.outbox.writes.filter(isUnsent).length;
