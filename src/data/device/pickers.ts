import type { Pickers } from '@domain/device';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

const LONGEST_SIDE = 1600;

/** iOS deletes a picked file within minutes, and an import sends it again after each question. */
async function lastingCopy(uri: string, fileName: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return copy.localUri;
}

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
      const [{ size, ...file }] = await pick();
      const name = file.name ?? 'fixtures';
      const uri = await lastingCopy(file.uri, name);
      return { name, size, upload: { uri, name, type: file.type ?? 'application/octet-stream' } };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
