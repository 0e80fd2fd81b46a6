import type { Connectivity } from '@domain/device';
import { POLL_WAIT_SECONDS } from '@turnout/core/sync/changes';
import { MINUTE, SECOND } from '@turnout/core/time/instants';

import type { DeviceStore } from '../store/deviceStore';
import { selectOpenTeam } from '../store/selectors';
import type { UserStore } from '../store/userStore';
import { watch } from '../store/watch';
import type { Pull } from './puller';
import { createRoutine } from './routine';

type Parts = {
  connectivity: Connectivity;
  deviceStore: DeviceStore;
  store: UserStore;
  pull: Pull;
  sendOutbox(signal: AbortSignal): Promise<void>;
  syncAccount(): Promise<void>;
};

/** Decides when to sync. Returns the function that stops it. */
export function startSyncing({
  connectivity,
  deviceStore,
  store,
  pull,
  sendOutbox,
  syncAccount,
}: Parts) {
  const openTeamId = () => selectOpenTeam(store.getState())?.team.id;

  const sending = createRoutine(sendOutbox, { longestBackoffMs: MINUTE });
  const account = createRoutine(syncAccount, { restMs: MINUTE, longestBackoffMs: MINUTE });
  const polling = createRoutine(
    async signal => {
      const teamId = openTeamId();
      if (teamId) await pull(teamId, { wait: POLL_WAIT_SECONDS, signal });
      else polling.stop();
    },
    { restMs: 0, longestBackoffMs: POLL_WAIT_SECONDS * SECOND },
  );
  const routines = [sending, account, polling];

  const stops = [
    // A request that left on the earlier network would hang until it timed out.
    connectivity.onReconnect(() => routines.forEach(routine => routine.restart())),
    watch(
      deviceStore,
      state => state.isOffline,
      isOffline => isOffline || sending.wake(),
    ),
    watch(store, state => state.outbox.writes.at(-1)?.key, sending.wake),
    watch(
      store,
      state => state.memory.accountEdits,
      edits => edits && account.wake(),
    ),
    watch(store, openTeamId, polling.restart),
    ...routines.map(routine => routine.stop),
  ];
  routines.forEach(routine => routine.restart());
  return () => stops.forEach(stop => stop());
}
