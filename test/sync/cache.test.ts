import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { createFakeBackend } from '../../dev/fake/fakeBackend';
import { setUpTeam } from '../support/people';
import { startPhone } from './phone';

async function setUp() {
  const backend = createFakeBackend();
  const club = await setUpTeam(backend);
  const match = await club.schedule();
  return { ...club, match, phone: await startPhone(backend, club.manager, club.team) };
}

const largestValue = ({ device }) =>
  Math.max(...[...device.stored.values()].map(value => Buffer.byteLength(value)));
const longNotes = { notes: '🦊界'.repeat(500) };

test('no stored value passes 512 KB, even when every row falls in one bucket', async () => {
  const { phone, schedule } = await setUp();
  for (let count = 0; count < 400; count++)
    await schedule({ id: crypto.randomUUID().replace(/.$/, '0'), ...longNotes });
  await phone.sync();
  await phone.session.flush();
  const before = phone.view;
  await phone.restart();

  assert.ok(largestValue(phone) <= 512 * 1024);
  assert.ok([...phone.device.stored.values()].every(value => value.isWellFormed()));
  assert.deepEqual(phone.view, before);
});

test('the outbox refuses a write before it outgrows that size', async () => {
  const { phone, match } = await setUp();
  const fill = async () => {
    for (;;) await phone.queue('editMatch', match.id, longNotes);
  };

  await assert.rejects(fill(), { code: 'outbox_full' });
  assert.ok(largestValue(phone) <= 512 * 1024);
});

test('an unreadable part resets the cursor, and the outbox survives', async () => {
  const { phone, match, team } = await setUp();
  await phone.queue('editMatch', match.id, { notes: 'White kit' });
  phone.device.stored.set(
    [...phone.device.stored.keys()].find(key => key.includes(team.id)),
    '{"torn',
  );
  await phone.restart();
  assert.equal(phone.view, undefined);

  await phone.sync();
  assert.equal(phone.view.matches[match.id].notes, 'White kit');
});

test('the cursor is not stored when its rows could not be', async () => {
  const { phone, team, schedule } = await setUp();
  const { storage } = phone.device;
  const { setItem } = storage;
  const added = await schedule();
  storage.setItem = (key, value) =>
    key.includes(team.id) ? Promise.reject(new Error('Disk full')) : setItem(key, value);
  mock.method(console, 'error', () => {});
  await phone.sync();
  await phone.session.flush();
  storage.setItem = setItem;
  await phone.restart();
  await phone.sync();

  assert.equal(phone.view.matches[added.id].id, added.id);
});

test('an unchanged poll dispatches nothing and stores nothing', async () => {
  const { phone } = await setUp();
  await phone.session.syncAccount();
  await phone.session.flush();
  const touched = mock.method(phone.device.storage, 'setItem');
  phone.session.store.subscribe(touched);
  phone.runtime.deviceStore.subscribe(touched);
  await phone.sync();
  await phone.session.syncAccount();

  assert.equal(touched.mock.callCount(), 0);
});
