import { screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { setUpTeam } from '../../../../../test/support/people';
import { expectText, press, pressInSheet, type } from '../../../../../test/support/screenSteps';
import { showApp } from '../../../../../test/support/showApp';

async function openSettings(failure = 'none') {
  const backend = createFakeBackend();
  const { team, path, manager } = await setUpTeam(backend);
  const app = await showApp(backend, { person: manager, team, faults: { failure } });
  await press('Settings');
  return { ...app, path, manager };
}

async function rename(name) {
  await press('Ana Lima');
  await type('Name', name);
  await press('Save');
  await screen.findByText(name);
}

test('signing out asks before discarding changes, and sends them when it can', async () => {
  const { faults, manager, path } = await openSettings('unreachable');
  const { accessToken } = await manager.call('POST', '/auth/login', manager);
  const fromOtherPhone = route =>
    manager.call('GET', route, undefined, { headers: { authorization: `Bearer ${accessToken}` } });
  await rename('Ana Duarte');
  await press('Sign out');
  await pressInSheet('Stay signed in');
  await expectText('Offline – changes pending');

  faults.failure = 'none';
  await press('Sign out');
  await screen.findByText('Sign in');
  expect((await fromOtherPhone('/account')).displayName).toBe('Ana Duarte');
  expect((await fromOtherPhone(`${path}/changes`)).memberships[0].playerName).toBe('Ana Duarte');
  await waitFor(async () => expect((await manager.send('GET', '/account')).status).toBe(401));
});

test('discarding signs out without a connection, and leaves nothing of the user on the phone', async () => {
  const { device, manager } = await openSettings('unreachable');
  await rename('Ana Duarte');
  await press('Sign out');
  await pressInSheet('Discard and sign out');

  await screen.findByText('Sign in');
  await waitFor(() => expect(JSON.stringify([...device.stored])).not.toContain(manager.user.id));
  expect(await device.vault.read()).toBeNull();
});

test('the language also becomes that of the account, and the theme is kept', async () => {
  const { device, manager } = await openSettings();
  await press('Theme');
  await pressInSheet('Dark');
  await press('Language');
  await pressInSheet('Deutsch');

  await waitFor(async () => expect((await manager.call('GET', '/account')).locale).toBe('de-GB'));
  await waitFor(() =>
    expect(JSON.parse(device.stored.get('preferences'))).toMatchObject({
      language: '"de"',
      theme: '"dark"',
    }),
  );
});

test('shows the version, and opens the legal pages of the server', async () => {
  const { device } = await openSettings();
  await press('Privacy policy');
  await waitFor(() => expect(device.opened).toEqual(['https://turnout.example/privacy']));
  expect(screen.getByText('1.0.0')).toBeOnTheScreen();
});

test('deleting the account needs a connection, and says so', async () => {
  await openSettings('unreachable');
  await press('Delete account');
  await screen.findByText('Who manages Thursday FC after you?');
  await press('Delete account');
  await expectText(/This needs a connection/);
});
