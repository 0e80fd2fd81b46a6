import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DAY, HOUR, shift } from '@turnout/core/time/instants';

import { eventually } from '../support/eventually';
import { setUpTeam } from '../support/people';
import { startScratchServer } from '../support/scratchServer';
import { createTestClock } from '../support/testClock';
import { startPhone } from './phone';

const clock = createTestClock();
const server = await startScratchServer({ clock: clock.now });
after(server.stop);

async function setUp() {
  const club = await setUpTeam(server.backend);
  const refreshes = { count: 0, areLost: false };
  async function send(request) {
    const reply = await server.backend.send(request);
    if (request.path !== '/auth/refresh') return reply;
    refreshes.count += 1;
    return refreshes.areLost ? Promise.reject(new Error('No signal')) : reply;
  }
  return { ...club, refreshes, phone: await startPhone({ send }, club.player, club.team) };
}

test('three 401s at once cause one refresh', async () => {
  const { phone, refreshes } = await setUp();
  clock.advance(HOUR);
  await Promise.all([1, 2, 3].map(() => phone.session.api.call('GET', '/account')));

  assert.equal(refreshes.count, 1);
});

test('a refresh whose reply is lost signs nobody out, and works the next time', async () => {
  const { phone, player, refreshes } = await setUp();
  clock.advance(HOUR);
  refreshes.areLost = true;
  await assert.rejects(phone.sync(), { code: 'offline' });
  refreshes.areLost = false;

  assert.equal((await phone.session.api.call('GET', '/account')).id, player.user.id);
});

test('a wrong password starts no refresh', async () => {
  const { phone, player, refreshes } = await setUp();
  await assert.rejects(
    phone.runtime.publicApi.call('POST', '/auth/login', {
      email: player.email,
      password: 'not it at all',
    }),
    { status: 401 },
  );

  assert.equal(refreshes.count, 0);
});

test('a forced sign-out keeps the outbox for that user alone', async () => {
  const { phone, manager, player, schedule } = await setUp();
  const match = await schedule({ startsAt: shift(clock.now(), DAY) });
  const answered = async () =>
    (await manager.call('GET', `/matches/${match.id}/attendance`)).items.map(
      item => item.membershipId,
    );
  await phone.sync();
  await phone.queue('answerMatch', match.id, { response: 'going' });
  await player.call('POST', '/auth/logout');
  await assert.rejects(phone.sync());
  await eventually(async () =>
    assert.deepEqual([phone.session, await phone.device.vault.read()], [undefined, null]),
  );

  await phone.signIn(manager);
  await phone.sync();
  assert.deepEqual([phone.outbox.writes, await answered()], [[], []]);
  await phone.runtime.signOut();
  assert.doesNotMatch([...phone.device.stored.keys()].join(), new RegExp(manager.user.id));

  await phone.signIn(
    await player.call('POST', '/auth/login', { email: player.email, password: player.password }),
  );
  await phone.sync();
  assert.deepEqual(await answered(), [player.membership.id]);
});
