import type { Sharing } from '@domain/device';
import { Share } from 'react-native';
import FileShare from 'react-native-share';

import { makeShareable } from './files';

// The built-in Share sends only text on Android.
async function shareFile(url: string, type: string) {
  await FileShare.open({ url, type, failOnCancel: false });
}

export const sharing: Sharing = {
  shareText: async message => void (await Share.share({ message })),
  shareImage: async ({ uri, name }) => shareFile(await makeShareable(name, { uri }), 'image/png'),
  shareTextFile: async ({ text, name, type }) =>
    shareFile(await makeShareable(name, { text }), type),
};
