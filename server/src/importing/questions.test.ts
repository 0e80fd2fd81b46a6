import assert from 'node:assert/strict';
import { test } from 'node:test';

import { lines, preview, reading, workbookOf } from '../../../test/support/schedules';

const against = (...dates) => lines('Date,Opponent', ...dates.map(date => `${date},Rovers`));
const atHome = (...times) => times.map(time => `${time} H Rovers`);

test('asks which team is ours, likeliest first, unless one plays in every row', async () => {
  const ours = lines(
    'Date,Match',
    '13/02/2027 15:00,City - The Thursdays',
    '20/02/2027 15:00,The Thursdays - Albion',
  );
  assert.equal((await preview(ours, { teamName: '' })).teamName, 'The Thursdays');

  const league = lines(ours, '27/02/2027 15:00,Albion - City');
  for (const teamName of ['', 'Thursday FC']) {
    const { teamNames, questions, matches } = await preview(league, { teamName });
    assert.deepEqual(teamNames, ['The Thursdays', 'Albion', 'City']);
    assert.deepEqual([questions[0].id, matches], ['teamName', []]);
  }
});

test('settles day or month first for the whole file, or asks', async () => {
  const open = against('02/03/2027 15:00', '09/03/2027 15:00');
  assert.deepEqual((await preview(open)).questions, [
    { id: 'dateOrder', options: ['dayFirst', 'monthFirst'], example: '02/03/2027 15:00' },
  ]);
  assert.deepEqual(
    await reading(open, { answers: { dateOrder: 'monthFirst' } }),
    atHome('2027-02-03 15:00', '2027-09-03 14:00'),
  );
  assert.deepEqual(await reading(against('Tue 02/03/2027 15:00')), atHome('2027-03-02 15:00'));
  assert.deepEqual(await reading(against('13/02/2027 15:00', '02/20/2027 15:00')), ['? dateOrder']);
});

test('reads a two-digit year at the start where the dates bear it out, or asks', async () => {
  const march = atHome('2027-03-16 15:00', '2027-03-23 15:00');
  assert.deepEqual(await reading(against('27-03-16 15:00', '27-03-23 15:00')), march);
  assert.deepEqual(await reading(against('16-03-27 15:00', '23-03-27 15:00')), march);
  assert.deepEqual(await reading(against('26/03/27 15:00')), atHome('2027-03-26 15:00'));

  const open = against('27-03-26 15:00');
  assert.deepEqual((await preview(open)).questions[0].options, ['dayFirst', 'yearFirst']);
  assert.deepEqual(
    await reading(open, { answers: { dateOrder: 'yearFirst' } }),
    atHome('2027-03-26 15:00'),
  );
});

test('asks about 8:00 and 9:00, unless another time shows them to be mornings', async () => {
  assert.deepEqual(await reading(against('13/2/2027 8:00', '20/2/2027 9:00')), ['? hours']);
  for (const other of ['09:30', '11:00', '15:00'])
    assert.deepEqual(
      await reading(against('13/2/2027 9:00', `20/2/2027 ${other}`)),
      atHome('2027-02-13 09:00', `2027-02-20 ${other}`),
    );
});

test('asks for a missing year, and carries the season over New Year', async () => {
  const file = against('12 Dec 15:00', '9 Jan 15:00', '14 Nov 15:00');
  assert.deepEqual((await preview(file)).questions, [
    { id: 'year', options: ['2026', '2027', '2028'], example: '14 Nov 15:00' },
  ]);
  assert.deepEqual(
    await reading(file, { answers: { year: '2026' } }),
    atHome('2026-11-14 15:00', '2026-12-12 15:00', '2027-01-09 15:00'),
  );
});

test('asks for a missing time, and about 7:30 without am or pm', async () => {
  assert.deepEqual(await reading(against('2027-02-13')), ['! no_time', '? time']);
  assert.deepEqual(
    await reading(against('2027-02-13'), { answers: { time: '10:30' } }),
    atHome('2027-02-13 10:30'),
  );

  const bare = against('13/2/2027 7:30', '20/2/2027 9:00');
  assert.deepEqual(await reading(bare), ['? hours']);
  for (const [hours, first, second] of [
    ['evening', '19:30', '21:00'],
    ['daytime', '19:30', '09:00'],
    ['morning', '07:30', '09:00'],
  ])
    assert.deepEqual(
      await reading(bare, { answers: { hours } }),
      atHome(`2027-02-13 ${first}`, `2027-02-20 ${second}`),
    );
});

test('asks whose score comes first in an away match', async () => {
  const file = lines('Date,Opponent,Score', '2026-11-14 15:00,Rovers (A),3-1');
  assert.deepEqual(await reading(file), ['2026-11-14 15:00 A Rovers', '? scoreOrder']);
  assert.deepEqual(await reading(file, { answers: { scoreOrder: 'homeFirst' } }), [
    '2026-11-14 15:00 A Rovers 1-3',
  ]);
});

test('tells an unplayed 0:0 from a draw', async () => {
  async function scores(rows, options = {}) {
    const file = lines(
      'Date,Score,Status,Time,Opponent',
      ...rows.map(row => `${row},15:00,Rovers`),
    );
    return (await reading(file, options)).map(line => line.replace(/.*Rovers ?/, ''));
  }
  assert.deepEqual(
    await scores(['2026-11-07,0:0,', '2026-11-14,4:0,', '2026-11-21,-:-,', '2027-02-13,0:0,']),
    ['0-0', '4-0', '', ''],
  );
  assert.deepEqual(await scores(['2026-11-07,0:0,played', '2026-11-14,0:0,scheduled']), [
    '0-0',
    '',
  ]);

  const stale = ['2026-11-07,3:1,', '2026-11-14,0:0,', '2026-11-21,0:0,'];
  assert.deepEqual(await scores(stale.slice(0, 2)), ['3-1', '0-0']);
  assert.deepEqual(await scores(stale.with(2, '2027-02-13,0:0,')), ['3-1', '', '', '? goalless']);
  assert.deepEqual(await scores(stale), ['3-1', '', '', '? goalless']);
  assert.deepEqual(await scores(stale, { answers: { goalless: 'draws' } }), ['3-1', '0-0', '0-0']);
  assert.deepEqual(await scores(stale, { team: { sport: 'volleyball' } }), ['3-1', '', '']);
});

test('asks which of several schedules in a workbook is meant', async () => {
  const sheet = opponent => [
    ['Date', 'Opponent'],
    ['2027-02-13 15:00', opponent],
  ];
  const file = workbookOf({ Firsts: sheet('City'), Reserves: sheet('Rovers') });
  assert.deepEqual((await preview(file)).questions[0].options, ['Firsts', 'Reserves']);
  assert.deepEqual(
    await reading(file, { answers: { sheet: 'Reserves' } }),
    atHome('2027-02-13 15:00'),
  );
});

test('asks about columns that it cannot make out, and follows corrections', async () => {
  const file = lines('Kiedy,Kto,Venue', '2027-02-13 15:00,Rovers,ask Dev');
  const { questions, headers, columns } = await preview(file);
  assert.equal(questions[0].id, 'columns');
  assert.deepEqual(headers[1], { name: 'Kto', example: 'Rovers' });
  assert.deepEqual(columns, { date: 0, venue: 2 });
  assert.deepEqual(
    await reading(file, { columns: { opponent: 1, venue: null } }),
    atHome('2027-02-13 15:00'),
  );
});

test("asks which opponents are ours in a sheet with a column for each of a club's teams", async () => {
  const file = lines(
    'Date,Firsts,,Veterans,',
    '2027-02-13,Rovers,H,City,A',
    '2027-02-20,City,A,Albion,H',
  );
  assert.deepEqual(await reading(file), ['? columns']);
});

test('does not take two columns of referees for the teams', async () => {
  const file = lines(
    '2027-02-13 15:00,Thursday FC,Rovers,Ana Lima,Dev Rao',
    '2027-02-13 15:00,City,Albion,Emre Kaya,Jo Park',
    '2027-02-14 15:00,United,Town,Dev Rao,Sam Cole',
    '2027-02-14 15:00,Athletic,Wanderers,Lea Roth,Max Bell',
  );
  assert.deepEqual(await reading(file), ['? columns']);
});
