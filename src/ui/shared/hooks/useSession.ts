import type { Session } from '@data/session/session';
import { memorised, type Memory } from '@data/store/memory';
import type { UserState } from '@data/store/userStore';
import type { User } from '@turnout/core/model/account';
import { createContext, useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useProvided } from './useProvided';

/** Both are null while nobody is signed in. */
export const SessionContext = createContext<Session | null>(null);
export const UserContext = createContext<User | null>(null);

export const useSession = () => useProvided(SessionContext);

export const useUserState = useSelector.withTypes<UserState>();

/** The signed-in user, with the edits that are still on their way. */
export function useUser(): User {
  const user = useProvided(UserContext);
  const edits = useUserState(state => state.memory.accountEdits);
  return useMemo(() => ({ ...user, ...edits }), [user, edits]);
}

/** Something that this phone remembers for the user, and the function that sets it. */
export function useMemory<Name extends keyof Memory>(name: Name) {
  const { dispatch } = useSession().store;
  const value = useUserState(state => (state.memory as Memory)[name]);
  const set = useCallback(
    (next: Memory[Name]) => void dispatch(memorised({ [name]: next })),
    [dispatch, name],
  );
  return [value, set] as const;
}
