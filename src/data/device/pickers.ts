import type { Pickers } from '@domain/device';
import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

const LONGEST_SIDE = 1600;

export const pickers: Pickers = {
  async pickPicture() {
    // The server reads no HEIC, and "compatible" has the phone convert it.
    const { assets, errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: LONGEST_SIDE,
      maxHeight: LONGEST_SIDE,
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) throw new Error(errorCode);
    const { uri, type = 'image/jpeg' } = assets?.[0] ?? {};
    return uri ? { uri, type, name: 'picture' } : null;
  },

  async pickDocument() {
    try {
      // Any type, since providers label CSV and ICS files in many ways.
      const [{ uri, size, ...file }] = await pick();
      const name = file.name ?? 'fixtures';
      return { name, size, upload: { uri, name, type: file.type ?? 'application/octet-stream' } };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
