import type { Store } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';

/** Android cannot read a stored value of about 2 MB, so none comes near it. */
export const MAX_VALUE_BYTES = 512 * 1024;

export const userKeyPrefix = (userId: string) => `user/${userId}/`;

// With a timeout, redux-persist writes the empty state over one that was slow to read.
export const PERSIST_DEFAULTS = { keyPrefix: '', timeout: 0 };

/** Resolves once the stored state has been read back. */
export function rehydrate(store: Store): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor: Persistor = persistStore(store, null, () => resolve(persistor));
  });
}

/** Runs tasks one after another, in the order given. */
export function createTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
