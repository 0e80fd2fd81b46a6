import { createSignedInClient } from '../api/signedInClient';
import { selectUnsentCount } from '../store/selectors';
import type { Runtime } from './runtime';
import type { Session } from './session';

/** Tries to send all that the server does not have yet. False if something stays behind. */
export async function sendEverything({ store, sendOutbox, syncAccount }: Session) {
  await Promise.allSettled([sendOutbox(), store.getState().memory.accountEdits && syncAccount()]);
  const state = store.getState();
  return selectUnsentCount(state) === 0 && !state.outbox.isUnreadable && !state.memory.accountEdits;
}

/** Forgets the user on this phone, and only then tells the server, so that a bad signal holds nobody up. */
export async function leaveAccount({ services, clock, publicApi, signOut }: Runtime) {
  const { vault } = services.device;
  const tokens = await vault.read().catch(() => null);
  await signOut();
  if (!tokens) return;
  const lastWord = createSignedInClient(publicApi, {
    userId: tokens.userId,
    vault: { ...vault, read: async () => tokens },
    now: clock.now,
    isOpen: () => false,
    onSignedOut() {},
  });
  void lastWord.call('POST', '/auth/logout').catch(() => {});
}
