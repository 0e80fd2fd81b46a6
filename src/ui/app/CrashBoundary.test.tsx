import { screen, waitFor } from '@testing-library/react-native';
import { applyChanges } from '@turnout/core/sync/changes';
import { useState } from 'react';
import { Text } from 'react-native';

import { createFakeBackend } from '../../../dev/fake/fakeBackend';
import { setUpTeam } from '../../../test/support/people';
import { expectText, press, tap } from '../../../test/support/screenSteps';
import { showApp } from '../../../test/support/showApp';

function FaultyBanner() {
  const [isBroken, setIsBroken] = useState(false);
  if (isBroken) throw new Error('The banner broke');
  return <Text onPress={() => setIsBroken(true)}>Faulty banner</Text>;
}

test('a crash shows the recovery screen, and an unsent answer outlives it', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const backend = createFakeBackend();
  const { team, path, manager, player, schedule } = await setUpTeam(backend);
  const match = await schedule();
  let reconnect;
  const { faults } = await showApp(backend, {
    person: player,
    team,
    faults: { failure: 'unreachable' },
    ads: { height: 50, Banner: FaultyBanner },
    device: {
      connectivity: {
        onReconnect(listener) {
          reconnect = listener;
          return () => {};
        },
      },
    },
  });
  await tap('Going');
  await expectText('Offline – changes pending');

  await press('Faulty banner');
  await expectText('Turnout hit a problem');
  expect(screen.queryByText('Going')).toBeNull();
  log.mockRestore();

  await tap('Restart');
  await expectText('1 of 11 confirmed');
  await expectText('Offline – changes pending');
  faults.failure = 'none';
  reconnect();
  await waitFor(async () =>
    expect(
      applyChanges(undefined, await manager.call('GET', `${path}/changes`)).state.attendance[
        match.id
      ],
    ).toMatchObject([{ membershipId: player.membership.id, response: 'going' }]),
  );
});
