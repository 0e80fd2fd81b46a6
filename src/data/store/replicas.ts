import { createAction, type Action } from '@reduxjs/toolkit';
import { applyChanges, type Replica, type TeamChanges } from '@turnout/core/sync/changes';

export type Replicas = { byTeam: Record<string, Replica> };

export const changesArrived = createAction<{ teamId: string; changes: TeamChanges }>(
  'replicas/changesArrived',
);
export const teamForgotten = createAction<string>('replicas/teamForgotten');

// A plain reducer: Immer would walk and freeze every row of a first sync.
export function replicasReducer(state: Replicas = { byTeam: {} }, action: Action): Replicas {
  if (changesArrived.match(action)) {
    const { teamId, changes } = action.payload;
    const replica = applyChanges(state.byTeam[teamId], changes);
    return replica ? { byTeam: { ...state.byTeam, [teamId]: replica } } : state;
  }
  if (teamForgotten.match(action)) {
    return {
      byTeam: Object.fromEntries(
        Object.entries(state.byTeam).filter(([id]) => id !== action.payload),
      ),
    };
  }
  return state;
}
