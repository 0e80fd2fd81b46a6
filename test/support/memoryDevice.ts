import type { Device } from '@domain/device';

/** A phone's services in memory. `stored`, `shared` and `opened` show what the app did with them. */
export function createMemoryDevice(overrides: Partial<Device> = {}) {
  const stored = new Map<string, string>();
  const shared = [];
  const opened = [];
  const share = async content => void shared.push(content);
  let tokens = null;

  const device: Device = {
    appVersion: '1.0.0',
    newId: () => crypto.randomUUID(),
    systemTime: () => Date.now(),
    region: () => ({
      locales: ['en-GB'],
      country: 'GB',
      timeZone: 'Europe/London',
      currency: 'GBP',
      hour12: false,
    }),
    storage: {
      getItem: async key => stored.get(key) ?? null,
      setItem: async (key, value) => void stored.set(key, value),
      removeItem: async key => void stored.delete(key),
      getAllKeys: async () => [...stored.keys()],
    },
    vault: {
      read: async () => tokens,
      write: async next => void (tokens = next),
      clear: async () => void (tokens = null),
    },
    connectivity: { onReconnect: () => () => {} },
    links: { open: async url => void opened.push(url), onOpened: () => () => {} },
    sharing: { shareText: share, shareImage: share, shareTextFile: share },
    captureView: async () => 'file:///capture.png',
    gallery: { save: async () => 'saved' },
    pickers: { pickPicture: async () => null, pickDocument: async () => null },
    pictures: { localCopy: async url => url, clear: async () => {} },
    notificationPermission: {
      check: async () => 'granted',
      request: async () => 'granted',
      openSystemSettings: async () => void opened.push('system settings'),
    },
    DateTimeInput: () => null,
    ...overrides,
  };
  return { ...device, stored, shared, opened };
}
