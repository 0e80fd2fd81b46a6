import { useState, type ComponentRef, type ReactNode } from 'react';
import type { View } from 'react-native';

import { useDevice } from '../../hooks/useRuntime';
import { PIXELS_PER_POINT, type Size } from '../canvas';
import { Stage, type StageProps } from './Stage';

/**
 * Turns artwork of a size in points into a PNG, one at a time, once its pictures have loaded.
 * The caller renders `stage` anywhere in its screen.
 */
export function useCapture() {
  const { captureView } = useDevice();
  const [staged, setStaged] = useState<StageProps>();

  async function capture(artwork: ReactNode, size: Size): Promise<string> {
    try {
      const view = await new Promise<ComponentRef<typeof View>>(onDrawn =>
        setStaged({ children: artwork, size, onDrawn }),
      );
      return await captureView(view, {
        width: size.width * PIXELS_PER_POINT,
        height: size.height * PIXELS_PER_POINT,
      });
    } finally {
      setStaged(undefined);
    }
  }

  return { capture, stage: staged && <Stage {...staged} /> };
}
