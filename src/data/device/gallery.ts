import type { Gallery } from '@domain/device';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';

import { mayAddToGallery } from './permissions';

/**
 * With add-only access, iOS saves the picture and the library then fails to read it back.
 * A real failure to save comes from the domain of Photos instead.
 */
const isFailedReadBack = (error: { code?: string; domain?: string }) =>
  error.code === 'E_UNABLE_TO_SAVE' && error.domain === 'RCTErrorDomain';

export const gallery: Gallery = {
  async save(uri) {
    if (!(await mayAddToGallery())) return 'refused';
    await CameraRoll.saveAsset(uri, { type: 'photo' }).catch(error => {
      if (!isFailedReadBack(error)) throw error;
    });
    return 'saved';
  },
};
