import { useCallback, useState, type ReactNode } from 'react';
import { Image } from 'react-native';

import { usePictureCopy } from '../../team/usePicture';
import type { Size } from '../canvas';
import { useHoldCapture } from '../capture/Stage';

type PictureProps = Size & {
  url: string | null;
  fit: 'contain' | 'cover';
  /** Drawn instead, when the phone has no picture to show. */
  children: ReactNode;
};

export function Picture({ url, fit, width, height, children }: PictureProps) {
  const { uri, isPending } = usePictureCopy(url);
  const [loaded, setLoaded] = useState<string>();
  const [broken, setBroken] = useState<string>();
  // In a browser, a new listener loads the picture again.
  const onLoad = useCallback(() => setLoaded(uri), [uri]);
  const onError = useCallback(() => setBroken(uri), [uri]);
  const isShown = uri !== undefined && uri !== broken;
  useHoldCapture(isPending || (isShown && uri !== loaded));

  if (!isShown) return children;
  return (
    <Image
      source={{ uri }}
      resizeMode={fit}
      fadeDuration={0}
      onLoad={onLoad}
      onError={onError}
      style={{ width, height }}
    />
  );
}
