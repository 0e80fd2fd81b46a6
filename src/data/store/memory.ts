import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { accountFields } from '@turnout/core/model/account';
import type { z } from 'zod';

export type AccountEdits = Partial<z.output<typeof accountFields>>;

/** Small things that this phone remembers for one user. A feature adds its own by augmenting this. */
export interface Memory {
  openTeamId?: string;
  /** Whether the list of teams has ever arrived, so that having none is known to be true. */
  hasListedTeams?: boolean;
  /** Changes to the account that the server does not have yet. */
  accountEdits?: AccountEdits;
}

const memory = createSlice({
  name: 'memory',
  initialState: {} as Memory,
  reducers: {
    memorised: (state, { payload }: PayloadAction<Memory>) => ({ ...state, ...payload }),
  },
});

export const { memorised } = memory.actions;
export const memoryReducer = memory.reducer;
