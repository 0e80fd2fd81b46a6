import { z } from 'zod';

import type { Answer } from '../model/attendance';

const MARKS = [
  { response: 'going', waitlisted: false, outdated: false },
  { response: 'going', waitlisted: true, outdated: false },
  { response: 'notGoing', waitlisted: false, outdated: false },
  { response: 'going', waitlisted: false, outdated: true },
  { response: 'notGoing', waitlisted: false, outdated: true },
] as const;

/** Answers outnumber all other rows sixty to one, so each travels and is stored as one number. */
export const packedAttendance = z.object({
  membershipIds: z.array(z.string()),
  matches: z
    .record(z.string(), z.array(z.number()))
    .describe(
      'All answers of each match, in order, as 5 × the index in `membershipIds` plus 0 going, 1 waiting, 2 not going, 3 going before a move or 4 not going before a move',
    ),
});
export type PackedAttendance = z.infer<typeof packedAttendance>;

export function packAttendance(attendance: Record<string, Answer[]>): PackedAttendance {
  const indexes = new Map<string, number>();
  const pack = ({ membershipId, response, waitlisted, outdated }: Answer) => {
    const index = indexes.get(membershipId) ?? indexes.size;
    indexes.set(membershipId, index);
    const mark = MARKS.findIndex(
      each =>
        each.response === response && each.waitlisted === waitlisted && each.outdated === outdated,
    );
    return index * MARKS.length + mark;
  };
  const matches = Object.entries(attendance).map(
    ([matchId, answers]) => [matchId, answers.map(pack)] as const,
  );
  return { membershipIds: [...indexes.keys()], matches: Object.fromEntries(matches) };
}

export function unpackAttendance({
  membershipIds,
  matches,
}: PackedAttendance): Record<string, Answer[]> {
  // Equal answers share one object.
  const answers = membershipIds.flatMap(membershipId =>
    MARKS.map(mark => ({ membershipId, ...mark })),
  );
  const unpack = (codes: number[]) =>
    codes.map(code => answers[code]).filter(answer => answer !== undefined);
  return Object.fromEntries(
    Object.entries(matches).map(([matchId, codes]) => [matchId, unpack(codes)]),
  );
}
