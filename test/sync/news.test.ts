import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startRuntime } from '@data/session/runtime';
import { watchNews } from '@data/sync/newsWatch';

import { createFakeBackend } from '../../dev/fake/fakeBackend';
import { createMemoryDevice } from '../support/memoryDevice';
import { inDays, setUpTeam } from '../support/people';

test('a sync reports what others changed, once, and never the user’s own edits', async () => {
  const backend = createFakeBackend();
  const { team, manager, player, schedule } = await setUpTeam(backend);
  const [match, later] = [await schedule(), await schedule({ startsAt: inDays(8) })];
  const answer = response => player.call('PUT', `/matches/${match.id}/attendance`, { response });
  await answer('going');
  const runtime = await startRuntime({ backend, device: createMemoryDevice() });
  await runtime.signIn(manager);
  const { store, pull, queue, sendOutbox, close } = runtime.currentSession();
  const reported = [];
  watchNews(store, runtime.clock, ({ bulletin }) => reported.push(bulletin[0].kind));
  await pull(team.id);

  await queue(team.id, { kind: 'cancelMatch', id: later.id, body: {} });
  await sendOutbox();
  await answer('notGoing');
  await pull(team.id);
  await schedule();
  await pull(team.id);
  await close();

  assert.deepEqual(reported, ['short']);
  assert.equal(store.getState().memory.unseenEvents.length, 1);
});
