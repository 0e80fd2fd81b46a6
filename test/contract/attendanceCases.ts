import assert from 'node:assert/strict';
import { test } from 'node:test';

import { turnoutOf } from '@turnout/core/model/attendance';
import { DAY, HOUR, MINUTE, shift } from '@turnout/core/time/instants';

import { assertRefused } from './assertRefused';

export function attendanceCases({ clock, setUp }) {
  async function setUpSquad(names, fields = {}) {
    const club = await setUp(fields);
    const ids = {};
    for (const name of names) ids[name] = (await club.addPlayer(name)).id;
    return {
      ...club,
      ids,
      answerFor: (name, response = 'going') =>
        club.answer(club.manager, response, { membershipId: ids[name] }),
      async those(standing) {
        const { memberships, attendance } = await club.read();
        return turnoutOf(memberships, attendance[club.match.id])
          [standing].map(member => member.playerName)
          .join();
      },
    };
  }

  test("locks a player's answer at kick-off by its own clock, but not a manager's", async () => {
    const { manager, player, answer } = await setUp({ startsAt: shift(clock.now(), MINUTE) });
    const updatedAt = clock.now();
    await assertRefused(
      answer(player, 'going', { membershipId: manager.membership.id }),
      403,
      'managers_only',
    );
    clock.advance(MINUTE);

    await assertRefused(answer(player, 'going', { updatedAt }), 409, 'rsvp_locked');
    assert.equal(
      (await answer(manager, 'going', { membershipId: player.membership.id })).body.response,
      'going',
    );
  });

  test('asks again after a big move only, also those whose answer was still queued', async () => {
    const { match, matchPath, manager, player, answer, answerFor, those } = await setUpSquad(['A']);
    await answerFor('A');
    await manager.call('PATCH', matchPath, {
      notes: 'White kit',
      startsAt: shift(match.startsAt, HOUR),
    });
    assert.equal(await those('going'), 'A');

    const updatedAt = clock.now();
    clock.advance(MINUTE);
    const moved = await manager.call('PATCH', matchPath, { startsAt: shift(match.startsAt, DAY) });
    await answer(player, 'going', { updatedAt });
    await answer(manager, 'going', { forStartsAt: match.startsAt });
    assert.equal(await those('going'), '');

    await answer(player, 'going', { forStartsAt: moved.startsAt });
    assert.equal(await those('going'), 'Dev Rao');
  });

  test('keeps the answers across a move when the manager says so', async () => {
    const { match, matchPath, manager, player, answer, answerFor, those } = await setUpSquad(['A']);
    await answerFor('A');
    await manager.call('PATCH', matchPath, {
      startsAt: shift(match.startsAt, DAY),
      keepAnswers: true,
    });
    await answer(player, 'going', { forStartsAt: match.startsAt });

    assert.equal(await those('going'), 'A,Dev Rao');
  });

  test('moves the next one up on a decline, a higher cap or by hand, and a repeat keeps its place', async () => {
    const { matchPath, manager, ids, answerFor, those } = await setUpSquad([...'ABCDEF'], {
      maxPlayers: 2,
    });
    for (const name of 'ABCDEFAC') await answerFor(name);
    assert.deepEqual([await those('going'), await those('waiting')], ['A,B', 'C,D,E,F']);

    assert.equal((await answerFor('A', 'notGoing')).status, 200);
    assert.equal((await answerFor('A')).body.waitlisted, true);
    assert.deepEqual([await those('going'), await those('waiting')], ['B,C', 'D,E,F,A']);

    await manager.call('PATCH', matchPath, { maxPlayers: 3 });
    await manager.call('POST', `${matchPath}/move-up`, { membershipId: ids.F });
    assert.deepEqual([await those('going'), await those('waiting')], ['B,C,D,F', 'E,A']);
  });

  test("gives a removed player's place to the next one", async () => {
    const { path, manager, ids, answerFor, those } = await setUpSquad([...'AB'], { maxPlayers: 1 });
    for (const name of 'AB') await answerFor(name);
    await manager.call('DELETE', `${path}/memberships/${ids.A}`);
    await manager.call('PATCH', `${path}/memberships/${ids.A}`, { active: true });

    assert.equal(await those('going'), 'B');
  });

  test('confirms exactly ten of twenty who answer at once', async () => {
    const names = [...'ABCDEFGHIJKLMNOPQRST'];
    const { answerFor, those } = await setUpSquad(names, { maxPlayers: 10 });
    const replies = await Promise.all(names.map(name => answerFor(name)));

    const confirmed = names.filter((_, index) => replies[index].body.waitlisted === false);
    assert.equal(confirmed.length, 10);
    assert.deepEqual((await those('going')).split(',').sort(), confirmed);
  });
}
