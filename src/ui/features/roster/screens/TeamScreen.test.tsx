import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { setUpTeam } from '../../../../../test/support/people';
import { showApp } from '../../../../../test/support/showApp';

const press = element => act(async () => void fireEvent.press(element));
const tap = text => press(screen.getAllByText(text).at(-1));
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

async function showOfflineRoster(role) {
  const backend = createFakeBackend();
  const { team, [role]: person } = await setUpTeam(backend);
  await showApp(backend, { person, team, faults: { failure: 'unreachable' } });
  await press(await screen.findByText('Team'));
  await screen.findByText(team.inviteCode);
}

test('a player edits their own details offline, and nobody else’s', async () => {
  await showOfflineRoster('player');
  expect(screen.queryByLabelText(/Add player|Team settings/)).toBeNull();
  await tap('Ana Lima');
  const back = await screen.findByLabelText('Back');
  expect(screen.queryByLabelText('Edit')).toBeNull();
  expect(screen.queryByText('Manage')).toBeNull();
  await press(back);

  await tap('Dev Rao');
  await press(await screen.findByLabelText('Edit'));
  await type('Shirt number', 'nine');
  await tap('Save');
  await screen.findByText('Enter a number');
  await type('Shirt number', '0');
  await tap('Save');
  expect(await screen.findByText('0 · You')).toBeOnTheScreen();
  expect(screen.getByText('Offline – changes pending')).toBeOnTheScreen();
});

test('offline, a typed player can be added and removed, and a role change says that it must wait', async () => {
  await showOfflineRoster('manager');
  await tap('Add player');
  await type('Name', 'Ben Okoro');
  await tap('Save');
  await tap('Ben Okoro');
  await tap('Remove from team');
  await tap('Remove');
  await screen.findByText('Removed');
  await press(screen.getByLabelText('Back'));

  await tap('Dev Rao');
  await tap('Make manager');
  await screen.findByText('Make Dev Rao a manager?');
  await tap('Make manager');
  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.queryByText('Manager')).toBeNull();
});
