import { useEffect, useState } from 'react';

import { useDevice, useDeviceState } from '../hooks/useRuntime';

type Address = string | null | undefined;

/** A picture's copy on the phone, and whether the first try to get one is still under way. */
export function usePictureCopy(url: Address): { uri?: string; isPending: boolean } {
  const { pictures } = useDevice();
  const isOffline = useDeviceState(state => Boolean(url) && state.isOffline);
  const [copy, setCopy] = useState<{ url: string; uri?: string }>();

  // Runs again when the connection comes back.
  useEffect(() => {
    if (!url) return undefined;
    let isWanted = true;
    pictures.localCopy(url).then(
      uri => isWanted && setCopy({ url, uri }),
      () => isWanted && setCopy(known => (known?.url === url ? known : { url })),
    );
    return () => {
      isWanted = false;
    };
  }, [pictures, url, isOffline]);

  return copy && copy.url === url ? { uri: copy.uri, isPending: false } : { isPending: !!url };
}

/** The address of a picture's copy on the phone, so that it shows offline. Undefined until there is one. */
export const usePicture = (url: Address) => usePictureCopy(url).uri;
