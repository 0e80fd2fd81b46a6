import type { KeyValueStore } from '@domain/device';
import { configureStore, Tuple } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { memoryReducer } from './memory';
import { outboxReducer } from './outboxState';
import { PERSIST_DEFAULTS, userKeyPrefix } from './persistence';
import { replicasReducer, type Replicas } from './replicas';
import { CACHE_VERSION, createReplicaStorage } from './replicaStorage';

/** What belongs to one user. Each has their own keys, so the next user sees none of it. */
export function createUserStore(storage: KeyValueStore, userId: string) {
  const prefix = userKeyPrefix(userId);
  const cache = createReplicaStorage(storage, `${prefix}cache`);
  const cacheConfig = {
    ...PERSIST_DEFAULTS,
    key: 'cache',
    version: CACHE_VERSION,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: cache.read,
      setItem: (_key: string, replicas: Replicas) => cache.write(replicas),
      removeItem: () => cache.write({ byTeam: {} }),
    },
  };
  return configureStore({
    reducer: {
      userId: () => userId,
      replicas: persistReducer(cacheConfig, replicasReducer),
      memory: persistReducer(
        { ...PERSIST_DEFAULTS, key: `${prefix}memory`, version: 1, storage },
        memoryReducer,
      ),
      // Stored by the outbox itself, which has to know that each write succeeded.
      outbox: outboxReducer,
    },
    middleware: () => new Tuple(),
  });
}

export type UserStore = ReturnType<typeof createUserStore>;
export type UserState = ReturnType<UserStore['getState']>;
