import { otherThan, takeCodeMail } from '../support/codeMail';
import { button, expect, field, openTab, test, text } from '../support/journey';
import { join, setUpTeam, signUp } from '../support/people';

const newAddress = () => `${crypto.randomUUID()}@example.com`;
const storedTokens = page => page.evaluate(() => JSON.parse(localStorage.getItem('keychain')));
const expectSignedInAs = (page, { user }) =>
  expect.poll(async () => (await storedTokens(page))?.userId).toBe(user.id);

async function fillIn(page, values, action) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
  await button(page, action).click();
}

test('signs up, confirms the address, changes the password, signs out and signs in again', async ({
  openPhone,
  server,
}) => {
  const email = newAddress();
  const page = await openPhone();
  await fillIn(page, { Email: email }, 'Create account');
  await fillIn(page, { Name: 'Ana Lima', Password: 'short' }, 'Create account');
  await expect(text(page, 'Use at least 8 characters')).toBeVisible();
  await fillIn(page, { Password: 'the first password' }, 'Create account');

  await button(page, 'Settings').click();
  await button(page, /^Confirm your email/).click();
  const { code } = await takeCodeMail(server, email, 'confirmEmail');
  await fillIn(page, { Code: code }, 'Confirm');
  await expect(text(page, 'Email confirmed')).toBeVisible();
  await expect(button(page, /^Confirm your email/)).toBeHidden();

  await button(page, 'Change password').click();
  await fillIn(
    page,
    { 'Current password': 'not the one', 'New password': 'the second password' },
    'Save password',
  );
  await expect(text(page, 'That is not your current password.')).toBeVisible();
  await fillIn(page, { 'Current password': 'the first password' }, 'Save password');

  const { refreshToken } = await storedTokens(page);
  await button(page, 'Sign out').click();
  await fillIn(page, { Email: email, Password: 'the first password' }, 'Sign in');
  await expect(text(page, 'Wrong email or password')).toBeVisible();
  expect(await storedTokens(page)).toBeNull();
  const refresh = () =>
    server.backend.send({ method: 'POST', path: '/auth/refresh', body: { refreshToken } });
  await expect.poll(async () => (await refresh()).status).toBe(401);

  await fillIn(page, { Password: 'the second password' }, 'Sign in');
  await expect(button(page, 'Settings')).toBeVisible();
});

test('an invited newcomer signs in by code, and joins under the name that they give', async ({
  openPhone,
  server,
}) => {
  const { manager, team, path } = await setUpTeam(server.backend);
  const email = newAddress();
  const page = await openPhone(undefined, { path: `/join/${team.inviteCode}` });
  await expect(text(page, /to join your team/)).toBeVisible();
  await fillIn(page, { Email: email }, 'Email me a link');
  await button(page, 'Send link').click();
  const { code } = await takeCodeMail(server, email);
  await fillIn(page, { Code: otherThan(code) }, 'Continue');
  await expect(text(page, /is wrong or has expired/)).toBeVisible();
  await fillIn(page, { Code: code }, 'Continue');
  await fillIn(page, { Name: 'Ben Okoro' }, 'Continue');
  await button(page, 'Join team').click();

  await openTab(page, 'Settings');
  await expect(button(page, /^Ben Okoro/)).toBeVisible();
  const { items } = await manager.call('GET', `${path}/memberships`);
  expect(items.map(({ playerName }) => playerName)).toContain('Ben Okoro');
});

test('a forgotten password is replaced through the link, which works once', async ({
  openPhone,
  server,
}) => {
  const person = await signUp(server.backend);
  const { email } = person;
  const { code } = await takeCodeMail(server, email, 'confirmEmail');
  await person.call('POST', '/account/confirm-email', { code });
  const page = await openPhone();
  await fillIn(page, { Email: email }, 'Forgot password?');
  await button(page, 'Send link').click();
  await expect(text(page, 'Check your email')).toBeVisible();

  const { link } = await takeCodeMail(server, email);
  await page.goto(link);
  await fillIn(page, { 'New password': 'a new password' }, 'Save password');
  await expect(button(page, 'Settings')).toBeVisible();
  await person.call('POST', '/auth/login', { email, password: 'a new password' });

  await page.goto(link);
  await button(page, 'Use the link').click();
  await expect(text(page, 'This link no longer works')).toBeVisible();
  await expectSignedInAs(page, person);
});

test('a signed-in user resets their own password, and is asked before a link switches account', async ({
  openPhone,
  server,
}) => {
  const { manager, player, team } = await setUpTeam(server.backend);
  const page = await openPhone(manager, { team });
  await openTab(page, 'Settings');
  await button(page, 'Change password').click();
  await button(page, 'Forgot password?').click();
  await button(page, 'Send link').click();
  await fillIn(page, { Code: (await takeCodeMail(server, manager.email)).code }, 'Continue');
  await fillIn(page, { 'New password': 'a new password' }, 'Save password');
  await expect(button(page, 'Change password')).toBeVisible();

  await player.call('POST', '/auth/magic-link', { email: player.email });
  await page.goto((await takeCodeMail(server, player.email)).link);
  await expect(text(page, `You are signed in as ${manager.email}`)).toBeVisible();
  await button(page, 'Use the link').click();
  await expect(text(page, /old password .* no longer works/)).toBeVisible();
  await button(page, 'Not now').click();
  await expectSignedInAs(page, player);
});

test('the last manager names a successor and deletes their account', async ({
  openPhone,
  server,
}) => {
  const { manager, team, path } = await setUpTeam(server.backend);
  const ben = await join(server.backend, team, 'Ben Okoro');
  const { sport, timeZone, currency } = team;
  await manager.call('POST', '/teams', { name: 'Sunday Five', sport, timeZone, currency });
  const page = await openPhone(manager, { team });
  await openTab(page, 'Settings');
  await button(page, 'Delete account').click();
  await field(page, 'Who manages Thursday FC after you?').selectOption({ label: 'Ben Okoro' });
  await button(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText('Sunday Five will be deleted');
  await button(page, 'Delete for good').click();

  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await manager.send('GET', '/account')).status).toBe(401);
  expect((await ben.send('POST', `${path}/invite-code`)).status).toBe(200);
});

test('an account is deleted on the web, without the app or JavaScript', async ({
  browser,
  server,
}) => {
  const { manager, team, path } = await setUpTeam(server.backend);
  const ben = await join(server.backend, team, 'Ben Okoro');
  const page = await browser.newPage({ javaScriptEnabled: false });
  await page.goto(`${server.url}/delete-account`);
  await fillIn(page, { Email: manager.email }, 'Email me a code');
  await fillIn(
    page,
    { Code: (await takeCodeMail(server, manager.email, 'deleteAccount')).code },
    'Continue',
  );
  await field(page, 'Who manages Thursday FC after you?').selectOption({ label: 'Ben Okoro' });
  await button(page, 'Delete account').click();

  await expect(page.getByRole('status')).toHaveText('Your account has been deleted.');
  expect((await manager.send('GET', '/account')).status).toBe(401);
  expect((await ben.send('POST', `${path}/invite-code`)).status).toBe(200);
  await page.close();
});
