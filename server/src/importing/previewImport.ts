import {
  areEnough,
  type ColumnChoices,
  type ImportAnswers,
  type ImportPreview,
} from '@turnout/core/imports/preview';
import type { Match } from '@turnout/core/model/match';
import type { Team } from '@turnout/core/model/team';
import { refuse } from '@turnout/core/refusal';

import { readFile } from './files/readFile';
import type { Sheet } from './files/sheet';
import { readFixtures } from './fixtures/fixtures';
import { startInterview, type Interview } from './interview';
import { compare } from './pairing/compare';
import { readMatchups } from './rows/matchups';
import { readMoments } from './rows/moments';
import { ourRows } from './rows/ourRows';
import { findTeam, listsOpponents, listTeams, ownerOf } from './rows/ourTeam';
import { findTable, type Table } from './table/findTable';

type ImportRequest = {
  /** A file's bytes, or pasted text. */
  file: Uint8Array | string;
  teamName?: string;
  answers?: ImportAnswers;
  columns?: ColumnChoices;
};

type Destination = {
  team: Pick<Team, 'name' | 'sport' | 'timeZone'>;
  calendar: Match[];
  now: string;
};

const NOTHING_YET: ImportPreview = {
  teamNames: [],
  teamName: null,
  competitions: [],
  questions: [],
  matches: [],
  updates: [],
  unchanged: [],
  skipped: [],
  headers: [],
  columns: {},
};

function chooseSheet(sheets: Sheet[], { ask }: Interview): Sheet | undefined {
  if (sheets.length === 1) return sheets[0];
  const dated = sheets.flatMap(sheet => findTable(sheet, {}) ?? []);
  const schedules = dated.filter(({ layout }) => areEnough(layout));
  const names = (schedules.length > 0 ? schedules : dated).map(({ name }) => name);
  if (names.length === 0) refuse('schedule_without_dates');
  const chosen = names.length === 1 ? names[0] : ask('sheet', names);
  if (chosen === undefined) return undefined;
  return (
    sheets.find(({ name }) => name === chosen) ??
    refuse('invalid_input', { details: 'answers.sheet: the file has no such sheet.' })
  );
}

function describeColumns({ headers, rows, layout }: Table) {
  const exampleOf = (index: number) => rows.find(({ cells }) => cells[index])?.cells[index] ?? '';
  return {
    headers: headers.map((name, index) => ({ name, example: exampleOf(index) })),
    columns: headers.length > 0 ? layout : {},
  };
}

/** File → sheet → table → our rows → fixtures → what they would change in the calendar. */
export async function previewImport(
  { file, teamName, answers = {}, columns }: ImportRequest,
  { team, calendar, now }: Destination,
): Promise<ImportPreview> {
  const interview = startInterview(answers);
  const { questions } = interview;
  const sheet = chooseSheet(await readFile(file, now), interview);
  if (!sheet) return { ...NOTHING_YET, questions };

  const table = findTable(sheet, columns ?? {}) ?? refuse('schedule_without_dates');
  const matchups = readMatchups(table);
  const moments = readMoments(table, matchups);
  const teams = listTeams(matchups, teamName || team.name);
  const needsOurName = !listsOpponents(matchups);
  const teamNames = teams.map(({ name }) => name);
  const reading = { ...NOTHING_YET, ...describeColumns(table), teamNames };

  if (!areEnough(table.layout) || (needsOurName && teams.length === 0)) {
    // With kick-off times, sides or no headers, it may well be a schedule that we cannot make out.
    const mayBeSchedule =
      'side' in table.layout || moments.some(({ clock }) => clock) || !table.headers.some(Boolean);
    if (table.headers.length < 2 || !(columns || mayBeSchedule)) refuse('schedule_without_teams');
    return { ...reading, questions: [{ id: 'columns', options: [], example: '' }] };
  }

  const us = teamName ? findTeam(teams, teamName) : ownerOf(matchups, teams, team.name);
  if (!us && needsOurName)
    return { ...reading, questions: [{ id: 'teamName', options: teamNames, example: '' }] };

  const all = ourRows(table, matchups, teams, us);
  const competitions = [...new Set(all.flatMap(row => (row.flaw ? [] : row.competition || [])))];
  const rows = answers.competition
    ? all.filter(row => row.competition === answers.competition)
    : all;
  const { fixtures, skipped } = readFixtures(rows, moments, { ...team, now, interview });
  const changes = compare(fixtures, calendar, team.timeZone);
  return { ...reading, ...changes, teamName: us?.name ?? null, competitions, skipped, questions };
}
