import { useSyncExternalStore } from 'react';

export type SystemSheet = {
  title: string;
  text?: string;
  image?: string;
  link?: { url: string; download?: string };
  onDone(): void;
};

type PhoneState = { sheet?: SystemSheet; gallery: string[] };

let state: PhoneState = { gallery: [] };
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

/** Resolves when the sheet is closed. */
export async function showSystemSheet(sheet: Omit<SystemSheet, 'onDone'>) {
  await new Promise<void>(onDone => change({ sheet: { ...sheet, onDone } }));
  change({ sheet: undefined });
}
