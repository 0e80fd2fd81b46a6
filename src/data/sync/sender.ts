import { Refusal } from '@turnout/core/refusal';
import { HEADERS } from '@turnout/core/sync/changes';
import { requestOf } from '@turnout/core/writes/rulebook';

import { finalRefusalOf, type ApiClient } from '../api/apiClient';
import { isUnsent, outboxChanged, type QueuedWrite, type RefusedWrite } from '../store/outboxState';
import { createTurns } from '../store/persistence';
import type { UserStore } from '../store/userStore';
import type { Outbox } from './outbox';

const SLOW_MS = 1500;

function overtakenPart(write: QueuedWrite, fields: string): RefusedWrite {
  const body = Object.fromEntries(fields.split(',').map(field => [field, write.body[field]]));
  return { write: { ...write, body }, reason: new Refusal('overtaken').toJSON() };
}

/** Returns the function that sends the outbox in order. It rejects at the first write that must wait. */
export function createSender(api: ApiClient, store: UserStore, outbox: Outbox) {
  const inTurn = createTurns();
  const nextWrite = () => store.getState().outbox.writes.find(isUnsent);

  function setStalled(isStalled: boolean) {
    if (store.getState().outbox.isStalled !== isStalled)
      store.dispatch(outboxChanged({ isStalled }));
  }

  async function send(write: QueuedWrite, signal?: AbortSignal) {
    const slow = setTimeout(() => setStalled(true), SLOW_MS);
    try {
      const { headers } = await api.send({ ...requestOf(write), signal });
      const overtaken = headers[HEADERS.overtaken];
      await outbox.accept(
        write,
        Number(headers[HEADERS.revision]),
        overtaken ? overtakenPart(write, overtaken) : undefined,
      );
    } catch (error) {
      const refusal = finalRefusalOf(error);
      if (refusal) return await outbox.drop(write, refusal);
      setStalled(true);
      throw error;
    } finally {
      clearTimeout(slow);
    }
  }

  return (signal?: AbortSignal) =>
    inTurn(async () => {
      if (store.getState().outbox.isUnreadable) await outbox.read();
      for (let write = nextWrite(); write; write = nextWrite()) await send(write, signal);
      setStalled(false);
    });
}
