import type { KeyValueStore } from '@domain/device';
import type { Team } from '@turnout/core/model/team';
import { emptyTeamState, type TeamState } from '@turnout/core/model/teamState';
import type { Replica } from '@turnout/core/sync/changes';
import {
  packAttendance,
  unpackAttendance,
  type PackedAttendance,
} from '@turnout/core/sync/packedAttendance';

import { createTurns, MAX_VALUE_BYTES } from './persistence';
import type { Replicas } from './replicas';

// A team's rows are spread over 16 buckets by the last digit of their ids, so a change rewrites
// one bucket. A long bucket is cut into pieces. The index holds the cursors, and is written last.

export const CACHE_VERSION = 1;

const BUCKETS = [...'0123456789abcdef'];
const TABLES = ['memberships', 'matches', 'expenses', 'attendance'] as const;
// A UTF-16 unit takes at most three bytes.
const PIECE_LENGTH = Math.floor(MAX_VALUE_BYTES / 3);

type Head = Omit<Replica, 'state'> & { team: Team; pieces: Record<string, number> };
type Index = { version: number; teams: Record<string, Head> };
type Bucket = Omit<TeamState, 'team' | 'attendance'> & { attendance: PackedAttendance };

function changedBuckets(before: TeamState | undefined, after: TeamState): string[] {
  if (!before) return BUCKETS;
  const ids = TABLES.filter(table => before[table] !== after[table]).flatMap(table =>
    Object.keys({ ...before[table], ...after[table] }).filter(
      id => before[table][id] !== after[table][id],
    ),
  );
  return [...new Set(ids.map(id => id.slice(-1)))];
}

function bucketOf(state: TeamState, bucket: string): Bucket {
  const part = <Row>(rows: Record<string, Row>) =>
    Object.fromEntries(Object.entries(rows).filter(([id]) => id.endsWith(bucket)));
  return {
    memberships: part(state.memberships),
    matches: part(state.matches),
    expenses: part(state.expenses),
    attendance: packAttendance(part(state.attendance)),
  };
}

function cut(text: string): string[] {
  if (text.length <= PIECE_LENGTH) return [text];
  const splitsPair = (text.codePointAt(PIECE_LENGTH - 1) ?? 0) > 0xffff;
  const end = splitsPair ? PIECE_LENGTH - 1 : PIECE_LENGTH;
  return [text.slice(0, end), ...cut(text.slice(end))];
}

export function createReplicaStorage(storage: KeyValueStore, indexKey: string) {
  const inTurn = createTurns();
  let heads: Index['teams'] = {};
  let stored: Replicas['byTeam'] = {};

  const pieceKey = (teamId: string, bucket: string, piece: number) =>
    `${indexKey}/${teamId}/${bucket}${piece}`;
  const keysOf = (teamId: string, { pieces }: Head) =>
    Object.entries(pieces).map(([bucket, length]) =>
      Array.from({ length }, (_, piece) => pieceKey(teamId, bucket, piece)),
    );

  async function readTeam(teamId: string, head: Head) {
    const buckets = await Promise.all(
      keysOf(teamId, head).map(keys => Promise.all(keys.map(key => storage.getItem(key)))),
    );
    const state = emptyTeamState(head.team);
    for (const pieces of buckets) {
      const bucket = JSON.parse(pieces.join('')) as Bucket;
      const rows = { ...bucket, attendance: unpackAttendance(bucket.attendance) };
      for (const table of TABLES) Object.assign(state[table], rows[table]);
    }
    heads[teamId] = head;
    stored[teamId] = { revision: head.revision, epoch: head.epoch, state };
  }

  async function writeTeam(
    teamId: string,
    { state, ...cursor }: Replica,
    before?: Replica,
  ): Promise<[string, Head]> {
    const pieces = { ...heads[teamId]?.pieces };
    const writes = changedBuckets(before?.state, state).flatMap(bucket => {
      const texts = cut(JSON.stringify(bucketOf(state, bucket)));
      pieces[bucket] = texts.length;
      return texts.map((text, piece) => storage.setItem(pieceKey(teamId, bucket, piece), text));
    });
    // After a failure, none may still be under way when the next turn starts.
    await Promise.all(writes).finally(() => Promise.allSettled(writes));
    return [teamId, { ...cursor, team: state.team, pieces }];
  }

  const keysInUse = () =>
    Object.entries(heads).flatMap(([teamId, head]) => keysOf(teamId, head).flat());

  async function removeUnusedPieces() {
    const used = new Set(keysInUse());
    const unused = (await storage.getAllKeys()).filter(
      key => key.startsWith(`${indexKey}/`) && !used.has(key),
    );
    await Promise.all(unused.map(key => storage.removeItem(key)));
  }

  return {
    /** A team with an unreadable part is left out, and so syncs afresh. */
    async read(): Promise<Replicas> {
      const index = JSON.parse((await storage.getItem(indexKey)) ?? 'null') as Index | null;
      const teams = index?.version === CACHE_VERSION ? Object.entries(index.teams) : [];
      await Promise.allSettled(teams.map(([teamId, head]) => readTeam(teamId, head)));
      return { byTeam: stored };
    },

    write: ({ byTeam }: Replicas) =>
      inTurn(async () => {
        if (byTeam === stored) return;
        const [before, keysBefore] = [stored, keysInUse().join()];
        // Should this fail halfway, the next write starts from nothing.
        stored = {};
        const written = [];
        for (const [teamId, replica] of Object.entries(byTeam))
          written.push(await writeTeam(teamId, replica, before[teamId]));
        const index: Index = { version: CACHE_VERSION, teams: Object.fromEntries(written) };
        await storage.setItem(indexKey, JSON.stringify(index));
        [heads, stored] = [index.teams, byTeam];
        if (keysInUse().join() !== keysBefore) await removeUnusedPieces();
      }),
  };
}
