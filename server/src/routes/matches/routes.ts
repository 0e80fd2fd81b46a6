import { attendanceRow } from '@turnout/core/model/attendance';
import { byKickOff, matchRow } from '@turnout/core/model/match';
import { requireMatch } from '@turnout/core/writes/lookups';
import { sql } from 'kysely';

import type { Dependencies } from '../../dependencies';
import { idParams, listOf, type Api } from '../../http/api';
import { addListRoute } from '../../http/listRoute';
import { addWriteRoutes } from '../../http/writeRoute';
import { requireRole } from '../../teamData/access';
import { loadRows } from '../../teamData/loadRows';

export function matchRoutes(api: Api, dependencies: Dependencies) {
  const { db } = dependencies;
  addListRoute(api, dependencies, { table: 'matches', row: matchRow, order: byKickOff });
  addWriteRoutes(api, dependencies, [
    'createMatch',
    'editMatch',
    'cancelMatch',
    'reinstateMatch',
    'deleteMatch',
    'answerMatch',
    'moveUp',
    'recordResult',
  ]);

  async function loadMatch(userId: string, matchId: string) {
    const { teamId } = await requireRole(db, userId, { matchId });
    return loadRows(db, teamId, { matches: sql`id = ${matchId}`, attendance: true });
  }

  api.get(
    '/matches/:id',
    { schema: { params: idParams, response: { 200: matchRow } } },
    async ({ userId, params: { id } }) => requireMatch(await loadMatch(userId, id), id),
  );

  api.get(
    '/matches/:id/attendance',
    { schema: { params: idParams, response: { 200: listOf(attendanceRow) } } },
    async ({ userId, params: { id } }) => {
      const answers = (await loadMatch(userId, id)).attendance[id] ?? [];
      return { items: answers.map(answer => ({ ...answer, matchId: id })) };
    },
  );
}
