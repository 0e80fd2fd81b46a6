import type { KeyValueStore } from '@domain/device';
import { configureStore, createSlice, Tuple, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@turnout/core/model/account';
import type { Language } from '@turnout/core/wording/languages';
import { persistReducer } from 'redux-persist';

import { PERSIST_DEFAULTS } from './persistence';

export type Preferences = {
  /** Who is signed in. Their tokens are in the keychain. */
  user: User | null;
  /** Null follows the phone. */
  language: Language | null;
  theme: 'system' | 'light' | 'dark';
  clockOffset: number;
  /** The code of an invite link, kept across sign-up. */
  pendingInvite: string | null;
  /** The address whose password is being reset, in case the mailed link starts the app afresh. */
  passwordResetFor: string | null;
};

const defaults: Preferences = {
  user: null,
  language: null,
  theme: 'system',
  clockOffset: 0,
  pendingInvite: null,
  passwordResetFor: null,
};

const preferences = createSlice({
  name: 'preferences',
  initialState: defaults,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

const isOffline = createSlice({
  name: 'isOffline',
  initialState: false,
  reducers: { offlineChanged: (_state, { payload }: PayloadAction<boolean>) => payload },
});

export const { preferencesChanged } = preferences.actions;
export const { offlineChanged } = isOffline.actions;

/** What belongs to the phone, whoever is signed in. */
export function createDeviceStore(storage: KeyValueStore) {
  return configureStore({
    reducer: {
      preferences: persistReducer(
        { ...PERSIST_DEFAULTS, key: 'preferences', version: 1, storage },
        preferences.reducer,
      ),
      isOffline: isOffline.reducer,
    },
    middleware: () => new Tuple(),
  });
}

export type DeviceStore = ReturnType<typeof createDeviceStore>;
export type DeviceState = ReturnType<DeviceStore['getState']>;
