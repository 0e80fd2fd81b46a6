import { z } from 'zod';

import { isTimeZone } from '../time/zone';
import { line, paragraph, problem, webAddress, wholeNumber } from './fields';
import { LIMITS } from './limits';
import { SPORTS } from './sports';

export const playerCount = wholeNumber(1, LIMITS.memberships);

/** What a manager can set. */
export const teamFields = z.object({
  name: line(1, 60),
  sport: z.enum(SPORTS),
  timeZone: line(1, 64).refine(isTimeZone, problem('timeZone')),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .refine(code => /^[A-Z]{3}$/.test(code), problem('currency')),
  minPlayers: playerCount,
  maxPlayers: playerCount.nullable(),
  crestUrl: webAddress.nullable(),
  color: z
    .string()
    .trim()
    .toUpperCase()
    .refine(hex => /^#[0-9A-F]{6}$/.test(hex), problem('color')),
  paymentNote: paragraph(300),
});

export const teamRow = teamFields.extend({
  id: z.string(),
  inviteCode: z.string(),
  premiumUntil: z.string().nullable(),
  createdBy: z.string().nullable(),
});
export type Team = z.infer<typeof teamRow>;

export function isPremium(team: Pick<Team, 'premiumUntil'>, now: string): boolean {
  return team.premiumUntil !== null && team.premiumUntil > now;
}
