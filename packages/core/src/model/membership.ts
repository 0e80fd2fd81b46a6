import { z } from 'zod';

import { line, webAddress, wholeNumber } from './fields';

export const role = z.enum(['manager', 'player']);
export type Role = z.infer<typeof role>;

export const personName = line(1, 60);

export const playerFields = z.object({
  playerName: personName,
  shirtNumber: wholeNumber(0, 999).nullable(),
  position: line(0, 30).nullable(),
  photoUrl: webAddress.nullable(),
});

export const membershipRow = playerFields.extend({
  id: z.string(),
  teamId: z.string(),
  userId: z.string().nullable(),
  role,
  active: z.boolean(),
  removed: z
    .boolean()
    .describe('Removed by a manager, so the invite code does not let them back in'),
  joinedAt: z.string(),
  formerIds: z.array(z.string()).describe('The memberships that were merged into this one'),
});
export type Membership = z.infer<typeof membershipRow>;

export function managesTeam(member: Pick<Membership, 'role' | 'active' | 'userId'>): boolean {
  return member.role === 'manager' && member.active && member.userId !== null;
}

// On Android, each `localeCompare` would build a collator of its own.
const collator = new Intl.Collator();

export function byPlayerName(a: { playerName: string }, b: { playerName: string }): number {
  return collator.compare(a.playerName, b.playerName);
}

/** The active members, by name. */
export function rosterOf(memberships: Record<string, Membership>): Membership[] {
  return Object.values(memberships)
    .filter(member => member.active)
    .sort(byPlayerName);
}
