import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { inDays, setUpTeam } from '../../../../../test/support/people';
import { makePremium } from '../../../../../test/support/premium';
import { expectText } from '../../../../../test/support/screenSteps';
import { showApp } from '../../../../../test/support/showApp';

async function openReports(role, descriptions = []) {
  const backend = createFakeBackend();
  const club = await setUpTeam(backend);
  await makePremium(club);
  const expense = { amount: '10', date: inDays(0).slice(0, 10), category: 'field' };
  for (const description of descriptions)
    await club.manager.call('POST', `${club.path}/expenses`, { ...expense, description });
  const app = await showApp(backend, {
    person: club[role],
    team: club.team,
    faults: { failure: 'unreachable' },
  });
  fireEvent.press(await screen.findByRole('tab', { name: 'Stats' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Export reports' }));
  return app;
}

test('a player is told that managers export', async () => {
  await openReports('player');
  await expectText('Managers export reports');
  expect(screen.queryByRole('button', { name: 'Share CSV' })).toBeNull();
});

test('a long report has every row on one of its pages and in its CSV, also offline', async () => {
  const descriptions = Array.from({ length: 31 }, (_, at) => `WEEK ${at}`);
  const { device } = await openReports('manager', descriptions);
  await expectText(/^Nothing to report/);
  fireEvent.press(screen.getByRole('radio', { name: 'Expenses' }));
  fireEvent(screen.getByLabelText('Preview: Expenses'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });

  const drawn = [1, 2, 3].flatMap(page => {
    expect(screen.getByText(`Page ${page} of 3`)).toBeOnTheScreen();
    const rows = screen
      .getAllByText(/^WEEK/, { includeHiddenElements: true })
      .map(row => row.props.children);
    fireEvent.press(screen.getByRole('button', { name: 'Next page' }));
    return rows;
  });
  expect(drawn.sort()).toEqual(descriptions.sort());

  fireEvent.press(screen.getByRole('button', { name: 'Share CSV' }));
  fireEvent.press(screen.getByRole('button', { name: 'Share page 3' }));
  await waitFor(() => expect(device.shared).toHaveLength(2));
  expect(device.shared[0].text.match(/WEEK \d+/g).sort()).toEqual(descriptions);
  expect(device.shared[1].name).toMatch(/^turnout-expenses-\d{4}-3\.png$/);
});
