import type { PushMessage } from '@domain/pushGateway';
import { useSyncExternalStore } from 'react';

export type SystemSheet = {
  title: string;
  text?: string;
  image?: string;
  link?: { url: string; download?: string };
  onDone(): void;
};

export type Banner = PushMessage & { onTap(): void };

type PhoneState = {
  sheet?: SystemSheet;
  gallery: string[];
  banners: Banner[];
  scheduled: (Banner & { time: number })[];
};

let state: PhoneState = { gallery: [], banners: [], scheduled: [] };
const listeners = new Set<() => void>();

function change(changes: Partial<PhoneState>) {
  state = { ...state, ...changes };
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** What the preview's phone shows outside the app. */
export const usePhoneState = () => useSyncExternalStore(subscribe, () => state);

export const addToGallery = (uri: string) => change({ gallery: [...state.gallery, uri] });

const bannersWithout = (id: string) => state.banners.filter(banner => banner.id !== id);

export const showBanner = (banner: Banner) =>
  change({ banners: [banner, ...bannersWithout(banner.id)] });
export const closeBanner = (id: string) => change({ banners: bannersWithout(id) });
export const closeBanners = () => change({ banners: [] });
export const listScheduled = (scheduled: PhoneState['scheduled']) => change({ scheduled });

/** Resolves when the sheet is closed. */
export async function showSystemSheet(sheet: Omit<SystemSheet, 'onDone'>) {
  await new Promise<void>(onDone => change({ sheet: { ...sheet, onDone } }));
  change({ sheet: undefined });
}
