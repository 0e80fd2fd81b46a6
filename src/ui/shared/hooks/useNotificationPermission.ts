import type { PermissionState } from '@domain/device';
import { useCallback, useEffect, useState } from 'react';

import { useOnForeground } from './useOnForeground';
import { useServices } from './useRuntime';

/** `unavailable` in a build with no PushGateway. */
type State = PermissionState | 'checking' | 'unavailable';

/** Whether this phone may notify, read again whenever the app comes to the foreground. */
export function useNotificationPermission() {
  const { push, device } = useServices();
  const { check, request, openSystemSettings } = device.notificationPermission;
  const [permission, setPermission] = useState<State>(push ? 'checking' : 'unavailable');

  const read = useCallback(() => {
    if (push) check().then(setPermission, () => setPermission('unavailable'));
  }, [push, check]);
  useEffect(read, [read]);
  useOnForeground(read);

  const ask = useCallback(async () => setPermission(await request()), [request]);

  // The system asks only once. After a refusal, only its settings can change the answer.
  return { permission, turnOn: permission === 'refused' ? openSystemSettings : ask };
}
