import { applyPatch, membershipOfUser } from '@turnout/core/model/teamState';
import { parseInput, refuse } from '@turnout/core/refusal';
import {
  applyWrite,
  requestOf,
  ruleOf,
  type WriteBody,
  type WriteKind,
  type WriteReply,
} from '@turnout/core/writes/rulebook';

import type { ApiClient } from '../api/apiClient';
import type { Clock } from '../session/clock';
import { isUnsent, type QueuedWrite } from '../store/outboxState';
import { selectTeamState } from '../store/selectors';
import type { UserStore } from '../store/userStore';
import type { Outbox } from './outbox';
import type { Pull } from './puller';

/** A write as a screen states it. `id` is the row to change, or a new id for the row to create. */
export type Draft<Kind extends WriteKind = WriteKind> = {
  [Each in Kind]: { kind: Each; id: string; body: WriteBody<Each> };
}[Kind];

type Parts = {
  api: ApiClient;
  clock: Clock;
  store: UserStore;
  outbox: Outbox;
  pull: Pull;
  newId(): string;
  sendOutbox(): Promise<void>;
};

export function createWriter({ api, clock, store, outbox, pull, newId, sendOutbox }: Parts) {
  /** Never before a write that is still queued, even if the clock has been corrected since. */
  function stamp(): string {
    const queued = store.getState().outbox.writes.filter(isUnsent).at(-1)?.updatedAt ?? '';
    const now = clock.now();
    return queued > now ? queued : now;
  }

  function prepare(
    teamId: string,
    { kind, id, body }: { kind: WriteKind; id: string; body: unknown },
  ): QueuedWrite {
    return {
      key: newId(),
      teamId,
      kind,
      id,
      body: parseInput(ruleOf(kind).body, body),
      updatedAt: stamp(),
    };
  }

  return {
    /** Checks writes against the rulebook and stores them, all or none. They show at once, online or not. */
    queue: (teamId: string, ...drafts: Draft[]) =>
      outbox.add(() => {
        let state = selectTeamState(store.getState(), teamId) ?? refuse('not_found');
        const me = membershipOfUser(state, store.getState().userId) ?? refuse('not_found');
        const writes = drafts.map(draft => prepare(teamId, draft));
        for (const write of writes)
          state = applyPatch(state, applyWrite(state, write, me, clock.now()).patch);
        return writes;
      }),

    /** For a write that needs a connection. It goes after those queued, and rejects if it cannot. */
    async sendNow<Kind extends WriteKind>(
      teamId: string,
      draft: Draft<Kind>,
    ): Promise<WriteReply<Kind>> {
      await sendOutbox();
      const write = prepare(teamId, draft);
      const { body } = await api.send<WriteReply<Kind>>(requestOf(write));
      // It has been made. If this pull fails, the next poll shows it.
      await pull(teamId).catch(() => {});
      return body;
    },
  };
}
