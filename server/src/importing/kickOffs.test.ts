import assert from 'node:assert/strict';
import { test } from 'node:test';

import { lines, reading } from '../../../test/support/schedules';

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
