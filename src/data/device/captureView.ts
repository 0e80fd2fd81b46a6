import type { CaptureView } from '@domain/device';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const captureView: CaptureView = async (view, { width, height }) => {
  // On iOS the size is in points, and the result is a bare path.
  const isIos = Platform.OS === 'ios';
  const density = isIos ? PixelRatio.get() : 1;
  const file = await captureRef(view, {
    format: 'png',
    width: width / density,
    height: height / density,
  });
  return isIos ? `file://${file}` : file;
};
