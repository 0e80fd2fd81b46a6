import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { inDays, setUpTeam } from '../../../../../test/support/people';
import { confirmFor, play, scored } from '../../../../../test/support/results';
import {
  expectText,
  press,
  pressInSheet,
  tap,
  type,
} from '../../../../../test/support/screenSteps';
import { showApp } from '../../../../../test/support/showApp';

async function setUp(fields?) {
  const backend = createFakeBackend();
  const club = await setUpTeam(backend, fields);
  const { team, path, manager } = club;
  return {
    ...club,
    show: () => showApp(backend, { person: manager, team }),
    expectStored: result =>
      waitFor(async () =>
        expect((await manager.call('GET', `${path}/changes`)).matches[0]).toMatchObject(result),
      ),
  };
}

test('counts points in basketball, starting with those who were going, up to 30 each', async () => {
  const { manager, player, schedule, show, expectStored } = await setUp({ sport: 'basketball' });
  await confirmFor(manager, await schedule({ startsAt: inDays(-1) }), [manager.membership]);
  await show();

  await press('Record Result');
  expect(screen.getByLabelText('Points of Ana Lima')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Points of Dev Rao')).toBeNull();
  await press('Show 1 more player');
  await type('Score of Thursday FC', '78');
  await type('Score of River Rovers', '71');
  await type('Points of Dev Rao', '31');
  await press('Save result');
  await expectText(/at most 30/);

  await type('Points of Dev Rao', '30');
  await waitFor(() => expect(screen.queryByText(/at most 30/)).toBeNull());
  expect(screen.getByText('30 of 78 points assigned')).toBeOnTheScreen();
  await press('Save result');
  await expectStored({
    teamScore: 78,
    opponentScore: 71,
    playerStats: [scored(player.membership, 30)],
  });
});

test('a correction keeps the goals of a scorer who has since been removed', async () => {
  const club = await setUp();
  const playerStats = [scored(club.player.membership, 2, 1)];
  await play(club, { startsAt: inDays(-1) }, [2, 1], playerStats);
  await club.manager.call('DELETE', `${club.path}/memberships/${club.player.membership.id}`);
  await club.show();

  await press('Last result');
  fireEvent.press(await screen.findByLabelText('More'));
  await pressInSheet('Correct result');
  await expectText('Former player · 1 assist');
  await type('Score of River Rovers', '2');
  await press('Save result');
  await club.expectStored({ teamScore: 2, opponentScore: 2, playerStats });
});

test('a match that is deleted meanwhile leads on to the calendar', async () => {
  const { manager, schedule, show } = await setUp();
  const match = await schedule({ startsAt: inDays(-1) });
  await show();
  await press('Record Result');
  await manager.call('DELETE', `/matches/${match.id}`);

  await tap('Open the calendar');
  expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeSelected();
});
