import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fake/fakeBackend';
import { setUpTeam } from '../../../test/support/people';
import { expectText } from '../../../test/support/screenSteps';
import { showApp } from '../../../test/support/showApp';

test('starts on the cached team without a connection, and says that it is offline', async () => {
  const backend = createFakeBackend();
  const { team, player } = await setUpTeam(backend);
  await showApp(backend, { person: player, team, faults: { failure: 'unreachable' } });

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  await expectText('Offline');
});
