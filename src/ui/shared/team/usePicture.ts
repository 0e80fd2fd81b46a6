import { useEffect, useState } from 'react';

import { useDevice, useDeviceState } from '../hooks/useRuntime';

/** The address of a picture's copy on the phone, so that it shows offline. Undefined until there is one. */
export function usePicture(url: string | null | undefined): string | undefined {
  const { pictures } = useDevice();
  const isOffline = useDeviceState(state => Boolean(url) && state.isOffline);
  const [copy, setCopy] = useState<{ url: string; uri: string }>();

  // Runs again when the connection comes back.
  useEffect(() => {
    if (!url) return undefined;
    let isWanted = true;
    pictures.localCopy(url).then(
      uri => isWanted && setCopy({ url, uri }),
      () => {},
    );
    return () => {
      isWanted = false;
    };
  }, [pictures, url, isOffline]);

  return copy?.url === url ? copy?.uri : undefined;
}
