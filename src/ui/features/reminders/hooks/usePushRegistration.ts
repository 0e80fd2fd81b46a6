import type { PushGateway } from '@domain/pushGateway';
import { useDeviceState, useRuntime } from '@ui/shared/hooks/useRuntime';
import { useSession } from '@ui/shared/hooks/useSession';
import { useEffect, useRef } from 'react';

/** Registers this phone once it may notify and is online, and unregisters it when the user leaves. */
export function usePushRegistration(permitted: PushGateway | undefined) {
  const { services, currentSession } = useRuntime();
  const { api, userId } = useSession();
  const isOffline = useDeviceState(state => state.isOffline);
  const isRegistered = useRef(false);

  useEffect(() => {
    async function register(push: PushGateway) {
      const address = await push.deviceToken();
      await push.register(address.token);
      await api.call('PUT', '/account/push-token', address);
      isRegistered.current = true;
    }
    if (permitted && !isOffline && !isRegistered.current) register(permitted).catch(() => {});
  }, [permitted, isOffline, api]);

  useEffect(
    () => () => {
      // Screens also unmount after a crash, and the reminders have to outlast that.
      if (currentSession()?.userId !== userId) services.push?.unregister().catch(() => {});
    },
    [services, currentSession, userId],
  );
}
