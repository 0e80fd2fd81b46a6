import { AppState, type AppStateStatus } from 'react-native';

/** Gives the function that stops watching. */
export function watchAppState(listener: (state: AppStateStatus) => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
