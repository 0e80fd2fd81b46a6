import { teamRow } from '@turnout/core/model/team';
import { listedTeam } from '@turnout/core/sync/changes';
import { newTeamBody } from '@turnout/core/writes/team';

import type { Dependencies } from '../../dependencies';
import { keyHeader, listOf, teamParams, type Api } from '../../http/api';
import { addWriteRoutes } from '../../http/writeRoute';
import { requireRole } from '../../teamData/access';
import { loadRows } from '../../teamData/loadRows';
import { teamsOf } from '../../teams/admission';
import { foundTeam } from '../../teams/foundTeam';

export function teamRoutes(api: Api, dependencies: Dependencies) {
  const { db, teams, clock } = dependencies;
  addWriteRoutes(api, dependencies, ['editTeam']);

  api.get('/teams', { schema: { response: { 200: listOf(listedTeam) } } }, async ({ userId }) => ({
    items: await teamsOf(db, userId),
  }));

  api.post(
    '/teams',
    { schema: { headers: keyHeader, body: newTeamBody, response: { 201: teamRow } } },
    async ({ userId, body, headers }, reply) => {
      const founding = { userId, body, key: headers['idempotency-key'], now: clock() };
      const team = await teams.transaction(transaction => foundTeam(transaction, founding));
      return reply.status(201).send(team);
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
