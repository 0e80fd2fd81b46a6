import type { Services } from '@domain/services';
import type { SignIn } from '@turnout/core/model/account';

import { createApiClient } from '../api/apiClient';
import { createDeviceStore, offlineChanged, preferencesChanged } from '../store/deviceStore';
import { createTurns, rehydrate, userKeyPrefix } from '../store/persistence';
import { createClock } from './clock';
import { openSession, type Session } from './session';

/** Reads back what the phone has stored, and keeps the session of whoever is signed in. */
export async function startRuntime(services: Services) {
  const { backend, device } = services;
  const inTurn = createTurns();
  const deviceStore = createDeviceStore(device.storage);
  const persistor = await rehydrate(deviceStore);
  const clock = createClock(device.systemTime, deviceStore);
  const publicApi = createApiClient(backend, clock, isReachable => {
    if (deviceStore.getState().isOffline === isReachable)
      deviceStore.dispatch(offlineChanged(!isReachable));
  });
  let session: Session | undefined;

  /** Removes the user's keys that start with `discarded`. */
  function endSession(discarded: string) {
    const ended = session;
    return inTurn(async () => {
      if (!ended || ended !== session) return;
      await ended.close();
      session = undefined;
      deviceStore.dispatch(preferencesChanged({ user: null }));
      const keys = await device.storage.getAllKeys().catch(() => []);
      const removals = keys
        .filter(key => key.startsWith(userKeyPrefix(ended.userId) + discarded))
        .map(key => device.storage.removeItem(key));
      await Promise.allSettled([
        ...removals,
        device.vault.clear(),
        device.pictures.clear(),
        persistor.flush(),
      ]);
    });
  }

  // A sign-out that the server forces keeps the outbox for when that user is back.
  const surroundings = {
    device,
    deviceStore,
    clock,
    publicApi,
    onSignedOut: () => void endSession('cache'),
  };

  const { user: storedUser } = deviceStore.getState().preferences;
  if (storedUser) session = await openSession(storedUser.id, surroundings);
  // On iOS the keychain outlives an uninstall.
  else void inTurn(() => device.vault.clear().catch(() => {}));

  return {
    services,
    deviceStore,
    clock,
    /** For the routes that need no sign-in. */
    publicApi,
    /** Changes together with `preferences.user`. */
    currentSession: () => session,

    async signIn({ user, accessToken, refreshToken }: SignIn) {
      if (session?.userId !== user.id) await endSession('cache');
      await inTurn(async () => {
        // Closed first, or a refresh of its own could overwrite the new tokens.
        await session?.close();
        await device.vault.write({ userId: user.id, accessToken, refreshToken });
        session = await openSession(user.id, surroundings);
        deviceStore.dispatch(preferencesChanged({ user }));
        await persistor.flush();
      });
    },

    /** Forgets the user on this phone, their outbox included. */
    signOut: () => endSession(''),
  };
}

export type Runtime = Awaited<ReturnType<typeof startRuntime>>;
