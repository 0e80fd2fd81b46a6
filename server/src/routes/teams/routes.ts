import { randomUUID } from 'node:crypto';

import { teamRow } from '@turnout/core/model/team';
import { listedTeam } from '@turnout/core/sync/changes';
import { newTeam, newTeamBody } from '@turnout/core/writes/team';

import type { Dependencies } from '../../dependencies';
import { listOf, teamParams, type Api } from '../../http/api';
import { addWriteRoutes } from '../../http/writeRoute';
import { requireRole } from '../../teamData/access';
import { loadRows } from '../../teamData/loadRows';
import { admit, teamsOf, unusedInviteCode } from '../../teams/admission';

export function teamRoutes(api: Api, dependencies: Dependencies) {
  const { db, teams, clock } = dependencies;
  addWriteRoutes(api, dependencies, ['editTeam']);

  api.get('/teams', { schema: { response: { 200: listOf(listedTeam) } } }, async ({ userId }) => ({
    items: await teamsOf(db, userId),
  }));

  api.post(
    '/teams',
    { schema: { body: newTeamBody, response: { 201: teamRow } } },
    async ({ userId, body }, reply) => {
      const id = body.id ?? randomUUID();
      const madeEarlier = (await teamsOf(db, userId)).find(
        team => team.id === id && team.createdBy === userId,
      );
      reply.status(201);
      if (madeEarlier) return madeEarlier;

      return teams.transaction(async transaction => {
        const team = newTeam(body, {
          id,
          inviteCode: await unusedInviteCode(transaction.db),
          createdBy: userId,
        });
        await transaction.db
          .insertInto('teams')
          .values({ ...team, crestUrl: null })
          .execute();
        // Saving it whole makes the crest a change like any other, for listeners to check.
        const { state, save } = await transaction.open(id);
        const founder = await admit(transaction.db, state, userId, clock());
        await save({ team, memberships: [founder] }, founder);
        return team;
      });
    },
  );

  api.get(
    '/teams/:teamId',
    { schema: { params: teamParams, response: { 200: teamRow } } },
    async ({ userId, params }) => {
      await requireRole(db, userId, params);
      return (await loadRows(db, params.teamId)).team;
    },
  );

  api.delete(
    '/teams/:teamId',
    { schema: { params: teamParams } },
    async ({ userId, params }, reply) => {
      await teams.transaction(async transaction => {
        await transaction.open(params.teamId);
        await requireRole(transaction.db, userId, params, 'manager');
        await transaction.deleteTeam(params.teamId);
      });
      return reply.status(204).send();
    },
  );
}
