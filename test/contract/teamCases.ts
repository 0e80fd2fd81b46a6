import assert from 'node:assert/strict';
import { test } from 'node:test';

import { apiUser } from '../../dev/apiUser';
import { signUp } from '../support/people';
import { assertRefused } from './assertRefused';

export function teamCases({ backend, setUp }) {
  test('signs in whatever the case of the address, and not with a wrong password', async () => {
    const { email, password, user } = await signUp(backend);
    const login = body => apiUser(backend).send('POST', '/auth/login', body);

    const { body } = await login({ email: ` ${email.toUpperCase()} `, password });
    assert.equal(body.user.id, user.id);
    await assertRefused(
      login({ email, password: 'not it at all' }),
      401,
      'wrong_credentials',
      /^Wrong email or password$/,
    );
    await apiUser(backend, body.accessToken).call('POST', '/auth/logout');
    await assertRefused(
      apiUser(backend, body.accessToken).send('GET', '/teams'),
      401,
      'signed_out',
    );
  });

  test('takes an invite code in any case and spacing, and twice', async () => {
    const { team, player, manager } = await setUp();
    const code = ` ${team.inviteCode.slice(0, 3)} ${team.inviteCode.slice(3)}`.toLowerCase();

    assert.equal(
      (await player.call('POST', '/teams/join', { code })).membership.id,
      player.membership.id,
    );
    assert.deepEqual([manager.membership.role, player.membership.role], ['manager', 'player']);
    await assertRefused(
      player.send('POST', '/teams/join', { code: '000000' }),
      404,
      'code_not_found',
      /^Code not found$/,
    );
  });

  test('sends only what changed, nothing when nothing did, and everything for another epoch', async () => {
    const { path, match, matchPath, manager, player, answer } = await setUp();
    const poll = query => player.send('GET', `${path}/changes?${query}`);
    const { revision, epoch } = (await poll('since=0')).body;
    assert.equal((await poll(`since=${revision}&epoch=${epoch}`)).status, 204);
    assert.equal((await poll(`since=${revision}&epoch=another`)).body.full, true);

    const held = poll(`since=${revision}&wait=5`);
    await answer(manager, 'going');
    const { body: answered } = await held;
    assert.deepEqual([answered.team, answered.matches, answered.memberships], [undefined, [], []]);
    assert.deepEqual(answered.attendance, {
      membershipIds: [manager.membership.id],
      matches: { [match.id]: [0] },
    });

    await manager.call('DELETE', matchPath);
    assert.deepEqual((await poll(`since=${answered.revision}`)).body.deleted, [match.id]);
  });

  test("ends a removed member's held poll without telling them anything", async () => {
    const { path, manager, player } = await setUp();
    const { revision } = await player.call('GET', `${path}/changes`);
    const held = player.send('GET', `${path}/changes?since=${revision}&wait=5`);
    await manager.call('DELETE', `${path}/memberships/${player.membership.id}`);

    await assertRefused(held, 404, 'not_found');
    assert.deepEqual(await player.call('GET', '/teams'), { items: [] });
  });

  test('deletes a team with all that it holds', async () => {
    const { path, match, matchPath, manager, player, answer } = await setUp();
    const membershipId = player.membership.id;
    await answer(player, 'going');
    await manager.call('POST', `${matchPath}/result`, {
      teamScore: 1,
      opponentScore: 0,
      playerStats: [{ membershipId, goals: 1 }],
      playerOfMatchId: membershipId,
    });
    await manager.call('POST', `${path}/expenses`, {
      description: 'Pitch',
      amount: '30',
      date: '2027-01-08',
      category: 'field',
      matchId: match.id,
      splitAmong: [membershipId],
    });
    await manager.call('DELETE', path);

    await assertRefused(player.send('GET', `${path}/changes`), 404, 'not_found');
  });
}
