import { act, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { setUpTeam } from '../../../../../test/support/people';
import {
  expectText,
  press,
  pressInSheet,
  tap,
  type,
} from '../../../../../test/support/screenSteps';
import { showApp } from '../../../../../test/support/showApp';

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
  await tap('Back');

  await press('Dev Rao');
  await tap('Edit');
  await type('Shirt number', 'nine');
  await press('Save');
  await screen.findByText('Enter a number');
  await type('Shirt number', '0');
  await press('Save');
  await expectText('#0 · You');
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
  await tap('Back');

  await press('Dev Rao');
  await press('Remove from team');
  await pressInSheet('Remove');
  await expectText(/This needs a connection/);
  expect(screen.queryByText('Removed')).toBeNull();
});

test('a slow save that ends after its editor was left closes no other screen', async () => {
  const fake = createFakeBackend();
  const { team, manager } = await setUpTeam(fake);
  let letSaveEnd;
  const saveMayEnd = new Promise(resolve => (letSaveEnd = resolve));
  async function send(request) {
    if (request.body?.photoUrl) await saveMayEnd;
    return fake.send(request);
  }
  const pickers = {
    pickPicture: async () => ({ uri: 'file:///ana.png', name: 'ana.png', type: 'image/png' }),
  };
  await showApp({ ...fake, send }, { person: manager, team, device: { pickers } });
  await tap('Team', /^Dev Rao/, 'Edit', 'Add photo');
  await screen.findByText('Change photo');
  await type('Shirt number', '77');
  await tap('Save', 'Back');
  await pressInSheet('Discard');

  await act(async () => letSaveEnd());
  await expectText('#77');
  await expectText('Manage');
});
