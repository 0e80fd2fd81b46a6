import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import type pg from 'pg';

const CHANNEL = 'team_changed';
const RECONNECT_MS = 500;
// Changes within this time share one NOTIFY statement.
const GATHER_MS = 10;

/** Wakes the polls that wait on a team, in this process and, by NOTIFY, in the others. */
export async function createTeamSignals(pool: pg.Pool, onError: (error: Error) => void) {
  const processId = randomUUID();
  const waiting = new EventEmitter().setMaxListeners(0);
  let stopListening = () => {};
  let isClosed = false;
  const untold = new Set<string>();

  function tellOthers() {
    const payloads = [...untold].map(teamId => `${processId} ${teamId}`);
    untold.clear();
    pool.query('SELECT pg_notify($1, unnest($2::text[]))', [CHANNEL, payloads]).catch(onError);
  }

  function listenLater() {
    const timer = setTimeout(() => listen().catch(listenLater), RECONNECT_MS);
    stopListening = () => clearTimeout(timer);
    if (isClosed) stopListening();
  }

  async function listen() {
    const client = await pool.connect();
    let isReleased = false;
    const release = () => {
      if (isReleased) return;
      isReleased = true;
      client.release(true);
      listenLater();
    };
    stopListening = release;
    client.on('error', release);
    client.on('notification', ({ payload = '' }) => {
      const [sender, teamId = ''] = payload.split(' ');
      if (sender !== processId) waiting.emit(teamId);
    });
    if (isClosed) release();
    else await client.query(`LISTEN ${CHANNEL}`).catch(release);
  }

  await listen();

  return {
    /** Call after the commit. Inside the transaction, NOTIFY would put all commits in one queue. */
    announce(teamId: string) {
      waiting.emit(teamId);
      if (untold.size === 0) setTimeout(tellOthers, GATHER_MS);
      untold.add(teamId);
    },

    /** `changed` is true once the team changes, and false when the time is up or the watch is ended. */
    watch(teamId: string, milliseconds: number) {
      let settle = (_hasChanged: boolean) => {};
      const changed = new Promise<boolean>(resolve => (settle = resolve));
      const finish = (hasChanged = true) => {
        clearTimeout(timer);
        waiting.off(teamId, finish);
        settle(hasChanged);
      };
      const timer = setTimeout(finish, isClosed ? 0 : milliseconds, false);
      waiting.on(teamId, finish);
      return { changed, end: () => finish(false) };
    },

    /** Ends every watch, so that held polls are answered before the server stops. */
    close() {
      isClosed = true;
      stopListening();
      for (const teamId of waiting.eventNames()) waiting.emit(teamId, false);
    },
  };
}

export type TeamSignals = Awaited<ReturnType<typeof createTeamSignals>>;
