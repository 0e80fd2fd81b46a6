import type { Device } from '@domain/device';
import { refuse } from '@turnout/core/refusal';

import { clientOver, type ApiClient } from '../api/apiClient';
import { createSignedInClient } from '../api/signedInClient';
import type { DeviceStore } from '../store/deviceStore';
import { memorised, type AccountEdits } from '../store/memory';
import { rehydrate } from '../store/persistence';
import { createUserStore } from '../store/userStore';
import { createAccountSync } from '../sync/accountSync';
import { createOutbox } from '../sync/outbox';
import { createPuller } from '../sync/puller';
import { startSyncing } from '../sync/scheduler';
import { createSender } from '../sync/sender';
import { createWriter } from '../sync/writer';
import type { Clock } from './clock';

type Surroundings = {
  device: Device;
  deviceStore: DeviceStore;
  clock: Clock;
  publicApi: ApiClient;
  onSignedOut(): void;
};

/** Everything that works for one signed-in user, with their cache and outbox read back. */
export async function openSession(
  userId: string,
  { device, deviceStore, clock, publicApi, onSignedOut }: Surroundings,
) {
  let isOpen = true;
  let stopSyncing: (() => void) | undefined;

  const signedIn = createSignedInClient(publicApi, {
    userId,
    vault: device.vault,
    now: clock.now,
    isOpen: () => isOpen,
    onSignedOut,
  });
  // A reply that outlives the session must not be stored over what the next one has written.
  const api = clientOver(request =>
    signedIn.send<never>(request).finally(() => isOpen || refuse('signed_out')),
  );

  const store = createUserStore(device.storage, userId);
  const outbox = createOutbox(device.storage, store);
  const [persistor] = await Promise.all([rehydrate(store), outbox.read()]);

  const pull = createPuller(api, store, outbox);
  const sendOutbox = createSender(api, store, outbox);
  const syncAccount = createAccountSync(api, deviceStore, store, pull);

  /** The app syncs only while it is on screen. */
  function setVisible(isVisible: boolean) {
    stopSyncing?.();
    const { connectivity } = device;
    stopSyncing =
      isVisible && isOpen
        ? startSyncing({ connectivity, deviceStore, store, pull, sendOutbox, syncAccount })
        : undefined;
  }

  return {
    userId,
    api,
    store,
    outbox,
    pull,
    sendOutbox,
    syncAccount,
    setVisible,
    ...createWriter({ api, clock, store, outbox, pull, sendOutbox, newId: device.newId }),

    /** Resolves once the cache and the memory have been handed to storage. */
    flush: () => persistor.flush(),

    /** Fetches a team that the phone does not hold yet. */
    async openTeam(teamId: string) {
      if (!store.getState().replicas.byTeam[teamId]) await pull(teamId);
      store.dispatch(memorised({ openTeamId: teamId }));
    },

    /** Shows at once, and reaches the server with the next sync. */
    editAccount(edits: AccountEdits) {
      store.dispatch(
        memorised({ accountEdits: { ...store.getState().memory.accountEdits, ...edits } }),
      );
    },

    async close() {
      isOpen = false;
      setVisible(false);
      persistor.pause();
      await Promise.all([persistor.flush(), outbox.idle()]);
    },
  };
}

export type Session = Awaited<ReturnType<typeof openSession>>;
