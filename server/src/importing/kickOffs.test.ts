import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calendarOf, event, lines, preview, reading } from '../../../test/support/schedules';

const team = { timeZone: 'Europe/Berlin' };
const EVENING = ['2027-03-16 19:30 H Rovers'];

test('reads a date however it is spelled', async () => {
  for (const date of [
    '2027-03-16',
    '2027/3/16',
    '20270316',
    '16.03.27',
    '16. 3. 2027',
    '3/16/2027',
    '16-Mar-27',
    '46462',
    '2027-03-16 00:00:00',
    'Tues, March 16th, 2027',
    'terça-feira, 16 de março de 2027',
    'mar 16/03/2027',
    'mar. 16 mars 2027',
    'Di., 16. Mrz 2027',
    'martedì 16 marzo',
    'di 16 mrt.',
    '16 Mart 2027 Salı',
    '16/03 (Tue)',
  ]) {
    const file = lines('Date;Time;Opponent', `${date};20:30;Rovers`);
    assert.deepEqual(await reading(file, { team }), EVENING, date);
  }
});

test('reads a time however it is spelled, in its own cell or after the date', async () => {
  const anywhere = [
    '20h30',
    '20.30 Uhr',
    '20u30',
    '8:30 p.m.',
    '20:30:00',
    '20:30-22:00',
    '8:30-10pm',
    '19:30 UTC',
    '20:30 (meet 19:45)',
    '3:30 PM ET',
  ];
  const rows = [
    ...[...anywhere, '2030', '20.3', '0,854166667'].map(time => `16/03/2027;${time}`),
    ...anywhere.map(time => `16 March 2027 ${time};`),
    '2027-03-16T19:30:00.000Z;',
    '2027-03-16T22:30+03:00;',
    '2027-03-16 15:30:00-04:00;',
    '20270316T193000Z;',
    '46462.854166667;',
    'Tue Mar 16 2027 21:30:00 GMT+0200 (Eastern European Standard Time);',
  ];
  for (const row of rows)
    assert.deepEqual(
      await reading(lines('Date;Time;Opponent', `${row};Rovers`), { team }),
      EVENING,
      row,
    );
});

test('takes the zone from a header or a column', async () => {
  for (const file of [
    lines('utcDate,Opponent', '2027-03-16 19:30,Rovers'),
    lines('Date,Time (UTC),Opponent', '2027-03-16,19:30,Rovers'),
    lines('Date,Time (GMT-3),Opponent', '2027-03-16,16:30,Rovers'),
    lines('Date et heure,Adversaire', '2027-03-16 20:30,Rovers'),
    lines('Date,Time,Time Zone,Opponent', '2027-03-16,14:30,America/Chicago,Rovers'),
  ])
    assert.deepEqual(await reading(file, { team }), EVENING, file);
});

test('takes the duration from an end, a span or a length', async () => {
  const table = (headers, cells) => lines(`Date;Opponent;${headers}`, `2027-03-16;Rovers;${cells}`);
  const calendar = end => calendarOf(event('SUMMARY:vs Rovers', 'DTSTART:20270316T193000Z', end));
  for (const [file, minutes] of [
    [table('Beginn;Ende', '23:00;00:15'), 75],
    [table('Start;End Time ET;End Time', '7:30 PM;11:20 PM;8:20 PM'), 50],
    [table('Time', '11:30-1pm'), 90],
    [table('Heure', '20h-21h15'), 75],
    ...['75', '75 min', '1:15', '1h15', '1,25 hours'].map(length => [
      table('Time;Duration', `20:30;${length}`),
      75,
    ]),
    [table('Time;End', '10:00;23:59'), undefined],
    [calendar('DTEND;TZID=Europe/Berlin:20270316T212000'), 50],
    [calendar('DURATION:PT1H10M'), 70],
    [calendar('DTEND:20270316T193000Z'), undefined],
    [calendar('DURATION:long'), undefined],
  ])
    assert.equal((await preview(file)).matches[0].durationMin, minutes, file);
});

test('reads a return leg in the same row, and reports a second date that no header explains', async () => {
  const row = '17/01/2027;15:00;Thursday FC;Rovers;Mill Lane;14/03/2027;18:00';
  const firstLeg = '2027-01-17 15:00 H Rovers @Mill Lane';
  const under = second => reading(lines(`Data;Ora;Casa;Ospite;Campo;${second}`, row));
  assert.deepEqual(await under('Ritorno;Ora'), [firstLeg, '2027-03-14 18:00 A Rovers']);
  assert.deepEqual(await under('Data ritorno;Ritrovo'), [firstLeg, '! no_time']);
  assert.deepEqual(await under('Data;Ora'), [firstLeg, '! second_date']);
  assert.deepEqual(await under('Updated;'), [firstLeg]);
});

test("carries both legs' dates down from a round's first row", async () => {
  const file = lines(
    'Aller;Retour;Domicile;Extérieur',
    '17/01/2027 15:00;14/03/2027 18:00;City;Albion',
    ';;Rovers;Thursday FC',
  );
  assert.deepEqual(await reading(file), ['2027-01-17 15:00 A Rovers', '2027-03-14 18:00 H Rovers']);
});
