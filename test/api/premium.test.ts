import assert from 'node:assert/strict';
import { after, afterEach, describe, test } from 'node:test';

import { DAY, HOUR, MINUTE, shift } from '@turnout/core/time/instants';
import { addJob } from '@turnout/server/jobs/jobQueue';
import { storesFrom } from '@turnout/server/premium/stores';

import { apiUser } from '../../dev/apiUser';
import { startServerProcess } from '../../dev/server/serverProcess';
import { localReceipt } from '../../dev/standIns/localReceipt';
import { eventually } from '../support/eventually';
import { startMockStores, STORE_SETTINGS } from '../support/mockStores';
import { join, signUp } from '../support/people';
import { startScratchServer } from '../support/scratchServer';

let now = new Date().toISOString();
const clock = () => now;
const inDays = days => shift(now, days * DAY);

const mock = await startMockStores(clock);
const stores = storesFrom(STORE_SETTINGS, mock.addresses);
const server = await startScratchServer({ clock, stores, environment: { LOG_LEVEL: 'silent' } });
after(() => server.stop().finally(mock.stop));
afterEach(() => Object.keys(mock.faults).forEach(name => delete mock.faults[name]));

const ana = await signUp(server.backend);
const ben = await signUp(server.backend, 'Ben Okoro');

async function newTeam(manager = ana) {
  const fields = { name: 'Thursday FC', sport: 'soccer', timeZone: 'UTC', currency: 'GBP' };
  const team = await manager.call('POST', '/teams', fields);
  const path = `/teams/${team.id}`;
  return {
    ...team,
    path,
    until: async () => (await manager.call('GET', path)).premiumUntil,
    /** Gives the new `premiumUntil`, or the refusal's status and code. */
    async claim({ source, receipt }, more = {}) {
      const { status, body } = await manager.send('POST', `${path}/entitlement`, {
        source,
        receipt,
        ...more,
      });
      return status === 200 ? body.premiumUntil : `${status} ${body.code}`;
    },
  };
}

/** Moves the clock on, with everyone still signed in, and runs the job of each minute. */
async function pass(milliseconds) {
  now = shift(now, milliseconds);
  await server.db
    .updateTable('accessTokens')
    .set({ expiresAt: inDays(1) })
    .execute();
  await addJob(server.db, 'findDuePurchases');
}

const becomes = (read, wanted) => eventually(async () => assert.equal(await read(), wanted));

function jobFailsWith(message) {
  const query = 'SELECT FROM graphile_worker.jobs WHERE last_error = $1';
  return becomes(async () => (await server.pool.query(query, [message])).rowCount > 0, true);
}

for (const source of ['apple', 'google']) {
  describe(source, async () => {
    const buyer = await signUp(server.backend);
    const sell = fields =>
      mock.sell(source, { buyerId: buyer.user.id, until: inDays(30), ...fields });

    test('a purchase sets premiumUntil, and the same receipt again adds nothing', async () => {
      const [team, sale] = [await newTeam(buyer), await sell()];
      assert.equal(await team.claim(sale), sale.until);
      assert.equal(await team.claim(sale), sale.until);
      assert.deepEqual((await buyer.call('GET', `${team.path}/entitlement`)).items, [
        {
          userId: buyer.user.id,
          teamId: team.id,
          productId: 'app.turnout.premium',
          expiresAt: sale.until,
          source,
        },
      ]);
    });

    test('one purchase serves one team, until its buyer moves it', async () => {
      const [teams, sale] = [[await newTeam(buyer), await newTeam(buyer)], await sell()];
      const answers = await Promise.all(teams.map(team => team.claim(sale)));
      assert.deepEqual([...answers].sort(), [sale.until, '409 purchase_in_use']);

      const [served, other] = answers[0] === sale.until ? teams : teams.reverse();
      assert.equal(await other.claim(sale, { move: true }), sale.until);
      assert.equal(await served.until(), null);
    });

    test('someone else’s purchase can be neither claimed nor moved', async () => {
      const [own, other, sale] = [await newTeam(buyer), await newTeam(ben), await sell()];
      assert.equal(await other.claim(sale), '409 purchase_not_yours');
      await own.claim(sale);
      assert.equal(await other.claim(sale, { move: true }), '409 purchase_not_yours');
      assert.deepEqual([await own.until(), await other.until()], [sale.until, null]);
    });

    for (const [name, fields, refusal] of [
      ['in its grace period', { state: 'grace' }],
      ['cancelled but not run out', { state: 'cancelled' }],
      ['from the sandbox', { isSandbox: true }],
      ['of another app', { app: 'com.example.other' }, '422 receipt_invalid'],
      ['of another product', { productId: 'app.turnout.stickers' }, '422 receipt_invalid'],
      ['expired', { state: 'expired', until: inDays(-1) }, '422 purchase_inactive'],
      ['cancelled and run out', { state: 'cancelled', until: inDays(-1) }, '422 purchase_inactive'],
      ['on hold', { state: 'onHold' }, '422 purchase_inactive'],
      ['refunded', { state: 'refunded' }, '422 purchase_inactive'],
    ]) {
      test(`a subscription that is ${name} grants ${refusal ? 'nothing' : 'Premium'}`, async () => {
        const [team, sale] = [await newTeam(buyer), await sell({ until: inDays(5), ...fields })];
        assert.equal(await team.claim(sale), refusal ?? sale.until);
        assert.equal(await team.until(), refusal ? null : sale.until);
      });
    }

    test('a made-up receipt, or the local Billing’s, grants nothing', async () => {
      const team = await newTeam(ben);
      const local = localReceipt({ purchaseId: '1', buyerId: ben.user.id, paidUntil: inDays(9) });
      for (const receipt of [local.receipt, '12345', 'eyJhbGciOiJFUzI1NiJ9.b.c', '..', '1/2?x'])
        assert.equal(await team.claim({ source, receipt }), '422 receipt_invalid');
      assert.equal(await team.until(), null);
    });

    test('a store that is down, or refuses our key, means try again', async () => {
      const [team, sale] = [await newTeam(buyer), await sell()];
      for (const fault of ['isDown', 'refusesKey']) {
        mock.faults[fault] = true;
        assert.equal(await team.claim(sale), '503 store_unavailable');
        mock.faults[fault] = false;
      }
      assert.equal(await team.until(), null);
      assert.equal(await team.claim(sale), sale.until);
    });

    test('a renewal is picked up ahead of the expiry or at it, and a refund within a day', async () => {
      const [team, sale] = [
        await newTeam(buyer),
        await sell({ until: shift(now, 3 * HOUR), isAcknowledged: true }),
      ];
      await team.claim(sale);
      for (const [wait, change] of [
        [2 * HOUR, { until: shift(now, 2.5 * HOUR) }],
        [HOUR / 2, { until: inDays(30) }],
        [DAY, { state: 'refunded' }],
      ]) {
        Object.assign(sale, change);
        await pass(wait);
        await becomes(team.until, change.until ?? null);
      }
    });

    test('a purchase whose team was deleted can be restored to another', async () => {
      const [first, sale] = [await newTeam(buyer), await sell()];
      await first.claim(sale);
      await buyer.call('DELETE', first.path);
      assert.equal(await (await newTeam(buyer)).claim(sale), sale.until);
    });

    test('paid time outlives the buyer’s account, and their new account can restore it', async () => {
      const leaver = await signUp(server.backend);
      const [team, sale] = [await newTeam(leaver), await sell({ buyerId: leaver.user.id })];
      await ben.call('POST', '/teams/join', { code: team.inviteCode });
      await team.claim(sale);
      await leaver.call('DELETE', '/account');
      assert.equal((await ben.call('GET', team.path)).premiumUntil, sale.until);

      const remade = await newTeam(await signUp(server.backend, 'Ana', { email: leaver.email }));
      assert.equal(await remade.claim(sale), '409 purchase_in_use');
      assert.equal(await remade.claim(sale, { move: true }), sale.until);
      assert.equal(
        await (await newTeam(ben)).claim(sale, { move: true }),
        '409 purchase_not_yours',
      );
    });
  });
}

const sell = (source, fields) =>
  mock.sell(source, { buyerId: ana.user.id, until: inDays(30), ...fields });

test('Apple’s sandbox is asked before the app’s first release too', async () => {
  mock.faults.isUnreleased = true;
  const [team, sale] = [await newTeam(), await sell('apple', { isSandbox: true })];
  assert.equal(await team.claim(await sell('apple')), '503 store_unavailable');
  assert.equal(await team.claim(sale), sale.until);
});

test('knowing the id of an Apple purchase that has no account is not enough to claim it', async () => {
  const base64 = part => Buffer.from(JSON.stringify(part)).toString('base64url');
  for (const buyerId of [crypto.randomUUID(), undefined]) {
    const [team, sale] = [
      await newTeam(await signUp(server.backend)),
      await sell('apple', { buyerId }),
    ];
    const homeMade = [{ alg: 'ES256' }, { transactionId: sale.id }, {}].map(base64).join('.');
    for (const receipt of [sale.id, homeMade])
      assert.equal(await team.claim({ ...sale, receipt }), '409 purchase_not_yours');
    assert.equal(await team.claim(sale), sale.until);
  }
});

test('a Google purchase is acknowledged, also after a failed try', async () => {
  mock.faults.failsToAcknowledge = true;
  const sale = await sell('google');
  assert.equal(await (await newTeam()).claim(sale), sale.until);
  await jobFailsWith('Google Play answered 503.');
  mock.faults.failsToAcknowledge = false;
  await becomes(() => sale.isAcknowledged, true);
});

test('a Google payment that completes later starts Premium by itself', async () => {
  const [team, sale] = [await newTeam(), await sell('google', { state: 'pending' })];
  assert.equal(await team.claim(sale), '422 purchase_inactive');
  sale.state = 'active';
  await pass(5 * MINUTE);
  await becomes(() => sale.isAcknowledged, true);
  assert.equal(await team.until(), sale.until);
});

test('a Google purchase that replaces another takes over its team, and ends it', async () => {
  const [first, second, old] = [await newTeam(), await newTeam(), await sell('google')];
  await first.claim(old);
  const next = await sell('google', { replaces: old, until: inDays(10) });
  assert.equal(await second.claim(next), '409 purchase_in_use');
  assert.equal(await first.until(), next.until);
  assert.equal(await second.claim(old, { move: true }), '422 purchase_inactive');
  await becomes(() => next.isAcknowledged, true);
});

test('an outage at the daily check ends nobody’s Premium, and the check is made up for', async () => {
  const [team, sale] = [await newTeam(), await sell('apple')];
  const paidUntil = await team.claim(sale);
  mock.faults.isDown = true;
  await pass(DAY);
  await jobFailsWith('The App Store answered 500.');
  assert.equal(await team.until(), paidUntil);

  sale.until = inDays(60);
  mock.faults.isDown = false;
  await becomes(team.until, sale.until);
});

test('a user’s claims are limited, and nobody else’s with them', async () => {
  const team = await newTeam(await signUp(server.backend));
  const guess = { source: 'apple', receipt: 'guess' };
  for (let tries = 0; tries < 30; tries++) await team.claim(guess);
  assert.equal(await team.claim(guess), '429 too_many_requests');
  assert.equal(await (await newTeam()).claim(guess), '422 receipt_invalid');
});

test('two purchases for one team do not add up', async () => {
  const team = await newTeam();
  const [long, short] = [await sell('apple', { until: inDays(300) }), await sell('google')];
  await team.claim(long);
  assert.equal(await team.claim(short), long.until);
  long.state = 'refunded';
  assert.equal(await team.claim(long), '422 purchase_inactive');
  assert.equal(await team.until(), short.until);
});

test('no request sets premiumUntil, and a player claims nothing', async () => {
  const premiumUntil = inDays(999);
  const team = await newTeam();
  await ana.send('PATCH', team.path, { name: 'Friday FC', premiumUntil });
  const made = await ana.call('POST', '/teams', { ...team, id: undefined, premiumUntil });
  const player = await join(server.backend, team, 'Dev Rao');
  const { source, receipt } = await sell('apple', { buyerId: player.user.id });
  const { status } = await player.send('POST', `${team.path}/entitlement`, { source, receipt });
  assert.deepEqual([status, made.premiumUntil, await team.until()], [403, null, null]);

  const sale = await sell('apple');
  assert.equal(await team.claim(sale, { premiumUntil, expiresAt: premiumUntil }), sale.until);
});

test('the release server grants nothing for the local Billing’s receipt', async context => {
  const { DATABASE_URL, SMTP_URL, MAIL_FROM } = server.settings;
  const release = await startServerProcess({ DATABASE_URL, SMTP_URL, MAIL_FROM });
  context.after(() => release.child.kill() && release.exited);

  const team = await newTeam();
  const local = localReceipt({ purchaseId: '1', buyerId: ana.user.id, paidUntil: inDays(9) });
  const { send } = apiUser(release.backend, ana.accessToken);
  const { status, body } = await send('POST', `${team.path}/entitlement`, local);
  assert.deepEqual([status, body.code, await team.until()], [422, 'store_not_set_up', null]);
});

test('half of a store’s settings, or a wrong key, is named in one line', () => {
  assert.throws(
    () => storesFrom({ APPLE_KEY_ID: 'A', APPLE_PRIVATE_KEY: 'key.p8' }, mock.addresses),
    {
      message: 'APPLE_ISSUER_ID is not set; APPLE_PRIVATE_KEY must be the text of the .p8 file',
    },
  );
});
