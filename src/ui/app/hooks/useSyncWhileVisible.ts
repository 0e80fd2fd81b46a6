import { useSession } from '@ui/shared/hooks/useSession';
import { useEffect } from 'react';
import { AppState } from 'react-native';

export function useSyncWhileVisible() {
  const { setVisible } = useSession();
  useEffect(() => {
    setVisible(AppState.currentState !== 'background');
    // iOS is "inactive" for a moment under any system dialog, which is no reason to stop.
    const subscription = AppState.addEventListener(
      'change',
      state => state !== 'inactive' && setVisible(state === 'active'),
    );
    return () => {
      subscription.remove();
      setVisible(false);
    };
  }, [setVisible]);
}
