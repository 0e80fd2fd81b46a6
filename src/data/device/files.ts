import type { PictureCache } from '@domain/device';
import { Dirs, FileSystem } from 'react-native-file-access';
import { z } from 'zod';

// Hermes has it, but React Native's types leave it out.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

// Not the cache folder, which the system empties: flyers need their pictures offline.
const PICTURES = `${Dirs.DocumentDir}/pictures`;

// On Android, only files in the cache folder can be shared.
const shareablePath = (name: string) => `${Dirs.CacheDir}/${name.replace(/[^\w.-]+/g, '-')}`;

// Text is written as bytes, since a string loses its byte order mark on the way to iOS.
const asBase64 = (text: string) => z.util.uint8ArrayToBase64(new TextEncoder().encode(text));

async function remove(path: string) {
  if (await FileSystem.exists(path)) await FileSystem.unlink(path);
}

/** Puts text, or a copy of a file, where the share sheet can read it, and gives its address. */
export async function makeShareable(
  name: string,
  content: { text: string } | { uri: string },
): Promise<string> {
  const path = shareablePath(name);
  await remove(path);
  if ('text' in content) await FileSystem.writeFile(path, asBase64(content.text), 'base64');
  else await FileSystem.cp(content.uri.replace('file://', ''), path);
  return `file://${path}`;
}

async function download(url: string): Promise<string> {
  // iOS takes a path with no extension for a bundled PNG. It tells the real format from the bytes.
  const path = `${PICTURES}/${url.replace(/\W/g, '').slice(-64)}.png`;
  if (!(await FileSystem.exists(path))) {
    // Another download may be making the folder too.
    await FileSystem.mkdir(PICTURES).catch(() => {});
    const { ok, getHeader } = await FileSystem.fetch(url, { path: `${path}.part` });
    if (!ok || !getHeader('content-type')?.startsWith('image/'))
      throw new Error('The picture could not be fetched.');
    await FileSystem.mv(`${path}.part`, path);
  }
  return `file://${path}`;
}

const copies = new Map<string, Promise<string>>();

export const pictureCache: PictureCache = {
  localCopy(url) {
    const copy = copies.get(url) ?? download(url);
    copies.set(url, copy);
    copy.catch(() => copies.delete(url));
    return copy;
  },
  clear() {
    copies.clear();
    return remove(PICTURES);
  },
};
