import type { Device } from '@domain/device';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { version } from '../../../package.json';
import { addToGallery, showSystemSheet } from '../phoneState';
import { readSwitch, setSwitch } from '../switches';
import { captureView } from './captureView';
import { DateTimeInput } from './DateTimeInput';

// A browser does not tell its currency.
const CURRENCIES: Record<string, string> = { US: 'USD', GB: 'GBP', BR: 'BRL', TR: 'TRY' };
const SHARE_SHEET = 'Share sheet';

function chooseFile(accept = ''): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}

export const browserDevice: Device = {
  appVersion: version,
  newId: () => crypto.randomUUID(),
  systemTime: () => Date.now(),
  region() {
    const country = new Intl.Locale(navigator.language).maximize().region ?? 'US';
    const { timeZone, hour12 = false } = new Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    }).resolvedOptions();
    return {
      locales: [...navigator.languages],
      country,
      timeZone,
      hour12,
      currency: CURRENCIES[country] ?? 'EUR',
    };
  },
  storage: createAsyncStorage('turnout'),
  vault: {
    read: async () => JSON.parse(localStorage.getItem('keychain') ?? 'null'),
    write: async tokens => localStorage.setItem('keychain', JSON.stringify(tokens)),
    clear: async () => localStorage.removeItem('keychain'),
  },
  connectivity: {
    onReconnect(listener) {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
  },
  links: {
    open: url => showSystemSheet({ title: 'Open link', link: { url } }),
    onOpened(listener) {
      listener(window.location.href);
      window.history.replaceState(null, '', '/');
      return () => {};
    },
  },
  sharing: {
    shareText: text => showSystemSheet({ title: SHARE_SHEET, text }),
    shareImage: ({ uri, name }) =>
      showSystemSheet({ title: SHARE_SHEET, image: uri, link: { url: uri, download: name } }),
    shareTextFile: ({ text, name, type }) =>
      showSystemSheet({
        title: SHARE_SHEET,
        text,
        link: { url: `data:${type},${encodeURIComponent(text)}`, download: name },
      }),
  },
  captureView,
  gallery: {
    async save(uri) {
      if (readSwitch('photoPermission') === 'refused') return 'refused';
      addToGallery(uri);
      return 'saved';
    },
  },
  pickers: {
    pickPicture: () => chooseFile('image/*'),
    pickDocument: () =>
      chooseFile().then(file => file && { name: file.name, size: file.size, upload: file }),
  },
  pictures: {
    async localCopy(url) {
      const cache = await window.caches.open('pictures');
      if (!(await cache.match(url))) await cache.add(url);
      const copy = (await cache.match(url)) as Response;
      return URL.createObjectURL(await copy.blob());
    },
    clear: async () => void (await window.caches.delete('pictures')),
  },
  notificationPermission: {
    check: async () => readSwitch('notificationPermission'),
    async request() {
      if (readSwitch('notificationPermission') === 'unasked')
        setSwitch('notificationPermission', 'granted');
      return readSwitch('notificationPermission');
    },
    openSystemSettings: () =>
      showSystemSheet({
        title: 'System settings',
        text: 'Permissions are among the switches beside the phone.',
      }),
  },
  DateTimeInput,
};
