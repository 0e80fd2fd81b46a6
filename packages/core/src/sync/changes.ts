import { z } from 'zod';

import { expenseRow } from '../model/expense';
import { matchRow } from '../model/match';
import { membershipRow } from '../model/membership';
import { teamRow } from '../model/team';
import { applyPatch, emptyTeamState, type TeamState } from '../model/teamState';
import { packedAttendance, unpackAttendance } from './packedAttendance';

export const POLL_WAIT_SECONDS = 5;

/** Turnout's own response headers. */
export const HEADERS = {
  /** The server's clock in milliseconds. On every reply, so it also tells ours from a Wi-Fi portal's. */
  time: 'turnout-time',
  /** The team's revision once a write was stored. */
  revision: 'turnout-revision',
  /** The fields of a write that lost to a later one. */
  overtaken: 'turnout-overtaken',
} as const;

export const teamChanges = z.object({
  revision: z.int(),
  epoch: z.string(),
  full: z.boolean().describe('This is everything, and replaces what the caller holds'),
  team: teamRow.optional(),
  memberships: z.array(membershipRow),
  matches: z.array(matchRow),
  expenses: z.array(expenseRow),
  attendance: packedAttendance,
  deleted: z.array(z.string()),
});
export type TeamChanges = z.infer<typeof teamChanges>;

/** A copy of a team as the server had it at `revision`. */
export type Replica = { revision: number; epoch: string; state: TeamState };

export function applyChanges(
  replica: Replica | undefined,
  changes: TeamChanges,
): Replica | undefined {
  const { revision, epoch, full, team } = changes;
  const base = full && team ? emptyTeamState(team) : replica?.state;
  return (
    base && {
      revision,
      epoch,
      state: applyPatch(base, { ...changes, attendance: unpackAttendance(changes.attendance) }),
    }
  );
}

/** A team in the user's list. Its revision tells a phone whether there is anything to fetch. */
export const listedTeam = teamRow.extend({ revision: z.int(), epoch: z.string() });
export type ListedTeam = z.infer<typeof listedTeam>;

export const changesQuery = z.object({
  since: z.coerce.number().int().min(0).default(0),
  epoch: z.string().optional(),
  wait: z.coerce
    .number()
    .min(0)
    .overwrite(seconds => Math.min(seconds, POLL_WAIT_SECONDS))
    .default(0),
});

/** The caller's revision, or 0 if it comes from before a backup was restored. */
export function resumeFrom(
  { since, epoch }: z.output<typeof changesQuery>,
  server: Pick<Replica, 'revision' | 'epoch'>,
): number {
  return (epoch && epoch !== server.epoch) || since > server.revision ? 0 : since;
}
