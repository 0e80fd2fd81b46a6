import { takeCodeMail } from '../support/codeMail';
import { button, expect, field, openTab, test, text } from '../support/journey';
import { setUpTeam, signUp } from '../support/people';
import { demoPerson, shoot } from '../support/screenshots';

test('signing in', async ({ openPhone, server }) => {
  const email = 'ben.okoro@example.com';
  const page = await openPhone();
  await expect(button(page, 'Sign in')).toBeVisible();
  await shoot(page, 'sign-in');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('not the one');
  await button(page, 'Sign in').click();
  await expect(text(page, 'Wrong email or password')).toBeVisible();
  await shoot(page, 'sign-in-refused');

  await button(page, 'Create account').click();
  await shoot(page, 'sign-up');
  await button(page, 'Back').click();
  await button(page, 'Email me a link').click();
  await shoot(page, 'sign-in-by-mail');
  await button(page, 'Send link').click();
  const { code, link } = await takeCodeMail(server, email);
  await field(page, 'Code').fill(code);
  await shoot(page, 'sign-in-code');
  await button(page, 'Continue').click();
  await expect(field(page, 'Name')).toBeVisible();
  await shoot(page, 'sign-in-name');
  await page.goto(link);
  await expect(button(page, 'Get a new link')).toBeVisible();
  await shoot(page, 'sign-in-link-spent');
});

test('settings', async ({ openPhone, server }) => {
  const { person, team } = await demoPerson(server);
  const page = await openPhone(person, { team });
  await openTab(page, 'Settings');
  await shoot(page, 'settings');
  await text(page, 'Version').scrollIntoViewIfNeeded();
  await shoot(page, 'settings-end');
  await button(page, /^Language/).click();
  await shoot(page, 'settings-language');
  await button(page, 'Close').click();
  for (const [row, name] of [
    [/^Ana Lima/, 'name'],
    ['Change password', 'password'],
    ['Delete account', 'delete-account'],
  ]) {
    await button(page, row).click();
    await shoot(page, `settings-${name}`);
    await button(page, 'Back').click();
  }
});

test('settings without a team', async ({ openPhone, server }) => {
  const person = await signUp(server.backend, 'Maria-Magdalena Featherstonehaugh de Albuquerque');
  const page = await openPhone(person);
  await button(page, 'Settings').click();
  await shoot(page, 'account-settings');
  await button(page, /^Confirm your email/).click();
  await shoot(page, 'settings-confirm-email');

  await person.call('POST', '/auth/magic-link', { email: person.email });
  await page.goto((await takeCodeMail(server, person.email)).link);
  await expect(button(page, 'Use the link')).toBeVisible();
  await shoot(page, 'sign-in-link-switch');
  await button(page, 'Use the link').click();
  await expect(field(page, 'New password')).toBeVisible();
  await shoot(page, 'sign-in-new-password');
});

test('links opened without the app', async ({ page, server }) => {
  const { team, manager, schedule } = await setUpTeam(server.backend);
  await manager.call('POST', '/auth/magic-link', { email: manager.email });
  const paths = {
    join: `/join/${team.inviteCode}`,
    match: `/match/${(await schedule()).id}`,
    'sign-in': (await takeCodeMail(server, manager.email)).link.replace(server.appUrl, ''),
    error: '/nowhere',
  };
  for (const [name, path] of Object.entries(paths)) {
    const reply = await page.goto(server.url + path);
    expect(reply.status()).toBe(name === 'error' ? 404 : 200);
    await shoot(page, `page-${name}`);
  }
});

test('public pages', async ({ page, server }) => {
  const { manager } = await setUpTeam(server.backend);
  for (const path of ['privacy', 'terms', 'delete-account']) {
    await page.goto(`${server.url}/${path}`);
    await shoot(page, `page-${path}`);
  }
  await field(page, 'Email').fill(manager.email);
  await button(page, 'Email me a code').click();
  await field(page, 'Code').fill((await takeCodeMail(server, manager.email, 'deleteAccount')).code);
  await shoot(page, 'page-delete-account-code');
  await button(page, 'Continue').click();
  await expect(button(page, 'Delete account')).toBeVisible();
  await shoot(page, 'page-delete-account-confirm');
});
