import { screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { inDays, setUpTeam } from '../../../../../test/support/people';
import { expectText, tap, type } from '../../../../../test/support/screenSteps';
import { showApp } from '../../../../../test/support/showApp';

const PIN = 'Map link or coordinates';
const MILL_LANE = ['Mill Lane, pitch 2', '51.55, -0.03'];

const expectVenue = expected =>
  waitFor(() =>
    expect(['Venue', PIN].map(label => screen.getByLabelText(label).props.value)).toEqual(expected),
  );

async function openEditor() {
  const backend = createFakeBackend();
  const { team, manager, schedule } = await setUpTeam(backend);
  await schedule({ venueName: MILL_LANE[0], lat: 51.55, lng: -0.03 });
  await schedule({
    opponent: 'Old Market',
    startsAt: inDays(8),
    isHome: false,
    venueName: 'Park Dome',
  });
  await showApp(backend, { person: manager, team });
  await tap('Calendar', 'Schedule match');
  await screen.findByLabelText('Opponent');
}

test('the pin follows the venue, and never stays behind for another ground', async () => {
  await openEditor();
  await expectVenue(MILL_LANE);

  await type('Opponent', 'old market');
  await tap('Away');
  await expectVenue(['Park Dome', '']);

  await tap(MILL_LANE[0]);
  await type('Venue', 'Mill Lane, pitch 3');
  await expectVenue(['Mill Lane, pitch 3', MILL_LANE[1]]);

  await type('Venue', 'The Mill');
  await expectVenue(['The Mill', '']);
  await tap(/^Keep the pin/);
  await expectVenue(['The Mill', MILL_LANE[1]]);

  await type(PIN, '48.1, 11.5');
  await type('Venue', 'Harbour Hall');
  await expectVenue(['Harbour Hall', '48.1, 11.5']);
});

test('each bad field says what is wrong, and keeps what was typed', async () => {
  await openEditor();
  const mistakes = [
    ['Opponent', 'x'.repeat(61), 'Use at most 60 characters'],
    ['Date', '', 'This is required'],
    ['Repeat weekly', '21', 'Must be at most 20'],
    ['Duration (minutes)', 'an hour', 'Enter a number'],
    [PIN, 'behind the station', /^Paste a map link/],
  ];
  for (const [label, typed] of mistakes) await type(label, typed);
  await tap('Save');

  for (const [label, typed, message] of mistakes) {
    await expectText(message);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(typed);
  }
});
