import { z } from 'zod';

import { problem } from '../model/fields';
import { isTimeZone } from '../time/zone';

const MEGABYTES = 5;
export const IMPORT_LIMITS = { megabytes: MEGABYTES, bytes: MEGABYTES * 1024 * 1024, rows: 5000 };

export const COLUMN_ROLES = [
  'date',
  'time',
  'end',
  'duration',
  'home',
  'away',
  'title',
  'team',
  'opponent',
  'side',
  'venue',
  'pitch',
  'score',
  'homeScore',
  'awayScore',
  'teamScore',
  'opponentScore',
  'outcome',
  'competition',
  'eventType',
  'weekday',
  'timeZone',
  'id',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The column that plays each role, counted from 0. Null says that none does. */
export const columnChoices = z.partialRecord(z.enum(COLUMN_ROLES), z.int().min(0).nullable());
export type ColumnChoices = z.infer<typeof columnChoices>;

/** Whether the columns give a date, and either both teams or the opponent. */
export function areEnough(columns: ColumnChoices): boolean {
  const has = (role: ColumnRole) => typeof columns[role] === 'number';
  return has('date') && ((has('home') && has('away')) || has('opponent') || has('title'));
}

export const importAnswers = z
  .strictObject({
    sheet: z.string(),
    dateOrder: z.enum(['dayFirst', 'monthFirst', 'yearFirst']),
    year: z.coerce
      .string()
      .regex(/^20\d\d$/)
      .describe('The year in which the season starts'),
    time: z.iso.time({ precision: -1 }).describe('The kick-off of rows that have none'),
    hours: z.enum(['evening', 'daytime', 'morning']),
    timeZone: z.string().refine(isTimeZone, problem('timeZone')),
    scoreOrder: z.enum(['oursFirst', 'homeFirst']),
    goalless: z.enum(['unplayed', 'draws']),
    competition: z.string().describe('Leaves out the rows of every other competition'),
  })
  .partial();
export type ImportAnswers = z.infer<typeof importAnswers>;

const question = z.object({
  id: z
    .enum(['teamName', 'columns', ...importAnswers.keyof().options])
    .describe('The form field, or else the key of `answers`, that settles it'),
  options: z.array(z.string()),
  example: z.string().describe('What the file says'),
});
export type Question = z.infer<typeof question>;

const importedMatch = z.object({
  opponent: z.string(),
  startsAt: z.string(),
  durationMin: z.int().optional(),
  isHome: z.boolean(),
  venueName: z.string(),
  importId: z.string().optional(),
  teamScore: z.int().optional(),
  opponentScore: z.int().optional(),
});
export type ImportedMatch = z.infer<typeof importedMatch>;

const editable = importedMatch.omit({ teamScore: true, opponentScore: true });

const matchUpdate = z.object({
  kind: z.enum(['move', 'result', 'details', 'cancel']),
  matchId: z.string(),
  isSure: z.boolean().describe('False if the row may be another match with the same opponent'),
  was: editable,
  changes: editable.partial().describe('As PATCH /matches/:id takes them'),
  match: importedMatch.describe('As the file has it'),
});
export type MatchUpdate = z.infer<typeof matchUpdate>;

const skippedRow = z.object({
  row: z.int().describe('Counted from 1; in a calendar, the event'),
  text: z.string(),
  reason: z
    .enum([
      'no_date',
      'bad_date',
      'no_time',
      'bad_time',
      'no_opponent',
      'bye',
      'postponed',
      'cancelled',
      'not_a_match',
      'similar_name',
      'extra_cells',
      'odd_repeat',
      'duplicate',
      'second_date',
      'bad_score',
    ])
    .describe('With the last two, only that part of the row is skipped'),
});
export type SkippedRow = z.infer<typeof skippedRow>;
export type SkipReason = SkippedRow['reason'];

export const importPreview = z.object({
  teamNames: z.array(z.string()).describe('The teams in the file, the likeliest to be ours first'),
  teamName: z.string().nullable().describe('The one that was read as ours'),
  competitions: z.array(z.string()).describe('Those that our rows name'),
  questions: z.array(question).describe('The preview is final once there are none'),
  matches: z.array(importedMatch).describe('Those that the calendar does not have yet'),
  updates: z.array(matchUpdate),
  unchanged: z.array(importedMatch).describe('Already in the calendar, as they stand there'),
  skipped: z.array(skippedRow),
  headers: z.array(z.object({ name: z.string(), example: z.string() })),
  columns: columnChoices,
});
export type ImportPreview = z.infer<typeof importPreview>;
