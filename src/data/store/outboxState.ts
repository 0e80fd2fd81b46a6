import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RefusalBody } from '@turnout/core/refusal';
import type { Write } from '@turnout/core/writes/rulebook';

export type QueuedWrite = Write & {
  /** Its Idempotency-Key. */
  key: string;
  teamId: string;
  updatedAt: string;
  /** Set once the server has it. It stays laid over the replica until that reaches this revision. */
  revision?: number;
};

/** A write that was dropped or overtaken, kept with what was typed until it is dismissed. */
export type RefusedWrite = { write: QueuedWrite; reason: RefusalBody };

export type OutboxContents = { writes: QueuedWrite[]; refused: RefusedWrite[] };

type OutboxState = OutboxContents & {
  /** Sending has failed, or is taking long. */
  isStalled: boolean;
  /** What is stored could not be read, so nothing may be written over it. */
  isUnreadable: boolean;
};

const initialState: OutboxState = {
  writes: [],
  refused: [],
  isStalled: false,
  isUnreadable: false,
};

const outbox = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxChanged(state, { payload }: PayloadAction<Partial<OutboxState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { outboxChanged } = outbox.actions;
export const outboxReducer = outbox.reducer;

export const isUnsent = (write: QueuedWrite) => write.revision === undefined;
