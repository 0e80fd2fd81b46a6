import { useEffect } from 'react';

import { watchAppState } from './watchAppState';

export function useOnForeground(listener: () => void) {
  useEffect(() => watchAppState(state => state === 'active' && listener()), [listener]);
}
