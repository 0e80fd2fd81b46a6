import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { setUpTeam } from '../../../../../test/support/people';
import { expectText } from '../../../../../test/support/screenSteps';
import { showApp } from '../../../../../test/support/showApp';

test('shows a cancellation in another team until it is dismissed, and tells whoever moves up', async () => {
  const backend = createFakeBackend();
  const { team, manager, player, schedule } = await setUpTeam(backend);
  const attendance = `/matches/${(await schedule({ maxPlayers: 1 })).id}/attendance`;
  for (const person of [manager, player])
    await person.call('PUT', attendance, { response: 'going' });
  const sunday = await setUpTeam(backend, { name: 'Sunday FC' });
  await player.call('POST', '/teams/join', { code: sunday.team.inviteCode });
  await sunday.manager.call('POST', `/matches/${(await sunday.schedule()).id}/cancel`);
  await showApp(backend, { person: player, team });

  await expectText('Cancelled: Sunday FC v River Rovers');
  expect(screen.getByRole('button', { name: 'Open Sunday FC' })).toBeOnTheScreen();
  fireEvent.press(screen.getAllByRole('button', { name: 'Dismiss' })[0]);
  void manager.call('PUT', attendance, { response: 'notGoing' });

  await expectText('You’re in: Thursday FC v River Rovers');
  expect(screen.queryByText(/Cancelled/)).toBeNull();
});
