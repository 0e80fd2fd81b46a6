import type { TokenPair } from '@turnout/core/model/account';
import type { ComponentRef, ComponentType } from 'react';
import type { View } from 'react-native';

import type { Upload } from './backend';

export type Unsubscribe = () => void;

export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
};

type StoredTokens = TokenPair & { userId: string };

export type TokenVault = {
  read(): Promise<StoredTokens | null>;
  write(tokens: StoredTokens): Promise<void>;
  clear(): Promise<void>;
};

export type Connectivity = {
  /** A hint that now is a good time to try. It never holds a request back. */
  onReconnect(listener: () => void): Unsubscribe;
};

export type Links = {
  /** Opens a web page, a map or a calendar outside the app. */
  open(url: string): Promise<void>;
  /** Reports the link that started the app, and each later one. */
  onOpened(listener: (url: string) => void): Unsubscribe;
};

/** Each resolves when the share sheet closes, whether or not anything was sent. */
export type Sharing = {
  shareText(text: string): Promise<void>;
  shareImage(image: { uri: string; name: string }): Promise<void>;
  shareTextFile(file: { text: string; name: string; type: string }): Promise<void>;
};

type PixelSize = { width: number; height: number };

/** Draws a view as a PNG of exactly this size, and gives its address. */
export type CaptureView = (view: ComponentRef<typeof View>, size: PixelSize) => Promise<string>;

export type Gallery = { save(uri: string): Promise<'saved' | 'refused'> };

/** Each gives null when the user backs out. */
export type Pickers = {
  pickPicture(): Promise<Upload | null>;
  pickDocument(): Promise<{ name: string; size: number | null; upload: Upload } | null>;
};

export type PictureCache = {
  /** The address of a copy on the device, fetched the first time. Rejects if there can be none. */
  localCopy(url: string): Promise<string>;
  clear(): Promise<void>;
};

export type PermissionState = 'granted' | 'refused' | 'unasked';

export type NotificationPermission = {
  check(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
  openSystemSettings(): Promise<void>;
};

export type Region = {
  locales: string[];
  country: string;
  timeZone: string;
  currency: string;
  hour12: boolean;
};

export type DateTimeInputProps = {
  mode: 'date' | 'time';
  /** `2027-01-14` or `20:00`, in no zone. */
  value: string;
  onChange(value: string): void;
  label: string;
  /** The value as the user would write it. */
  text: string;
  textStyle: { color: string; fontFamily: string; fontSize: number };
  scheme: 'light' | 'dark';
  locale: string;
};

export type Device = {
  appVersion: string;
  newId(): string;
  /** The phone's own clock in milliseconds, which may be wrong. */
  systemTime(): number;
  region(): Region;
  storage: KeyValueStore;
  vault: TokenVault;
  connectivity: Connectivity;
  links: Links;
  sharing: Sharing;
  captureView: CaptureView;
  gallery: Gallery;
  pickers: Pickers;
  pictures: PictureCache;
  notificationPermission: NotificationPermission;
  DateTimeInput: ComponentType<DateTimeInputProps>;
};
