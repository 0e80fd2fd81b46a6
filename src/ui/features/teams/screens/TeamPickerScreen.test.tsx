import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { setUpTeam, signUp } from '../../../../../test/support/people';
import { expectText, press, type } from '../../../../../test/support/screenSteps';
import { showApp } from '../../../../../test/support/showApp';

test('shows a skeleton, and no empty state, until the teams are known', async () => {
  const backend = createFakeBackend();
  await showApp(
    { ...backend, send: () => new Promise(() => {}) },
    { person: await signUp(backend) },
  );

  await expectText('Your teams');
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByText('Running a team?')).toBeNull();
});

test('says so when it is offline with nothing cached, and lists the teams once it can', async () => {
  const backend = createFakeBackend();
  const { player } = await setUpTeam(backend);
  const { faults } = await showApp(backend, { person: player, faults: { failure: 'unreachable' } });
  await screen.findByText('Your teams could not be loaded');

  faults.failure = 'none';
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await press('Soccer · 2 players · Player');
  await expectText('No upcoming match');
});

test('a create whose reply was lost makes one team, with what was last typed', async () => {
  const backend = createFakeBackend();
  const person = await signUp(backend);
  const { faults } = await showApp(backend, { person });
  await press('Create team');
  await type('Team name', 'Thursday');
  faults.failure = 'lostReply';
  await press('Create team');
  await screen.findByText(/This needs a connection/);

  faults.failure = 'none';
  await type('Team name', 'Thursday FC');
  await press('Create team');
  await screen.findByText('No upcoming match');
  expect((await person.call('GET', '/teams')).items).toMatchObject([{ name: 'Thursday FC' }]);
});

test('a pasted invitation gives its code', async () => {
  const backend = createFakeBackend();
  await showApp(backend, { person: await signUp(backend) });
  await press('Join team');
  await type(
    'Invite code',
    `Join us on Turnout: ${backend.address}/join/K7PQXM\nOr enter the code.`,
  );
  expect(await screen.findByDisplayValue('K7PQXM')).toBeOnTheScreen();
});
