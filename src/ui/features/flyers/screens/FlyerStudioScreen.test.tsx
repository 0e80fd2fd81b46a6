import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { inDays, setUpTeam } from '../../../../../test/support/people';
import { makePremium } from '../../../../../test/support/premium';
import { showApp } from '../../../../../test/support/showApp';

const tap = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

async function openStudio({ prepare = async () => {}, ...options } = {}) {
  const backend = createFakeBackend();
  const setUp = await setUpTeam(backend);
  const match = await setUp.schedule({ maxPlayers: 1 });
  await prepare({ ...setUp, match });
  const app = await showApp(backend, { person: setUp.manager, team: setUp.team, ...options });
  await tap('button', 'Flyer');
  return { ...app, ...setUp, match };
}

function flyerText() {
  const preview = screen.getByRole('img', { name: /flyer for the match/ });
  fireEvent(preview, 'layout', { nativeEvent: { layout: { width: 300, height: 400 } } });
  const lines = within(preview).getAllByText(/./, { includeHiddenElements: true });
  return lines.map(line => line.props.children).join(' ');
}

test('offline, the Players flyer lists the confirmed and leaves out those waiting', async () => {
  await openStudio({
    faults: { failure: 'unreachable' },
    async prepare({ player, manager, match }) {
      for (const person of [player, manager])
        await person.call('PUT', `/matches/${match.id}/attendance`, { response: 'going' });
    },
  });
  await tap('tab', 'Players');

  expect(flyerText()).toContain('DEV RAO');
  expect(flyerText()).not.toContain('ANA LIMA');
  expect(screen.queryByRole('tab', { name: 'Result' })).toBeNull();
});

test('a Star flyer features at most three picks, with their figures', async () => {
  await openStudio({
    async prepare(setUp) {
      await makePremium(setUp);
      await setUp.addPlayer('Gus Weber');
      const hugo = await setUp.addPlayer('Hugo Sá');
      const played = await setUp.schedule({ startsAt: inDays(-1) });
      await setUp.manager.call('POST', `/matches/${played.id}/result`, {
        teamScore: 3,
        opponentScore: 0,
        playerStats: [{ membershipId: hugo.id, goals: 2, assists: 1 }],
      });
    },
  });
  await tap('tab', 'Players');
  await tap('radio', 'Star form');
  expect(flyerText()).toMatch(/HUGO SÁ 2 GOALS 1 ASSIST .*ANA LIMA.*DEV RAO/);

  await tap('button', 'Featured players');
  await tap('checkbox', /Gus Weber/);
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  await tap('checkbox', /Hugo Sá/);
  await tap('button', 'Done');
  expect(flyerText()).toMatch(/ANA LIMA.*GUS WEBER/);
  expect(flyerText()).not.toMatch(/HUGO|DEV RAO/);
});

test('with photos refused it says why, and offers sharing only', async () => {
  const { device } = await openStudio({ device: { gallery: { save: async () => 'refused' } } });
  await tap('button', 'Save');

  expect(await screen.findByText('No access to your photos')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  await tap('button', 'Share');
  await waitFor(() =>
    expect(device.shared).toEqual([
      { uri: 'file:///capture.png', name: expect.stringMatching(/^match-[\d-]+-post\.png$/) },
    ]),
  );
});

test('a failed export says so, and can be tried again', async () => {
  const captureView = jest
    .fn()
    .mockRejectedValueOnce(new Error('No memory'))
    .mockResolvedValue('file:///flyer.png');
  await openStudio({ device: { captureView } });
  await tap('button', 'Save');
  expect(await screen.findByText('The flyer could not be saved. Try again.')).toBeOnTheScreen();

  await tap('button', 'Save');
  expect(await screen.findByText('Flyer saved to your gallery')).toBeOnTheScreen();
  expect(captureView.mock.lastCall[1]).toEqual({ width: 1080, height: 1350 });
});

test('a result that arrives adds the Result flyer', async () => {
  const { manager, player, match } = await openStudio();
  const membershipId = player.membership.id;
  await manager.call('PATCH', `/matches/${match.id}`, { startsAt: inDays(-1) });
  await manager.call('POST', `/matches/${match.id}/result`, {
    teamScore: 5,
    opponentScore: 2,
    playerStats: [{ membershipId, goals: 4 }],
    playerOfMatchId: manager.membership.id,
  });
  await tap('tab', 'Result');

  expect(flyerText()).toMatch(/THURSDAY FC 5 .*ROVERS 2 DEV RAO ×4 PLAYER OF THE MATCH ANA LIMA/);
});

test('a match that is cancelled meanwhile gets no flyer', async () => {
  const { manager, match } = await openStudio();
  await manager.call('POST', `/matches/${match.id}/cancel`);

  expect(await screen.findByText('This match is cancelled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});
