import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFakeBackend } from '../../dev/fake/fakeBackend';
import { startScratchServer } from '../support/scratchServer';
import { createTestClock } from '../support/testClock';
import { simulate } from './simulation';

const SCHEDULES = Number(process.env.SCHEDULES ?? 200);

async function converge(schedules, clock, backendFor) {
  const total = { applied: 0, refused: 0 };
  for (let seed = 1; seed <= schedules; seed++) {
    const { applied, refused } = await simulate(backendFor(), clock, seed).catch(cause => {
      throw new Error(`Schedule ${seed} failed.`, { cause });
    });
    total.applied += applied;
    total.refused += refused;
  }
  // Guards against a simulation in which nothing happens.
  assert.ok(total.applied > 5 * schedules && total.refused > 0, JSON.stringify(total));
}

test(`five phones converge in ${SCHEDULES} seeded schedules`, async () => {
  const clock = createTestClock();
  await converge(SCHEDULES, clock, () => createFakeBackend({ clock: clock.now }));
});

test('they converge against the real server too', async context => {
  const clock = createTestClock();
  const server = await startScratchServer({ clock: clock.now });
  context.after(server.stop);
  await converge(6, clock, () => server.backend);
});
