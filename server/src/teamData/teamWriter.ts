import type { Membership } from '@turnout/core/model/membership';
import type { TeamPatch, TeamState } from '@turnout/core/model/teamState';
import { refuse } from '@turnout/core/refusal';

import type { Database } from '../db/database';
import { loadRows, type Selection } from './loadRows';
import { storePatch, type Revised, type Statement } from './storePatch';
import type { TeamSignals } from './teamSignals';

/** `before` holds only the rows that were loaded. `actor` is absent when no member made the change. */
export type TeamChange = Revised & { actor?: Membership };

/** Runs in the transaction of every change, once it is stored. Throwing undoes the change. */
export type ChangeListener = (db: Database, change: TeamChange) => Promise<void>;

export type TeamTransaction = {
  db: Database;
  /** Locks a team and loads rows. `save` stores a patch on them as the next revision; call it once. */
  open(
    teamId: string,
    selection?: Selection,
  ): Promise<{ state: TeamState; save(patch: TeamPatch, actor?: Membership): Promise<void> }>;
  /** For a caller that has locked the team and loaded its rows itself. */
  store(change: TeamChange, alongside?: Statement[]): Promise<void>;
  deleteTeam(teamId: string): Promise<void>;
};

/** The one way in which team data changes: lock, store under a new revision, commit, wake the polls. */
export function createTeamWriter(database: Database, signals: TeamSignals) {
  const listeners: ChangeListener[] = [];

  function within(db: Database, changedTeams: Set<string>): TeamTransaction {
    const store: TeamTransaction['store'] = async (change, alongside) => {
      await storePatch(db, change, alongside);
      for (const listener of listeners) await listener(db, change);
      changedTeams.add(change.before.team.id);
    };
    return {
      db,
      store,
      async open(teamId, selection) {
        const team = await db
          .selectFrom('teams')
          .select('revision')
          .where('id', '=', teamId)
          .forNoKeyUpdate()
          .executeTakeFirst();
        const revision = (team ?? refuse('not_found')).revision + 1;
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
    onChange(listener: ChangeListener) {
      listeners.push(listener);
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
