import type { Replica, TeamChanges } from '@turnout/core/sync/changes';

import { failureOf, type ApiClient } from '../api/apiClient';
import { isUnsent } from '../store/outboxState';
import { changesArrived, teamForgotten } from '../store/replicas';
import type { UserStore } from '../store/userStore';
import type { Outbox } from './outbox';

/** Two pulls of one team can overlap, and the slower must not undo the faster. */
function isNews(
  changes: TeamChanges,
  asked: Replica | undefined,
  held: Replica | undefined,
): boolean {
  if (held === asked) return true;
  const leavesNoGap = changes.full || (asked?.revision ?? 0) <= (held?.revision ?? 0);
  return held?.epoch === changes.epoch && held.revision < changes.revision && leavesNoGap;
}

/** Returns the function that brings one team's replica up to date, or forgets a team that is gone. */
export function createPuller(api: ApiClient, store: UserStore, outbox: Outbox) {
  return async (
    teamId: string,
    { wait = 0, signal }: { wait?: number; signal?: AbortSignal } = {},
  ) => {
    const replica = () => store.getState().replicas.byTeam[teamId];
    const accepted = () =>
      store.getState().outbox.writes.filter(write => write.teamId === teamId && !isUnsent(write));
    const [asked, acceptedBefore] = [replica(), accepted()];
    const cursor = asked ? `since=${asked.revision}&epoch=${asked.epoch}` : 'since=0';
    try {
      const { status, body: changes } = await api.send<TeamChanges>({
        method: 'GET',
        path: `/teams/${teamId}/changes?${cursor}&wait=${wait}`,
        signal,
      });
      if (status === 200 && isNews(changes, asked, replica()))
        store.dispatch(changesArrived({ teamId, changes }));
    } catch (error) {
      if (failureOf(error)?.code !== 'not_found') throw error;
      store.dispatch(teamForgotten(teamId));
    }

    // What was accepted before asking is in the answer, even if a restored backup lowered the revision.
    const reached = replica()?.revision ?? Infinity;
    const settled = accepted().filter(
      write => acceptedBefore.includes(write) || (write.revision ?? 0) <= reached,
    );
    if (settled.length > 0) await outbox.settle(settled.map(write => write.key));
  };
}

export type Pull = ReturnType<typeof createPuller>;
