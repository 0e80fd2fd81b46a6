import type { KeyValueStore } from '@domain/device';
import { refuse, type RefusalBody } from '@turnout/core/refusal';
import { ruleOf } from '@turnout/core/writes/rulebook';

import {
  outboxChanged,
  type OutboxContents,
  type QueuedWrite,
  type RefusedWrite,
} from '../store/outboxState';
import { createTurns, MAX_VALUE_BYTES, userKeyPrefix } from '../store/persistence';
import type { UserStore } from '../store/userStore';

const OUTBOX_VERSION = 1;
// Leaves room for three-byte characters, and for the reason that each write may come to carry.
const MAX_QUEUED_LENGTH = MAX_VALUE_BYTES / 4;

const dependsOn = (write: QueuedWrite, id: string) =>
  write.id === id || JSON.stringify(write.body).includes(id);

/** The stored queue of one user's writes. Each change is stored first, and shown after. */
export function createOutbox(storage: KeyValueStore, store: UserStore) {
  const key = `${userKeyPrefix(store.getState().userId)}outbox`;
  const inTurn = createTurns();
  const current = () => store.getState().outbox;
  const encode = ({ writes, refused }: OutboxContents) =>
    JSON.stringify({ version: OUTBOX_VERSION, writes, refused });

  async function read() {
    try {
      const { version, writes, refused } = JSON.parse(
        (await storage.getItem(key)) ?? encode(current()),
      );
      const isKnown = version === OUTBOX_VERSION;
      store.dispatch(
        outboxChanged({ isUnreadable: !isKnown, ...(isKnown && { writes, refused }) }),
      );
    } catch {
      store.dispatch(outboxChanged({ isUnreadable: true }));
    }
  }

  /** Shown even if it cannot be stored: after a restart the writes go again, and their keys make that safe. */
  function record(change: (contents: OutboxContents) => OutboxContents) {
    return inTurn(async () => {
      if (current().isUnreadable) return;
      const contents = change(current());
      await storage.setItem(key, encode(contents)).catch(() => {});
      store.dispatch(outboxChanged(contents));
    });
  }

  return {
    read: () => inTurn(read),
    idle: () => inTurn(async () => {}),

    /** Adds all of the writes or, refusing, none. */
    add: (prepare: () => QueuedWrite[]) =>
      inTurn(async () => {
        if (current().isUnreadable) await read();
        if (current().isUnreadable) refuse('outbox_unreadable');
        const writes = [...current().writes, ...prepare()];
        const text = encode({ ...current(), writes });
        if (text.length > MAX_QUEUED_LENGTH) refuse('outbox_full');
        await storage.setItem(key, text).catch(() => refuse('storage_failed'));
        store.dispatch(outboxChanged({ writes }));
      }),

    accept: (sent: QueuedWrite, revision: number, lostPart?: RefusedWrite) =>
      record(({ writes, refused }) => ({
        writes: writes.map(write => (write.key === sent.key ? { ...write, revision } : write)),
        refused: refused.concat(lostPart ?? []),
      })),

    /** A refused create takes the writes that name its row with it. */
    drop: (sent: QueuedWrite, reason: RefusalBody) =>
      record(({ writes, refused }) => {
        const falls = (write: QueuedWrite) =>
          write.key === sent.key || (ruleOf(sent.kind).creates && dependsOn(write, sent.id));
        return {
          writes: writes.filter(write => !falls(write)),
          refused: [...refused, ...writes.filter(falls).map(write => ({ write, reason }))],
        };
      }),

    /** Removes accepted writes that the replica now holds. */
    settle: (keys: string[]) =>
      record(({ writes, refused }) => ({
        writes: writes.filter(write => !keys.includes(write.key)),
        refused,
      })),

    dismiss: (writeKey: string) =>
      record(({ writes, refused }) => ({
        writes,
        refused: refused.filter(({ write }) => write.key !== writeKey),
      })),

    /** Gives up what could not be read. Only the user decides that. */
    discardUnreadable: () => inTurn(() => storage.removeItem(key).then(read)),
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
