import { screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { inDays, setUpTeam } from '../../../../../test/support/people';
import { expectText, tap, type } from '../../../../../test/support/screenSteps';
import { showApp } from '../../../../../test/support/showApp';

/** The fake reads no files, so its reply is swapped for a preview of these matches. */
function previewing(matches) {
  const fake = createFakeBackend();
  const lists = {
    teamNames: [],
    competitions: [],
    questions: [],
    updates: [],
    unchanged: [],
    skipped: [],
    headers: [],
  };
  const preview = { status: 200, body: { ...lists, teamName: null, columns: {}, matches } };
  const send = async request => ({ ...(await fake.send(request)), ...(request.form && preview) });
  return { ...fake, send };
}

async function pasteRows(backend) {
  const { team, manager, path } = await setUpTeam(backend);
  const { faults } = await showApp(backend, { person: manager, team });
  await tap('Calendar');
  await tap('Import fixtures');
  await type('Or paste the rows', '13 March vs Rovers');
  return { faults, saved: async () => (await manager.call('GET', `${path}/changes`)).matches };
}

test('says that reading needs a connection, and keeps what was pasted', async () => {
  const { faults } = await pasteRows(createFakeBackend());
  faults.failure = 'unreachable';
  await tap('Read the rows');

  await expectText(/This needs a connection/);
  expect(screen.getByDisplayValue('13 March vs Rovers')).toBeOnTheScreen();
});

test('a save that outgrows the outbox while offline goes on from where it stopped', async () => {
  const matches = Array.from({ length: 150 }, (_, index) => ({
    opponent: `Team ${index}`,
    startsAt: inDays(-1 - 7 * index),
    isHome: true,
    venueName: 'v'.repeat(160),
    importId: String(index).padStart(200, '0'),
    teamScore: 1,
    opponentScore: 0,
  }));
  const { faults, saved } = await pasteRows(previewing(matches));
  await tap('Read the rows');
  await screen.findByText('Team 0');
  faults.failure = 'unreachable';
  await tap('Add 150 matches');

  await expectText(/Too many changes are waiting/);
  expect(screen.getByText(/^1[0-4]0 of 150 saved$/)).toBeOnTheScreen();
  faults.failure = undefined;
  await tap('Try again');

  await screen.findByText('150 matches imported');
  await waitFor(async () =>
    expect((await saved()).map(match => match.teamScore)).toEqual(matches.map(() => 1)),
  );
});
