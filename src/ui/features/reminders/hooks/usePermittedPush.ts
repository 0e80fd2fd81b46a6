import type { PushGateway } from '@domain/pushGateway';
import { useNotificationPermission } from '@ui/shared/hooks/useNotificationPermission';
import { useServices } from '@ui/shared/hooks/useRuntime';
import { useUserState } from '@ui/shared/hooks/useSession';
import { useEffect } from 'react';

/** The gateway, once it may notify. Asks on the first Going, when there is something to remind of. */
export function usePermittedPush(): PushGateway | undefined {
  const { push } = useServices();
  const { permission, turnOn } = useNotificationPermission();
  const isTimeToAsk = useUserState(
    ({ outbox }) =>
      permission === 'unasked' &&
      outbox.writes.some(({ kind, body }) => kind === 'answerMatch' && body.response === 'going'),
  );

  useEffect(() => {
    if (isTimeToAsk) turnOn().catch(() => {});
  }, [isTimeToAsk, turnOn]);

  return permission === 'granted' ? push : undefined;
}
