import type { Membership } from '@turnout/core/model/membership';
import type { TeamPatch, TeamState } from '@turnout/core/model/teamState';
import { refuse } from '@turnout/core/refusal';

import type { Database } from '../db/database';
import { gathered } from '../db/gathered';
import { formOf, loadForWrites, type Loaded, type Question } from './loadForWrites';
import { loadRows, type Selection } from './loadRows';
import { storePatches } from './storePatches';
import type { Revised } from './storeSteps';
import type { TeamSignals } from './teamSignals';

/** `before` holds only the rows that were loaded. `actor` is absent when no member made the change. */
export type TeamChange = Revised & { actor?: Membership };

/** Runs in the transaction of a change, once it is stored. Throwing undoes the change. */
export type ChangeListener = (db: Database, change: TeamChange) => Promise<void>;

type Concerns = (change: TeamChange) => boolean;

export const changesTeamOrRoster: Concerns = ({ patch }) =>
  Boolean(patch.team ?? patch.memberships);

export type TeamTransaction = {
  db: Database;
  /** Locks a team and loads rows. `save` stores a patch on them as the next revision; call it once. */
  open(
    teamId: string,
    selection?: Selection,
  ): Promise<{ state: TeamState; save(patch: TeamPatch, actor?: Membership): Promise<void> }>;
  /** Gives the team's revision. */
  lock(teamId: string): Promise<number>;
  /** For a caller that has locked the team and loaded its rows itself. */
  store(change: TeamChange): Promise<void>;
  deleteTeam(teamId: string): Promise<void>;
};

/** The one way in which team data changes: store under a new revision, commit, wake the polls. */
export function createTeamWriter(database: Database, signals: TeamSignals) {
  const listeners: { listener: ChangeListener; concerns: Concerns }[] = [];
  const listenersOf = (change: TeamChange) => listeners.filter(({ concerns }) => concerns(change));
  const storeWithOthers = gathered((changes: TeamChange[]) => storePatches(database, changes));

  function within(db: Database, changedTeams: Set<string>): TeamTransaction {
    async function lock(teamId: string) {
      const team = await db
        .selectFrom('teams')
        .select('revision')
        .where('id', '=', teamId)
        .forNoKeyUpdate()
        .executeTakeFirst();
      return team?.revision ?? refuse('not_found');
    }
    async function store(change: TeamChange) {
      const [isStored] = await storePatches(db, [change]);
      if (!isStored) throw new Error('A team changed while it was locked.');
      for (const { listener } of listenersOf(change)) await listener(db, change);
      changedTeams.add(change.before.team.id);
    }
    return {
      db,
      lock,
      store,
      async open(teamId, selection) {
        const revision = (await lock(teamId)) + 1;
        const state = await loadRows(db, teamId, selection);
        return { state, save: (patch, actor) => store({ before: state, patch, revision, actor }) };
      },
      async deleteTeam(teamId) {
        await db.deleteFrom('teams').where('id', '=', teamId).execute();
        changedTeams.add(teamId);
      },
    };
  }

  return {
    onChange(listener: ChangeListener, concerns: Concerns) {
      listeners.push({ listener, concerns });
    },

    loadAtOnce: gathered<Question, Loaded>(questions => loadForWrites(database, questions), formOf),

    /** With no lock or transaction. False, with nothing stored, if it needs them after all. */
    async storeAtOnce(change: TeamChange): Promise<boolean> {
      if (change.patch.team || listenersOf(change).length > 0) return false;
      // If the shared statement fails, each write finds out alone whose fault that was.
      const isStored = await storeWithOthers(change).catch(() => false);
      if (isStored) signals.announce(change.before.team.id);
      return isStored;
    },

    async transaction<Result>(
      work: (transaction: TeamTransaction) => Promise<Result>,
    ): Promise<Result> {
      const changedTeams = new Set<string>();
      const result = await database.transaction().execute(db => work(within(db, changedTeams)));
      for (const teamId of changedTeams) signals.announce(teamId);
      return result;
    },
  };
}

export type TeamWriter = ReturnType<typeof createTeamWriter>;
