import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { setUpTeam } from '../../../../../test/support/people';
import { showApp } from '../../../../../test/support/showApp';

test('says that adding the feed needs a connection, and opens the calendar once there is one', async () => {
  const backend = createFakeBackend();
  const { team, player } = await setUpTeam(backend);
  const { device, faults } = await showApp(backend, {
    person: player,
    team,
    faults: { failure: 'unreachable' },
  });
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByText('Calendar feed'));
  fireEvent.press(await screen.findByText('Add to my calendar'));
  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();

  faults.failure = 'none';
  fireEvent.press(screen.getByText('Add to my calendar'));
  expect(await screen.findByText('Your private address')).toBeOnTheScreen();
  await waitFor(() => expect(device.opened).toEqual([expect.stringMatching(/^webcal:.*\.ics$/)]));
});
