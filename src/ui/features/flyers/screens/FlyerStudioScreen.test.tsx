import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { inDays, setUpTeam } from '../../../../../test/support/people';
import { makePremium } from '../../../../../test/support/premium';
import { expectText, tap } from '../../../../../test/support/screenSteps';
import { showApp } from '../../../../../test/support/showApp';

async function openStudio({ prepare = async () => {}, ...options } = {}) {
  const backend = createFakeBackend();
  const setUp = await setUpTeam(backend);
  const match = await setUp.schedule({ maxPlayers: 1 });
  await prepare({ ...setUp, match });
  const app = await showApp(backend, { person: setUp.manager, team: setUp.team, ...options });
  await tap('Flyer');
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
  await tap('Players');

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
  await tap('Players');
  await tap('Star form');
  expect(flyerText()).toMatch(/HUGO SÁ 2 GOALS 1 ASSIST 1 MATCH .*ANA LIMA.*DEV RAO/);

  await tap('Featured players');
  await tap(/Gus Weber/);
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  await tap(/Hugo Sá/);
  await tap('Done');
  expect(flyerText()).toMatch(/ANA LIMA.*GUS WEBER/);
  expect(flyerText()).not.toMatch(/HUGO|DEV RAO/);
});

test('with photos refused it says why, and offers sharing only', async () => {
  const { device } = await openStudio({ device: { gallery: { save: async () => 'refused' } } });
  await tap('Save');

  await expectText('No access to your photos');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  await tap('Share');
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
  await tap('Save');
  await expectText('The flyer could not be saved. Try again.');

  await tap('Save');
  await expectText('Flyer saved to your gallery');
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
  await tap('Result');

  expect(flyerText()).toMatch(/THURSDAY FC 5 .*ROVERS 2 DEV RAO ×4 PLAYER OF THE MATCH ANA LIMA/);
});

test('a match that is cancelled meanwhile gets no flyer', async () => {
  const { manager, match } = await openStudio();
  await manager.call('POST', `/matches/${match.id}/cancel`);

  await expectText('This match is cancelled');
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});
