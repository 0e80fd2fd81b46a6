import { useSession } from '@ui/shared/hooks/useSession';
import { watchAppState } from '@ui/shared/hooks/watchAppState';
import { useEffect } from 'react';
import { AppState } from 'react-native';

export function useSyncWhileVisible() {
  const { setVisible } = useSession();
  useEffect(() => {
    setVisible(AppState.currentState !== 'background');
    // iOS is "inactive" for a moment under any system dialog, which is no reason to stop.
    const stopWatching = watchAppState(
      state => state !== 'inactive' && setVisible(state === 'active'),
    );
    return () => {
      stopWatching();
      setVisible(false);
    };
  }, [setVisible]);
}
