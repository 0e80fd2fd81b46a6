import assert from 'node:assert/strict';
import { test } from 'node:test';

import { weeklyKickOffs } from '@turnout/core/schedule/repeats';

import { assertRefused } from './assertRefused';

export function matchCases({ setUp }) {
  async function setUpSeries() {
    const club = await setUp();
    const seriesId = crypto.randomUUID();
    const ids = [];
    for (const startsAt of weeklyKickOffs(
      { date: '2027-03-11', time: '20:00' },
      4,
      'Europe/London',
    )) {
      ids.push((await club.schedule({ startsAt, seriesId })).id);
    }
    await club.manager.call('POST', `/matches/${ids[2]}/result`, {
      teamScore: 1,
      opponentScore: 0,
    });
    const column = field => club.read().then(({ matches }) => ids.map(id => matches[id][field]));
    return { ...club, second: `/matches/${ids[1]}`, column };
  }

  test('names the field of bad input, and counts characters', async () => {
    const { path, match, manager } = await setUp();
    const create = fields =>
      manager.send('POST', `${path}/matches`, {
        opponent: 'A',
        startsAt: match.startsAt,
        ...fields,
      });

    for (const opponent of ['  ', 'x'.repeat(61), 'a\0b', '\ud83d', 7, undefined])
      await assertRefused(create({ opponent }), 422, 'invalid_input', /^opponent: /);
    for (const startsAt of ['tomorrow', '2027-02-30T10:00:00Z', '0001-01-01T00:00:00Z'])
      await assertRefused(create({ startsAt }), 422, 'invalid_input', /^startsAt: /);
    await assertRefused(create({ lat: 51.5 }), 422, 'invalid_input', /^lat: /);

    const { body } = await create({
      opponent: '🦊'.repeat(60),
      startsAt: '2027-01-14T21:00:00+01:00',
      lat: 0,
      lng: 0,
    });
    assert.deepEqual(
      [body.opponent, body.startsAt, body.lat],
      ['🦊'.repeat(60), '2027-01-14T20:00:00.000Z', 0],
    );
  });

  test('moves this and following by the local clock, and leaves finished ones alone', async () => {
    const { manager, second, column } = await setUpSeries();
    await manager.call('PATCH', second, {
      startsAt: '2027-03-19T19:00:00Z',
      venueName: 'Park Dome',
      scope: 'following',
    });

    assert.deepEqual(await column('startsAt'), [
      '2027-03-11T20:00:00.000Z',
      '2027-03-19T19:00:00.000Z',
      '2027-03-25T20:00:00.000Z',
      '2027-04-02T18:00:00.000Z',
    ]);
    assert.deepEqual(await column('venueName'), ['', 'Park Dome', '', 'Park Dome']);
  });

  test('cancels this and following, and reinstates one', async () => {
    const { manager, second, column } = await setUpSeries();
    await manager.call('POST', `${second}/cancel`, { scope: 'following' });
    assert.deepEqual(await column('status'), ['scheduled', 'cancelled', 'finished', 'cancelled']);
    await manager.call('POST', `${second}/reinstate`);
    assert.deepEqual(await column('status'), ['scheduled', 'scheduled', 'finished', 'cancelled']);
  });

  test('keeps the answers of a cancelled match', async () => {
    const { match, matchPath, manager, player, answer, read } = await setUp();
    await answer(player, 'going');
    await manager.call('POST', `${matchPath}/cancel`);

    assert.deepEqual((await read()).attendance[match.id], [
      { membershipId: player.membership.id, response: 'going', waitlisted: false, outdated: false },
    ]);
  });
}
