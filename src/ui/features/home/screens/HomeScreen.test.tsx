import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { inDays, setUpTeam } from '../../../../../test/support/people';
import { expectText, press, tap } from '../../../../../test/support/screenSteps';
import { showApp } from '../../../../../test/support/showApp';

test('of two quick taps, the second answer stands', async () => {
  const backend = createFakeBackend();
  const { team, player, schedule } = await setUpTeam(backend);
  await schedule();
  await showApp(backend, { person: player, team });

  const [going, notGoing] = await screen.findAllByRole('button', { name: /^(Not )?going$/i });
  fireEvent.press(going);
  fireEvent.press(notGoing);

  await waitFor(() => expect(notGoing).toBeSelected());
  expect(going).not.toBeSelected();
});

test('a match that has ended gives way to the one in progress', async () => {
  const backend = createFakeBackend();
  const { team, manager, schedule } = await setUpTeam(backend);
  await schedule({ opponent: 'Dock Street', startsAt: inDays(-0.1) });
  await schedule({ opponent: 'Old Market', startsAt: inDays(-0.01) });
  await schedule();
  await showApp(backend, { person: manager, team, faults: { failure: 'unreachable' } });

  expect(await screen.findByRole('button', { name: /NEXT MATCH/ })).toHaveTextContent(
    /Old Market.*In progress/,
  );
  expect(screen.getByRole('button', { name: 'Going' })).toBeEnabled();
});

test("the switcher opens another team, and only a manager's Home leads to scheduling", async () => {
  const backend = createFakeBackend();
  const { team, player } = await setUpTeam(backend);
  const { sport, timeZone, currency } = team;
  await player.call('POST', '/teams', { name: 'Night Owls', sport, timeZone, currency });
  await showApp(backend, { person: player, team });

  await expectText('No upcoming match');
  expect(screen.queryByText('Schedule match')).toBeNull();

  await tap('Thursday FC, switch team');
  await press('Night Owls');
  await expectText('Schedule match');
  expect(screen.getByText('Invite your players')).toBeOnTheScreen();
});
