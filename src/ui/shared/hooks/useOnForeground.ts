import { useEffect } from 'react';
import { AppState } from 'react-native';

export function useOnForeground(listener: () => void) {
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && listener(),
    );
    return () => subscription.remove();
  }, [listener]);
}
