import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HEADERS } from '@turnout/core/sync/changes';
import { DAY, HOUR, shift } from '@turnout/core/time/instants';

import { createFakeBackend } from '../../dev/fake/fakeBackend';
import { eventually } from '../support/eventually';
import { setUpTeam } from '../support/people';
import { createTestClock } from '../support/testClock';
import { startPhone } from './phone';

/** `network.reply` answers in the server's place while it is set. */
async function setUp(role = 'player', device = {}) {
  const clock = createTestClock();
  const server = createFakeBackend({ clock: clock.now });
  const club = await setUpTeam(server);
  const match = await club.schedule({ startsAt: shift(clock.now(), HOUR) });
  const network = { send: async request => network.reply ?? server.send(request) };
  const phone = await startPhone(network, club[role], club.team, device);
  const answers = () => (phone.view.attendance[match.id] ?? []).map(answer => answer.response);
  return {
    ...club,
    clock,
    match,
    network,
    phone,
    answers,
    sayGoing: () => phone.queue('answerMatch', match.id, { response: 'going' }),
  };
}

const ours = status => ({
  status,
  headers: { [HEADERS.time]: String(Date.parse('2027-01-08T10:00:00Z')) },
  body: { code: 'newer_code', message: 'No' },
});

test('a write stays queued through 401, 408, 429, 5xx and replies that are not ours', async () => {
  const { phone, network, sayGoing, answers } = await setUp();
  await sayGoing();
  const foreign = [200, 404].map(status => ({ status, headers: {}, body: 'Wi-Fi' }));
  for (network.reply of [...[401, 408, 429, 500, 503].map(ours), ...foreign]) {
    await assert.rejects(phone.sync());
    assert.deepEqual(
      [phone.outbox.writes.length, phone.outbox.isStalled, answers()],
      [1, true, ['going']],
    );
  }

  network.reply = ours(400);
  await phone.session.sendOutbox();
  assert.deepEqual(
    [phone.outbox.writes, phone.outbox.refused[0].reason.message, answers()],
    [[], 'No', []],
  );
});

test('an answer that arrives after kick-off is rolled back, and its message stays until dismissed', async () => {
  const { phone, clock, sayGoing, answers } = await setUp();
  await sayGoing();
  clock.advance(2 * HOUR);
  await phone.sync();
  await phone.restart();

  const [{ write, reason }] = phone.outbox.refused;
  assert.deepEqual([answers(), reason.code, write.body.response], [[], 'rsvp_locked', 'going']);
  await phone.session.outbox.dismiss(write.key);
  assert.deepEqual(phone.outbox.refused, []);
});

test('a refused create takes its dependants with it, and nothing else', async () => {
  const { path, match, manager, player, phone, sayGoing, answers } = await setUp();
  const setRole = role =>
    manager.call('PATCH', `${path}/memberships/${player.membership.id}`, { role });
  await setRole('manager');
  await phone.sync();
  const id = crypto.randomUUID();
  await phone.queue('createMatch', id, { opponent: 'Dock Street', startsAt: match.startsAt });
  await phone.queue('answerMatch', id, { response: 'going' });
  await sayGoing();
  await setRole('player');
  await phone.sync();

  const refused = phone.outbox.refused.map(({ write, reason }) => `${write.kind} ${reason.code}`);
  assert.deepEqual(
    [refused, answers()],
    [['createMatch managers_only', 'answerMatch managers_only'], ['going']],
  );
});

test("a wrong clock is corrected by the server's, also after a restart offline", async () => {
  const { phone, clock, sayGoing } = await setUp('player', {
    systemTime: () => Date.parse('2027-01-08T10:00:00Z') + 9 * DAY,
  });
  await eventually(() =>
    assert.match(phone.device.stored.get('preferences'), new RegExp(String(-9 * DAY))),
  );
  phone.faults.failure = 'unreachable';
  await phone.restart();
  await sayGoing();

  assert.equal(phone.outbox.writes[0].updatedAt, clock.now());
});

test('a full phone refuses the tap and says so', async () => {
  const { phone, sayGoing, answers } = await setUp();
  const { setItem } = phone.device.storage;
  phone.device.storage.setItem = (key, value) =>
    key.endsWith('outbox') ? Promise.reject(new Error('Disk full')) : setItem(key, value);

  await assert.rejects(sayGoing(), { code: 'storage_failed' });
  assert.deepEqual(answers(), []);
});

test('an unreadable outbox is reported and never written over, and is sent once it can be read', async () => {
  const { phone, sayGoing, answers } = await setUp();
  const { storage } = phone.device;
  const { getItem } = storage;
  await sayGoing();
  storage.getItem = key =>
    key.endsWith('outbox') ? Promise.reject(new Error('Locked')) : getItem(key);
  await phone.restart();

  assert.equal(phone.outbox.isUnreadable, true);
  await assert.rejects(sayGoing(), { code: 'outbox_unreadable' });
  await phone.sync();
  storage.getItem = getItem;
  await phone.sync();
  assert.deepEqual(
    [answers(), phone.outbox.writes, phone.outbox.isUnreadable],
    [['going'], [], false],
  );
});

test('a removed member forgets the team, also in storage', async () => {
  const { path, team, manager, player, phone } = await setUp();
  await manager.call('DELETE', `${path}/memberships/${player.membership.id}`);
  await phone.session.syncAccount();
  await phone.session.flush();

  assert.equal(phone.view, undefined);
  assert.doesNotMatch(
    JSON.stringify([...phone.device.stored]),
    new RegExp(`${team.name}|River Rovers`),
  );
});

test('a visible app sends by itself after a failure, and hears of changes', async context => {
  const { match, manager, phone, sayGoing, answers } = await setUp();
  phone.faults.failure = 'serverError';
  phone.session.setVisible(true);
  context.after(() => phone.session.close());
  await sayGoing();
  await eventually(() => assert.ok(phone.outbox.isStalled));
  phone.faults.failure = 'none';
  await manager.call('PUT', `/matches/${match.id}/attendance`, { response: 'notGoing' });

  await eventually(() =>
    assert.deepEqual([answers().sort(), phone.outbox.writes], [['going', 'notGoing'], []]),
  );
});
