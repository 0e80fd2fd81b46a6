import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startRuntime } from '@data/session/runtime';
import { selectOpenTeam, selectUnsentCount } from '@data/store/selectors';

import { createFakeBackend } from '../../dev/fake/fakeBackend';
import { createMemoryDevice } from '../support/memoryDevice';
import version1 from './storedByVersion1.json';

// Never regenerate the file: it is what phones hold. A new format adds a migration and a new file.
test('what version 1 stored on a phone opens whole', async () => {
  const device = createMemoryDevice();
  for (const [key, value] of Object.entries(version1)) device.stored.set(key, value);
  const runtime = await startRuntime({ backend: createFakeBackend(), device });

  const state = runtime.currentSession().store.getState();
  const { team, matches, expenses, attendance } = selectOpenTeam(state);
  const [match] = Object.values(matches);
  assert.deepEqual(
    [team.name, match.opponent, Object.values(expenses)[0].shares[0].amount],
    ['Thursday FC', 'River Rovers', '86.40'],
  );
  assert.deepEqual(
    [attendance[match.id].map(answer => answer.response), selectUnsentCount(state)],
    [['notGoing', 'going'], 1],
  );
});
