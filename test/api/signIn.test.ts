import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { DAY, MINUTE } from '@turnout/core/time/instants';
import { addJob } from '@turnout/server/jobs/jobQueue';

import { apiUser } from '../../dev/apiUser';
import { otherThan, takeCodeMail } from '../support/codeMail';
import { tablesHolding } from '../support/databaseSearch';
import { eventually } from '../support/eventually';
import { join, setUpTeam, signUp } from '../support/people';
import { startScratchServer } from '../support/scratchServer';
import { createTestClock } from '../support/testClock';

let server, backend, nobody;
const clock = createTestClock();

before(async () => {
  server = await startScratchServer({
    clock: clock.now,
    // The request limit is left at its default.
    environment: { REQUESTS_PER_MINUTE: '', LOG_LEVEL: 'silent' },
  });
  ({ backend } = server);
  nobody = apiUser(backend);
});
after(() => server.stop());

const newAddress = () => `${crypto.randomUUID()}@example.com`;
const times = (count, work) =>
  Promise.all(Array.from({ length: count }, (_, index) => work(index)));
const statuses = replies => replies.map(({ status }) => status).sort();
const logIn = ({ email, password }) => nobody.send('POST', '/auth/login', { email, password });
const refresh = ({ refreshToken }) => nobody.send('POST', '/auth/refresh', { refreshToken });
const redeem = proof => nobody.send('POST', '/auth/magic-link/redeem', proof);
const isSignedIn = async ({ accessToken }) =>
  (await apiUser(backend, accessToken).send('GET', '/account')).status === 200;

async function signInMail(email) {
  await nobody.call('POST', '/auth/magic-link', { email });
  return takeCodeMail(server, email);
}

async function signInByMail(email) {
  const { body } = await redeem({ token: (await signInMail(email)).token });
  return { ...body, ...apiUser(backend, body.accessToken) };
}

async function confirmedPerson() {
  const person = await signUp(backend);
  const { code } = await takeCodeMail(server, person.email, 'confirmEmail');
  await person.call('POST', '/account/confirm-email', { code });
  return person;
}

describe('passwords', () => {
  test('an address is the same in any case and with spaces around it', async () => {
    const { user, password } = await signUp(backend, 'Ana', { email: ' Ana.Lima@Example.COM ' });
    assert.equal(user.email, 'ana.lima@example.com');
    assert.equal(
      (await logIn({ email: 'ANA.LIMA@example.com\n', password })).body.user.id,
      user.id,
    );
    const again = await nobody.send('POST', '/auth/register', { ...user, password });
    assert.deepEqual([again.status, again.body.code], [409, 'email_taken']);
  });

  test('any 8 to 128 characters will do, and are stored as Argon2id', async () => {
    const register = password =>
      nobody.send('POST', '/auth/register', { email: newAddress(), displayName: 'Ana', password });
    for (const password of ['a'.repeat(7), '🏐'.repeat(7), 'a'.repeat(129)]) {
      const { status, body } = await register(password);
      assert.equal(status, 422);
      assert.match(body.message, /^password: /);
    }
    for (const password of ['a'.repeat(8), '🏐'.repeat(128), ' two\0words ']) {
      const { email } = (await register(password)).body.user;
      assert.equal((await logIn({ email, password })).status, 200);
    }
    assert.deepEqual(await tablesHolding(server, '$argon2id$'), ['public.users']);
  });

  test('an accent counts the same however the keyboard spells it', async () => {
    const { email, password } = await signUp(backend, 'Zé', { password: 'coração do Zé' });
    assert.equal((await logIn({ email, password: password.normalize('NFD') })).status, 200);
  });

  test('a wrong password, an unknown address and an account without a password get one reply', async () => {
    const addresses = [
      (await signUp(backend)).email,
      newAddress(),
      (await signInByMail(newAddress())).user.email,
    ];
    for (const email of addresses) {
      const { status, body } = await logIn({ email, password: 'not the one' });
      assert.deepEqual(
        [status, body],
        [401, { code: 'wrong_credentials', message: 'Wrong email or password' }],
      );
    }
  });

  test('guesses are limited per account, which stops neither a neighbour nor the sign-in mail', async () => {
    const [person, neighbour] = await times(2, () => signUp(backend));
    for (const email of [person.email, newAddress()]) {
      const replies = await times(12, () => logIn({ email, password: 'not the one' }));
      assert.deepEqual(statuses(replies), [...Array(10).fill(401), 429, 429]);
    }
    assert.equal((await logIn(person)).status, 429);
    assert.equal((await logIn(neighbour)).status, 200);
    assert.ok(await isSignedIn(await signInByMail(person.email)));
  });

  test('a change needs the current password, and ends the other sign-ins', async () => {
    const person = await signUp(backend);
    const otherPhone = (await logIn(person)).body;
    const password = 'a new password';
    for (const currentPassword of [undefined, 'not the one']) {
      const { status, body } = await person.send('PUT', '/account/password', {
        currentPassword,
        password,
      });
      assert.deepEqual([status, body.code], [403, 'wrong_password']);
    }
    await person.call('PUT', '/account/password', { currentPassword: person.password, password });

    assert.deepEqual([await isSignedIn(person), await isSignedIn(otherPhone)], [true, false]);
    assert.equal((await logIn(person)).status, 401);
    assert.equal((await logIn({ ...person, password })).status, 200);
  });

  test('a forgotten one can be replaced just after a sign-in by mail, and not later', async () => {
    const { email } = await confirmedPerson();
    const phone = await signInByMail(email);
    await phone.call('PUT', '/account/password', { password: 'a new password' });
    assert.equal((await logIn({ email, password: 'a new password' })).status, 200);

    clock.advance(15 * MINUTE);
    const later = apiUser(backend, (await refresh(phone)).body.accessToken);
    assert.equal(
      (await later.send('PUT', '/account/password', { password: 'yet another' })).status,
      403,
    );
  });
});

describe('tokens', () => {
  test('access lasts 15 minutes, and a refresh token 180 days', async () => {
    const person = await signUp(backend);
    clock.advance(14 * MINUTE);
    assert.equal(await isSignedIn(person), true);
    clock.advance(MINUTE);
    assert.equal(await isSignedIn(person), false);

    clock.advance(179 * DAY);
    const renewed = (await refresh(person)).body;
    assert.equal(await isSignedIn(renewed), true);
    clock.advance(180 * DAY);
    assert.equal((await refresh(renewed)).status, 401);
  });

  test('a refresh token works until its successor is used, and reuse then ends that sign-in alone', async () => {
    const first = await signUp(backend);
    const otherPhone = (await logIn(first)).body;
    const lost = (await refresh(first)).body;
    const second = (await refresh(first)).body;
    const third = (await refresh(second)).body;
    assert.equal(new Set([first, lost, second, third].map(each => each.refreshToken)).size, 4);
    assert.equal(await isSignedIn(third), true);

    assert.equal((await refresh(first)).status, 401);
    assert.equal((await refresh(third)).status, 401);
    assert.deepEqual([await isSignedIn(third), await isSignedIn(otherPhone)], [false, true]);
  });

  test('logging out ends both tokens', async () => {
    const person = await signUp(backend);
    await person.call('POST', '/auth/logout');
    assert.deepEqual([await isSignedIn(person), (await refresh(person)).status], [false, 401]);
  });

  test('no table holds a token or a password', async () => {
    const { accessToken, refreshToken, password, email } = await signUp(backend);
    const { token } = await signInMail(email);
    for (const secret of [accessToken, refreshToken, password, token])
      assert.deepEqual(await tablesHolding(server, secret), []);
  });

  test('a push token follows whoever signed in on the phone last, and goes with the sign-in', async () => {
    const [first, second] = await times(2, () => signUp(backend));
    const put = (person, token) =>
      person.call('PUT', '/account/push-token', { token, platform: 'ios' });
    const held = () => server.db.selectFrom('pushTokens').select(['token', 'userId']).execute();
    await put(first, 'old');
    await put(first, 'new');
    await put(second, 'new');
    await first.call('DELETE', '/account/push-token');
    assert.deepEqual(await held(), [{ token: 'new', userId: second.user.id }]);
    await second.call('DELETE', '/account/push-token');
    await put(first, 'newer');
    await first.call('POST', '/auth/logout');
    assert.deepEqual(await held(), []);
  });
});

describe('the sign-in mail', () => {
  test('is answered alike for any address, and makes an account only when redeemed', async () => {
    const email = newAddress();
    for (const address of [(await signUp(backend)).email, email]) {
      const { status, body } = await nobody.send('POST', '/auth/magic-link', {
        email: address,
        locale: 'en-IE',
      });
      assert.deepEqual([status, body], [204, '']);
    }
    const { code } = await takeCodeMail(server, email);
    assert.deepEqual(await tablesHolding(server, email), ['public.mail_codes']);

    const { user } = (
      await redeem({ email: email.toUpperCase(), code: ` ${code.slice(0, 3)} ${code.slice(3)}` })
    ).body;
    assert.deepEqual(
      [user.email, user.emailConfirmed, user.hasPassword, user.locale],
      [email, true, false, 'en-IE'],
    );
  });

  test('outlasts a mail scanner, and then works once', async () => {
    const email = newAddress();
    const { link, token, code } = await signInMail(email);
    for (const method of ['HEAD', 'GET', 'GET'])
      assert.equal((await fetch(link, { method })).status, 200);

    const replies = await times(6, index => redeem(index % 2 ? { token } : { email, code }));
    assert.deepEqual(statuses(replies), [200, 401, 401, 401, 401, 401]);
  });

  test('lasts 10 minutes', async () => {
    const [early, late] = [newAddress(), newAddress()];
    const [first, second] = [await signInMail(early), await signInMail(late)];
    clock.advance(9 * MINUTE);
    assert.equal((await redeem({ token: first.token })).status, 200);
    clock.advance(MINUTE);
    assert.equal((await redeem({ token: second.token })).body.code, 'code_invalid');
    assert.equal((await redeem({ email: late, code: second.code })).body.code, 'code_invalid');
  });

  test('gives five tries at the code, and wrong ones do not lock its reader out of the link', async () => {
    for (const [wrongTries, byCode, byLink] of [
      [4, 200, 401],
      [5, 401, 200],
    ]) {
      const email = newAddress();
      const { code, token } = await signInMail(email);
      await times(wrongTries, () => redeem({ email, code: otherThan(code) }));
      assert.equal((await redeem({ email, code })).status, byCode);
      assert.equal((await redeem({ token })).status, byLink);
    }
  });

  test('fresh mails do not buy endless guesses', async () => {
    const email = newAddress();
    await times(20, () => redeem({ email, code: '000000' }));
    const { code, token } = await signInMail(email);
    assert.equal((await redeem({ email, code })).status, 429);
    assert.equal((await redeem({ token })).status, 200);
  });

  test('still works after another was asked for, and using either ends both', async () => {
    const email = newAddress();
    const [first, second] = [await signInMail(email), await signInMail(email)];
    assert.equal((await redeem({ email, code: first.code })).status, 200);
    assert.equal((await redeem({ token: second.token })).status, 401);
  });

  test('is limited per recipient', async () => {
    const email = newAddress();
    const replies = await times(7, () => nobody.send('POST', '/auth/magic-link', { email }));
    assert.deepEqual(statuses(replies), [204, 204, 204, 204, 204, 429, 429]);
  });

  test('names the field that is missing', async () => {
    const { status, body } = await redeem({ email: newAddress() });
    assert.deepEqual([status, body.message], [422, 'code: This is required']);
  });

  test('ends the password, sign-ins and calendar feed of an address that it is first to prove', async () => {
    const earlier = await signUp(backend);
    const feed = await earlier.call('POST', '/account/calendar-link');
    const owner = await signInByMail(earlier.email);
    assert.equal((await fetch(feed.url)).status, 404);
    assert.deepEqual(
      [owner.user.id, owner.user.hasPassword, owner.passwordEnded],
      [earlier.user.id, false, true],
    );
    assert.equal(await isSignedIn(earlier), false);
    assert.deepEqual(statuses([await logIn(earlier), await refresh(earlier)]), [401, 401]);
  });

  test('leaves those of a confirmed address alone', async () => {
    const person = await confirmedPerson();
    assert.equal((await signInByMail(person.email)).passwordEnded, false);
    assert.deepEqual([await isSignedIn(person), (await logIn(person)).status], [true, 200]);
  });
});

test('sign-up mails a code that confirms the address and does nothing else', async () => {
  const [person, other] = await times(2, () => signUp(backend));
  const confirm = (who, code) => who.send('POST', '/account/confirm-email', { code });
  assert.equal(person.user.emailConfirmed, false);
  const expired = await takeCodeMail(server, person.email, 'confirmEmail');
  assert.equal((await redeem({ email: person.email, code: expired.code })).status, 401);
  assert.equal((await confirm(other, expired.code)).status, 422);

  clock.advance(DAY);
  const nextDay = apiUser(backend, (await refresh(person)).body.accessToken);
  assert.equal((await confirm(nextDay, expired.code)).body.code, 'wrong_code');
  await nextDay.call('POST', '/account/confirm-email');
  const { code } = await takeCodeMail(server, person.email, 'confirmEmail');
  const { emailConfirmed, hasPassword } = (await confirm(nextDay, code)).body;
  assert.deepEqual([emailConfirmed, hasPassword], [true, true]);
});

test('30 people sign up, log in, join and poll from one address, and nobody is refused', async () => {
  const { team, path } = await setUpTeam(backend);
  await times(30, async index => {
    const person = await join(backend, team, `Player ${index}`);
    assert.equal((await logIn({ ...person, password: 'a typing slip' })).status, 401);
    assert.equal((await logIn(person)).status, 200);
    assert.deepEqual(
      statuses(await times(12, () => person.send('GET', `${path}/changes`))),
      Array(12).fill(200),
    );
    await takeCodeMail(server, person.email, 'confirmEmail');
  });
});

test('sign-up works while mail is down, and its mail follows', async () => {
  server.inbox.setOutage(true);
  const { email } = await signUp(backend);
  await eventually(async () => {
    const { rowCount } = await server.pool.query(
      'SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
    );
    assert.ok(rowCount > 0);
  });
  server.inbox.setOutage(false);
  await takeCodeMail(server, email, 'confirmEmail');
});

test('the daily job clears what has expired, and nothing else', async () => {
  async function leaveTraces() {
    const { manager, player, path } = await setUpTeam(backend);
    await manager.call(
      'PATCH',
      path,
      { name: 'Friday FC' },
      { headers: { 'idempotency-key': crypto.randomUUID() } },
    );
    for (const { email } of [manager, player]) await takeCodeMail(server, email, 'confirmEmail');
  }
  await leaveTraces();
  clock.advance(366 * DAY);
  await leaveTraces();

  await addJob(server.db, 'clearExpired');
  const left = { signIns: 2, accessTokens: 2, refreshTokens: 2, mailCodes: 2, writeKeys: 1 };
  await eventually(async () => {
    for (const [table, count] of Object.entries(left))
      assert.equal((await server.db.selectFrom(table).selectAll().execute()).length, count, table);
  });
});
