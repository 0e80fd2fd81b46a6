import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../dev/fake/fakeBackend';
import { setUpTeam } from '../../../../test/support/people';
import { expectText, tap } from '../../../../test/support/screenSteps';
import { showApp } from '../../../../test/support/showApp';

test('tabs are mounted ahead, and open with what has changed behind them', async () => {
  const backend = createFakeBackend();
  const { team, player, schedule } = await setUpTeam(backend);
  await schedule();
  await showApp(backend, { person: player, team, faults: { failure: 'unreachable' } });
  await screen.findByText('Sign out', { includeHiddenElements: true });
  expect(screen.queryByText('Sign out')).toBeNull();

  for (const answer of ['Not going', 'Going']) {
    await tap('Home', answer);
    await screen.findByRole('button', { name: answer, selected: true });
    await tap('Calendar');
    await screen.findByLabelText('History');
    await expectText(answer);
  }
});
