import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { setUpTeam } from '../../../../../test/support/people';
import { expectText, press } from '../../../../../test/support/screenSteps';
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
  await press('Calendar feed');
  await press('Add to my calendar');
  await expectText(/This needs a connection/);

  faults.failure = 'none';
  fireEvent.press(screen.getByText('Add to my calendar'));
  await expectText('Your private address');
  await waitFor(() => expect(device.opened).toEqual([expect.stringMatching(/^webcal:.*\.ics$/)]));
});
