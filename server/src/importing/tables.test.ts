import assert from 'node:assert/strict';
import { test } from 'node:test';

import iconv from 'iconv-lite';

import { lines, preview, reading, workbookOf } from '../../../test/support/schedules';

const SEASON = [
  '2026-10-17 14:00 H Rovers 2-1 @Mill Lane',
  '2026-11-07 20:30 A Atlético 0-3 @Dome',
];

const CLEAN = lines(
  'Date,Time,Home Team,Away Team,Venue,Result',
  '17/10/2026,15:00,Thursday FC,Rovers,Mill Lane,2 - 1',
  '24/10/2026,15:00,Rovers,Atlético,Dock Street,1 - 1',
  '07/11/2026,20:30,Atlético,Thursday FC,Dome,3 - 0',
);
const underHeader = header => CLEAN.replace(/.*/, header);

const SAME_SEASON = {
  'a whole league': CLEAN,
  semicolons: CLEAN.replaceAll(',', ';'),
  tabs: CLEAN.replaceAll(',', '\t'),
  'a Markdown table': `\`\`\`\n${CLEAN.replaceAll(',', ' | ').replace('\n', '\n--|--|--|--|--|--\n')}\n\`\`\``,
  'quotes and spaces': CLEAN.replace(/[^,\n]+/g, '"$&"').replaceAll(',', ', '),
  'a BOM and old line ends': `\ufeff${CLEAN.replaceAll('\n', '\r')}`,
  'UTF-16': iconv.encode(CLEAN, 'utf16'),
  'accents as separate characters': CLEAN.normalize('NFD'),
  'a title, empty rows and a footnote': `sep=,\nAutumn league\nExported,01/09/2026\n\n${CLEAN.replaceAll('\n', '\n,,,,,\n')}\nTimes may change`,
  'a repeated header': CLEAN.replace('\n07', `\n${CLEAN.split('\n')[0]}\n07`),
  'columns in reverse': CLEAN.replace(/.+/g, row => row.split(',').reverse().join()),
  'no header': underHeader(''),
  'our name in capitals': CLEAN.replace('Thursday FC', 'THURSDAY\u00a0F.C.'),
  Portuguese: underHeader('DATA,HORÁRIO,TIME DA CASA,TIME VISITANTE,LOCAL,PLACAR'),
  Spanish: underHeader('Fecha,Hora,Local,Visitante,Campo,Resultado'),
  French: underHeader('Date,Heure,Équipe 1,Équipe 2,Lieu,Score'),
  German: underHeader('Spieldatum,Anstoß,Heimmannschaft,Gastmannschaft,Spielstätte,Tore'),
  Italian: underHeader('Data,Ora,Squadra di casa,Squadra ospite,Impianto,Risultato'),
  Dutch: underHeader('Wedstrijddatum,Aanvangstijd,Thuisteam,Uitteam,Accommodatie,Uitslag'),
  Turkish: underHeader('TARİH,SAAT,EV SAHİBİ,MİSAFİR TAKIM,SAHA,SONUÇ'),
  'split scores among look-alike columns': lines(
    'data,hora,mandante,visitante,formacao_mandante,vencedor,arena,mandante_Placar,visitante_Placar',
    '17/10/2026,15:00,Thursday FC,Rovers,4-4-2,Thursday FC,Mill Lane,2,1',
    '07/11/2026,20:30,Atlético,Thursday FC,4-3-3,Atlético,Dome,3.0,0.0',
  ),
  'sets beside points, under odd headers': lines(
    'Match;Date;Heure;EQA_no;EQA_nom;EQB_no;EQB_nom;Set;Score;Total;Salle;',
    'A01;2026-10-17;15:00;051;Thursday FC;052;Rovers; 2/1;25-20,20-25,15-9;60-54;Mill Lane;',
    'A02;2026-11-07;20:30;053;Atlético;051;Thursday FC; 3/0;25-1,25-2,25-3;75-6;Dome;',
  ),
  'empty twin columns and two-digit years': lines(
    'Type,Date / Time,Home Team,Home Team.1,Unnamed: 4,Away Team,Away Team.1,Venue',
    'L,17/10/26 15:00,Thursday FC,,2 - 1,,Rovers,Mill Lane',
    'Cup,07/11/26 20:30,Atlético,,3 - 0,,Thursday FC,Dome',
  ),
  'month first, "A at B" and second time columns': lines(
    'END TIME,START DATE,START TIME ET,START TIME,SUBJECT,LOCATION',
    '05:00 PM,10/17/26,10:00 AM,03:00 PM,Rovers at Thursday FC (1-2),Mill Lane',
    '10:30 PM,11/07/26,03:30 PM,08:30 PM,Thursday FC at Atlético (0-3),Dome',
  ),
  'the visitor first, each with its score': lines(
    'Date,Start,Visitor,PTS,Home,PTS,Arena',
    '"Sat, Oct 17, 2026",3:00p,Rovers,1,Thursday FC,2,Mill Lane',
    '"Sat, Nov 7, 2026",8:30p,Thursday FC,0,Atlético,3,Dome',
  ),
  'an opponent and an H/A column': lines(
    'Date,KO,Opposition,H/A,Ground,For,Against',
    '17th October 2026,3pm,Rovers,H,Mill Lane,2,1',
    '7th November 2026,8.30pm,Atlético,A,Dome,0,3',
  ),
  '"@ Opponent", with the winner\'s score first': lines(
    'Date,Time,Opponent,Location,Result',
    'Sat 10/17,3:00 - 4:45 PM,vs. Rovers,Mill Lane,W 2-1',
    'Sat 11/7,8:30 - 10:00 PM,@ Atlético,Dome,L 3-0',
  ),
  'a row for each team of a match': lines(
    'Date,Time,Team,Opponent,Venue,Stadium,GF,GA',
    '2026-10-17,1500,Thursday FC,Rovers,Home,Mill Lane,2,1',
    '2026-10-17,1500,Rovers,Thursday FC,Away,Mill Lane,1,2',
    '2026-11-07,2030,Atlético,Thursday FC,Home,Dome,3,0',
  ),
  'dates as headings': lines(
    'Saturday 17 October 2026',
    '15:00\tThursday FC\t2:1\tRovers\tMill Lane',
    'Round 2 - 7 November 2026',
    '20:30\tAtlético\t3:0\tThursday FC\tDome',
  ),
  'dates as headings under a header': lines(
    'Time,Away,Home,Venue,Home score,Away score',
    '17 Oct 2026,,,,,',
    '15:00,Rovers,Thursday FC,Mill Lane,2,1',
    '7 Nov 2026,,,,,',
    '20:30,Thursday FC,Atlético,Dome,3,0',
  ),
  "a date on each day's first row only": lines(
    'Date,Time,Home,Away,Venue,Score',
    '17.10.2026,13:00,Atlético,City,Dome,',
    ',15:00,Thursday FC,Rovers,Mill Lane,2:1',
    '07.11.2026,19:00,City,Rovers,Dome,',
    ',20:30,Atlético,Thursday FC,Dome,3:0',
  ),
  'columns lined up with spaces': CLEAN.replaceAll(',', '    '),
  'a date in three columns, and am or pm in another': lines(
    'Day,Month,Year,Time,AM/PM,Team 1,Team 2,H/A,Venue,Score 1,Score 2',
    '17,October,2026,3:00,PM,Thursday FC,Rovers,H,Mill Lane,2,1',
    '7,11,2026,8:30,PM,Thursday FC,Atlético,A,Dome,0,3',
  ),
  'a new date beside the old one': lines(
    'Date,Time,Home,Away,Venue,Score,New date,New time',
    '17/10/2026,15:00,Thursday FC,Rovers,Mill Lane,2-1,,',
    '24/10/2026,15:00,Atlético,Thursday FC,Dome,3-0,07/11/2026,20:30',
  ),
  'a grid with a column for each pitch': lines(
    'Date,Time,Mill Lane,Dome',
    '17/10/2026,15:00,Thursday FC v Rovers (2-1),City v Atlético',
    '07/11/2026,20:30,Rovers v City,Atlético v Thursday FC (3-0)',
  ),
  '"vs" and "@" in a column, with no header': lines(
    '2026-10-17,15:00,Thursday FC,vs,Rovers,Mill Lane,W 2-1',
    '2026-11-07,20:30,Thursday FC,@,Atlético,Dome,L 0-3',
  ),
  'lines from a message': lines(
    'Our fixtures:',
    '1. Sat 17 Oct 3pm Thursday FC 2-1 Rovers, Mill Lane',
    '2. Sat, 7 Nov - Atlético 3-0 Thursday FC 20:30, Dome',
  ),
  'a workbook with real dates and a sheet of notes': workbookOf({
    Notes: [['Pay your subs', 20]],
    Season: [
      ['Date', 'Time', 'Home', 'Away', 'Venue', 'Home goals', 'Away goals'],
      [{ serial: 46312 }, { serial: 0.625 }, 'Thursday FC', 'Rovers', 'Mill Lane', 2, 1],
      [46333, { serial: 0.85416666666 }, 'Atlético', 'Thursday FC', 'Dome', 3, 0],
    ],
  }),
};

for (const [trait, file] of Object.entries(SAME_SEASON))
  test(`reads the same season from ${trait}`, async () =>
    assert.deepEqual(await reading(file), SEASON));

test('reads Windows encodings', async () => {
  const file = lines(
    'Journée;Date;Heure;Équipe à domicile;Équipe visiteuse;Salle',
    'Première journée;13/02/2027;20h30;Thursday FC;Étoile de Besançon;Gymnase de la Bruyère',
  );
  assert.deepEqual(await reading(iconv.encode(file, 'windows-1252')), [
    '2027-02-13 20:30 H Étoile de Besançon @Gymnase de la Bruyère',
  ]);
});

test('reads the letters for home and away in the language of the file', async () => {
  for (const [header, home, away] of [
    ['Datum,Tegenstander,T/U', 'T', 'U'],
    ['Data,Avversario,C/T', 'C', 'T'],
    ['Date,Adversaire,Dom/Ext', 'D', 'E'],
    ['Tarih,Rakip,Ev/Dep', 'E', 'D'],
    ['Fecha,Rival,Condición', 'Local', 'Visitante'],
    ['Datum,Gegner,Heimspiel', 'ja', 'nein'],
    ['Date,Opponent,Home?', 'x', ''],
    ['Date,Opponent,', '', '@'],
  ]) {
    const file = lines(header, `2027-02-13 15:00,Rovers,${home}`, `2027-02-20 15:00,City,${away}`);
    assert.deepEqual(
      await reading(file),
      ['2027-02-13 15:00 H Rovers', '2027-02-20 15:00 A City'],
      header,
    );
  }
});

test('reports each row of ours that it skips, and no row of other teams', async () => {
  const file = lines(
    'Date,Time,Home,Away,Notes',
    '13/02/2027,15:00,Thursday FC,Rovers,Cancelled if it snows',
    '13/02/2027,15:00,Rovers,Thursday FC,Double header',
    'TBC,,Thursday FC,City,Postponed',
    'TBC,,Rovers,City,',
    '31/02/2027,15:00,Thursday FC,City,',
    '20-21/02/2027,15:00,Thursday FC,City,',
    '27/02/2027,00:00,Thursday FC,City,',
    '28/02/2027,25:00,Thursday FC,City,',
    '06/03/2027,,Thursday FC,BYE,',
    '07/03/2027,15:00,TBD,Thursday FC,',
    '13/03/2027,15:00,City,Thursday FC,Postponed - frozen pitch',
    '20/03/2027,15:00,City,Thursday FC,abgesagt',
    '21/03/2027,15:00,Thursdy FC,City,',
    '27/03/2027,15:00,Rovers, Reserves,Thursday FC,Bring bibs',
  );
  const { matches, skipped } = await preview(file);
  assert.deepEqual(
    matches.map(match => match.isHome),
    [true, false],
  );
  assert.equal(
    skipped.map(({ row, reason }) => `${row} ${reason}`).join(', '),
    '4 no_date, 6 bad_date, 7 bad_date, 8 no_time, 9 bad_time, 10 bye, 11 no_opponent, ' +
      '12 postponed, 13 cancelled, 14 similar_name, 15 extra_cells',
  );
  assert.equal(skipped[0].text, 'TBC · Thursday FC · City');
});

test("leaves out the trainings in a team app's export, and adds the pitch to the venue", async () => {
  const file = lines(
    'Event Type,Start Date,Arrival Time,Start Time,Opponent Name,Location Name,Field #',
    'Practice,2/16/2027,5:45 PM,6:00 PM,,Park,1',
    'Game,2/20/2027,9:15 AM,10:00 AM,Rovers,Park,3',
  );
  assert.deepEqual(await reading(file), [
    '2027-02-20 10:00 H Rovers @Park, Field 3',
    '! not_a_match',
  ]);
});

test('refuses what is no schedule, and names the cause', async () => {
  const far =
    '<worksheet><sheetData><row r="900000"><c r="XFD900000"><v>1</v></c></row></sheetData></worksheet>';
  for (const [code, file] of [
    ['file_empty', ' \n,,\n'],
    ['file_type_unknown', '%PDF-1.7\n'],
    ['file_type_unknown', '<!doctype html><table></table>'],
    ['file_type_unknown', Buffer.from('d0cf11e0a1b11ae1' + '00'.repeat(90), 'hex')],
    ['link_not_file', 'webcal://example.com/team.ics\n'],
    ['file_damaged', workbookOf({ Season: [['Date']] }).subarray(0, 400)],
    ['file_damaged', 'BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:A vs B'],
    ['quote_unclosed', CLEAN.replace('Dock', '"Dock')],
    ['schedule_without_dates', lines('match,club,player,minute', '45001,Rovers,Dev Rao,24')],
    ['schedule_without_dates', lines('Round,Home,Away', '1,Rovers,City', '2,March Town,Rovers')],
    ['schedule_without_teams', lines('Date,Description,Amount', '13/01/2027,Pitch hire,40.00')],
    ['unpacked_too_large', workbookOf({ Season: [['x'.repeat(5_300_000)]] })],
    ['too_many_rows', workbookOf({ Season: [] }, { 'xl/worksheets/0.xml': far })],
    ['too_many_rows', CLEAN + '\n24/10/2026,15:00,Rovers,City,,'.repeat(4998)],
  ])
    await assert.rejects(preview(file), { code });
});

test('reads a file of exactly 5,000 rows', async () => {
  assert.deepEqual(await reading(CLEAN + '\n24/10/2026,15:00,Rovers,City,,'.repeat(4997)), SEASON);
});

test('keeps the start of a name out of the date before it', async () => {
  const file = lines('Sat 13 Feb at Sun Valley 10.30am', 'Sat 20 Feb 3pm Mt Eden v Thursday FC');
  assert.deepEqual(await reading(file), [
    '2027-02-13 10:30 A Sun Valley',
    '2027-02-20 15:00 A Mt Eden',
  ]);
});

test("keeps a heading's date past lines of details, and reports a row with another date", async () => {
  const file = lines(
    ';Saturday, 13.02.2027;;;',
    '1;Rovers;City;13:00;',
    'Dock Street;;;;',
    '2;Thursday FC;Albion;15:00;',
    ';Saturday, 20.02.2027;;;',
    '3;City;Thursday FC;13:00;24.02.2027 19:00',
    '4;Albion;Rovers;15:00;',
  );
  assert.deepEqual(await reading(file), ['2027-02-13 15:00 H Albion', '! bad_date']);
});

test('takes the first day of 1900 or 1970 for no date', async () => {
  const file = lines('Date,Opponent', '01/01/1900 15:00,Rovers', '1970-01-01 01:00,City');
  assert.deepEqual(await reading(file), ['! no_date', '! no_date']);
});
