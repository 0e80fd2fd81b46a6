import { wholeNumber } from '@turnout/core/model/fields';
import { matchRow } from '@turnout/core/model/match';
import { z } from 'zod';

export const statsQuery = z.object({
  year: z.coerce
    .number()
    .pipe(wholeNumber(1900, 2199))
    .optional()
    .describe("By default this year, in the team's time zone"),
});

const leaders = z.array(
  z.object({
    rank: z.int().describe('Ties share a rank'),
    membershipId: z.string(),
    playerName: z.string(),
    goals: z.int(),
    assists: z.int(),
    going: z.int().describe('Matches they were confirmed for'),
    played: z.int().describe('Matches they were confirmed for, or whose result names them'),
    awards: z.int().describe('Times they were player of the match'),
  }),
);

const perMonth = z.array(z.int()).describe('Twelve totals, January first');

export const statsReply = z.object({
  year: z.int(),
  played: z.int(),
  wins: z.int(),
  draws: z.int(),
  losses: z.int(),
  goalsFor: z.int(),
  goalsAgainst: z.int(),
  goalsPerMonth: perMonth,
  goalsAgainstPerMonth: perMonth,
  topScorers: leaders,
  assistLeaders: leaders,
  turnout: leaders,
  expenseTotal: z.string(),
  expensesByCategory: z.array(z.object({ category: z.string(), total: z.string() })),
});

export const playerStatRow = matchRow.shape.playerStats.element.extend({ matchId: z.string() });
