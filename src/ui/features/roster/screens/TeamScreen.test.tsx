import { screen, userEvent } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { setUpTeam } from '../../../../../test/support/people';
import { press, pressInSheet, type } from '../../../../../test/support/screenSteps';
import { showApp } from '../../../../../test/support/showApp';

const pressIcon = async label => userEvent.press(await screen.findByLabelText(label));

async function showOfflineRoster(role) {
  const backend = createFakeBackend();
  const { team, [role]: person } = await setUpTeam(backend);
  await showApp(backend, { person, team, faults: { failure: 'unreachable' } });
  await press('Team');
  await screen.findByText(team.inviteCode);
}

test('a player edits their own details offline, and nobody else’s', async () => {
  await showOfflineRoster('player');
  expect(screen.queryByLabelText(/Add player|Team settings/)).toBeNull();
  await press('Ana Lima');
  await screen.findByLabelText('Back');
  expect(screen.queryByLabelText('Edit')).toBeNull();
  expect(screen.queryByText('Manage')).toBeNull();
  await pressIcon('Back');

  await press('Dev Rao');
  await pressIcon('Edit');
  await type('Shirt number', 'nine');
  await press('Save');
  await screen.findByText('Enter a number');
  await type('Shirt number', '0');
  await press('Save');
  expect(await screen.findByText('0 · You')).toBeOnTheScreen();
  expect(screen.getByText('Offline – changes pending')).toBeOnTheScreen();
});

test('offline, a typed player can be added and removed, but removing an account has to wait', async () => {
  await showOfflineRoster('manager');
  await press('Add player');
  await type('Name', 'Ben Okoro');
  await press('Save');
  await press('Ben Okoro');
  await press('Remove from team');
  await pressInSheet('Remove');
  await screen.findByText('Removed');
  await pressIcon('Back');

  await press('Dev Rao');
  await press('Remove from team');
  await pressInSheet('Remove');
  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.queryByText('Removed')).toBeNull();
});
