import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { setUpTeam } from '../../../../../test/support/people';
import { play } from '../../../../../test/support/results';
import { expectText, press } from '../../../../../test/support/screenSteps';
import { showApp } from '../../../../../test/support/showApp';

test("opens offline on the last year that was played, in the sport's words", async () => {
  const backend = createFakeBackend();
  const club = await setUpTeam(backend, { sport: 'volleyball' });
  await play(club, { startsAt: '2025-12-18T19:00:00Z' }, [3, 1]);
  await showApp(backend, {
    person: club.player,
    team: club.team,
    faults: { failure: 'unreachable' },
  });

  await press('Stats');
  expect(await screen.findByLabelText('Year: 2025')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sets: 3 for, 1 against')).toBeOnTheScreen();
  expect(screen.getByText('Sets per month')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Expenses'));
  await expectText(/^No expenses in/);
  expect(screen.queryByText('Add expense')).toBeNull();
});
