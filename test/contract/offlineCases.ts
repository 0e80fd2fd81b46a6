import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HEADERS } from '@turnout/core/sync/changes';
import { DAY, MINUTE, shift } from '@turnout/core/time/instants';

import { assertRefused } from './assertRefused';

const withKey = () => ({ headers: { 'idempotency-key': crypto.randomUUID() } });

export function offlineCases({ clock, setUp }) {
  test('answers a repeated write as before, and changes nothing', async () => {
    const { path, match, matchPath, manager, player, answer, read } = await setUp();
    const create = [
      'POST',
      `${path}/matches`,
      { opponent: 'Dock Street', startsAt: match.startsAt },
      withKey(),
    ];
    const [first, second] = await Promise.all([manager.call(...create), manager.call(...create)]);
    assert.deepEqual(second, first);

    const going = ['PUT', `${matchPath}/attendance`, { response: 'going' }, withKey()];
    await player.call(...going);
    await answer(player, 'notGoing');
    await player.call(...going);
    const { matches, attendance } = await read();
    assert.deepEqual(
      [Object.keys(matches).length, attendance[match.id][0].response],
      [2, 'notGoing'],
    );

    const remove = ['DELETE', matchPath, undefined, withKey()];
    assert.deepEqual(
      [(await manager.send(...remove)).status, (await manager.send(...remove)).status],
      [204, 204],
    );
  });

  test('lets no write revive a deleted match', async () => {
    const { path, match, matchPath, manager, answer } = await setUp();
    await manager.call('DELETE', matchPath);

    await assertRefused(manager.send('POST', `${path}/matches`, match), 409, 'id_taken');
    await assertRefused(manager.send('PATCH', matchPath, { notes: 'Back?' }), 404, 'not_found');
    await assertRefused(answer(manager, 'going'), 404, 'not_found');
  });

  test('refuses a create under the id of a row of another kind', async () => {
    const { path, match, manager } = await setUp();
    const expense = { description: 'Pitch', amount: '30', date: '2027-01-08', category: 'field' };

    for (const { id } of [match, manager.membership])
      await assertRefused(
        manager.send('POST', `${path}/expenses`, { ...expense, id }),
        409,
        'id_taken',
      );
  });

  test("keeps an offline move and result beside another manager's later notes", async () => {
    const { match, matchPath, manager } = await setUp();
    const updatedAt = clock.now();
    const startsAt = shift(match.startsAt, -2 * DAY);
    clock.advance(5 * MINUTE);
    await manager.call('PATCH', matchPath, { notes: 'White kit' });
    clock.advance(5 * MINUTE);
    await manager.call('PATCH', matchPath, { startsAt, updatedAt });
    const row = await manager.call('POST', `${matchPath}/result`, {
      teamScore: 2,
      opponentScore: 1,
      updatedAt,
    });

    assert.deepEqual([row.startsAt, row.teamScore, row.notes], [startsAt, 2, 'White kit']);
  });

  test('lets the later of two writes to a field win, and tells the loser', async () => {
    const { matchPath, manager, player, answer } = await setUp();
    const updatedAt = clock.now();
    clock.advance(MINUTE);
    await manager.call('PATCH', matchPath, { notes: 'Later' });
    await answer(player, 'going');

    await assertRefused(
      manager.send('PATCH', matchPath, { notes: 'Earlier', updatedAt }),
      409,
      'overtaken',
    );
    await assertRefused(answer(player, 'notGoing', { updatedAt }), 409, 'overtaken');
    const { body, headers } = await manager.send('PATCH', matchPath, {
      notes: 'Earlier',
      opponent: 'Dock Street',
      updatedAt,
    });
    assert.deepEqual(
      [body.notes, body.opponent, headers[HEADERS.overtaken]],
      ['Later', 'Dock Street', 'notes'],
    );
  });

  test('lowers a stamp from the future to now', async () => {
    const { player, answer } = await setUp();
    await answer(player, 'going', { updatedAt: '2099-01-01T00:00:00Z' });

    assert.equal(
      (await answer(player, 'notGoing', { updatedAt: clock.advance(MINUTE) })).body.response,
      'notGoing',
    );
  });
}
