import { markSeen } from '@data/sync/newsWatch';
import { useServices } from '@ui/shared/hooks/useRuntime';
import { useSession } from '@ui/shared/hooks/useSession';
import { useEffect } from 'react';

import { useAnnouncements } from './useAnnouncements';
import { usePermittedPush } from './usePermittedPush';
import { usePushRegistration } from './usePushRegistration';
import { useScheduledReminders } from './useScheduledReminders';

/** Keeps this phone's notifications in step with the user's teams, and their emails in its language. */
export function useDeviceReminders(openMatch: (matchId: string) => void) {
  const { push } = useServices();
  const { store } = useSession();
  const permitted = usePermittedPush();
  usePushRegistration(permitted);
  useScheduledReminders(permitted);
  useAnnouncements();

  useEffect(
    () =>
      push?.onMessage(({ matchId }) => {
        markSeen(store, event => event.matchId === matchId);
        openMatch(matchId);
      }),
    [push, store, openMatch],
  );
}
