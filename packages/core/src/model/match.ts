import { z } from 'zod';

import { MINUTE, shift } from '../time/instants';
import { id, instant, line, paragraph, webAddress, wholeNumber } from './fields';
import { playerCount } from './team';

export const MAX_SCORE = 999;
export const MAX_PLAYER_FIGURE = 30;

export const matchFields = z.object({
  opponent: line(1, 60),
  startsAt: instant,
  durationMin: wholeNumber(1, 1440),
  venueName: line(0, 160),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  mapUrl: webAddress.nullable().describe('A map link that holds no coordinates'),
  isHome: z.boolean(),
  notes: paragraph(1000),
  maxPlayers: playerCount.nullable(),
  importId: line(1, 200).nullable().describe("The fixture's id in the file that it came from"),
});

export const playerStat = z.object({
  membershipId: id,
  goals: wholeNumber(0, MAX_PLAYER_FIGURE).default(0),
  assists: wholeNumber(0, MAX_PLAYER_FIGURE).default(0),
});
export type PlayerStat = z.infer<typeof playerStat>;

export const matchRow = matchFields.extend({
  id: z.string(),
  teamId: z.string(),
  seriesId: z.string().nullable(),
  // Unbounded, as a series follows its first match to wherever that is moved.
  startsAt: z.iso.datetime(),
  status: z.enum(['scheduled', 'finished', 'cancelled']),
  teamScore: z.int().nullable(),
  opponentScore: z.int().nullable(),
  // Unbounded, as merging two players adds their figures.
  playerStats: z.array(z.object({ membershipId: z.string(), goals: z.int(), assists: z.int() })),
  playerOfMatchId: z.string().nullable(),
  sequence: z
    .int()
    .describe('Raised by each move, change of venue, cancellation and reinstatement'),
  movedFrom: z
    .string()
    .nullable()
    .describe('The earlier kick-off, if a move last raised `sequence`'),
  askedAgainAt: z.string().nullable().describe('When a move last outdated the answers'),
});
export type Match = z.infer<typeof matchRow>;

export type FinishedMatch = Match & {
  status: 'finished';
  teamScore: number;
  opponentScore: number;
};
export type Outcome = 'win' | 'draw' | 'loss';

export function isFinished(match: Match): match is FinishedMatch {
  return match.status === 'finished';
}

export function outcomeOf({
  teamScore,
  opponentScore,
}: Pick<FinishedMatch, 'teamScore' | 'opponentScore'>): Outcome {
  if (teamScore === opponentScore) return 'draw';
  return teamScore > opponentScore ? 'win' : 'loss';
}

export function endOf(match: Pick<Match, 'startsAt' | 'durationMin'>): string {
  return shift(match.startsAt, match.durationMin * MINUTE);
}

/** Earliest first; matches at one time keep the same order on every phone. */
export function byKickOff(
  a: Pick<Match, 'id' | 'startsAt'>,
  b: Pick<Match, 'id' | 'startsAt'>,
): number {
  if (a.startsAt === b.startsAt) return a.id < b.id ? -1 : 1;
  return a.startsAt < b.startsAt ? -1 : 1;
}
