import type { Runtime } from '@data/session/runtime';
import { preferencesChanged, type DeviceState, type Preferences } from '@data/store/deviceStore';
import { createContext, useCallback, useSyncExternalStore } from 'react';

import { useProvided } from './useProvided';

export const RuntimeContext = createContext<Runtime | null>(null);

export const useRuntime = () => useProvided(RuntimeContext);
export const useServices = () => useRuntime().services;
export const useDevice = () => useServices().device;

export function useDeviceState<Value>(select: (state: DeviceState) => Value): Value {
  const { deviceStore } = useRuntime();
  return useSyncExternalStore(deviceStore.subscribe, () => select(deviceStore.getState()));
}

/** One of this phone's preferences, and the function that sets it. */
export function usePreference<Name extends keyof Preferences>(name: Name) {
  const { dispatch } = useRuntime().deviceStore;
  const value = useDeviceState(state => (state.preferences as Preferences)[name]);
  const set = useCallback(
    (next: Preferences[Name]) => void dispatch(preferencesChanged({ [name]: next })),
    [dispatch, name],
  );
  return [value, set] as const;
}
