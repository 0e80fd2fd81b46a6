import { refuse } from '@turnout/core/refusal';
import { changesQuery, resumeFrom, teamChanges } from '@turnout/core/sync/changes';
import { SECOND } from '@turnout/core/time/instants';
import { z } from 'zod';

import type { Dependencies } from '../../dependencies';
import { teamParams, type Api } from '../../http/api';
import { bearerHash } from '../../http/authentication';
import { readChanges } from './readChanges';

// All that an idle poll costs: token, membership and revision in one prepared statement.
const CHECK = `
  SELECT user_id AS "userId", (SELECT epoch FROM sync_epoch LIMIT 1), (
    SELECT teams.revision FROM teams JOIN memberships ON team_id = teams.id
    WHERE teams.id = $3 AND user_id = access_tokens.user_id AND active)
  FROM access_tokens WHERE hash = $1 AND expires_at > $2`;

type Checked = { userId: string; epoch: string; revision: number | null };

export function changeRoutes(api: Api, { pool, db, signals, clock }: Dependencies) {
  const limitRequests = api.rateLimit();

  api.get(
    '/teams/:teamId/changes',
    {
      // The user is known only after the check, so the handler applies their limit itself.
      config: { access: 'ownCheck', rateLimit: false },
      logLevel: 'warn',
      schema: {
        params: teamParams,
        querystring: changesQuery,
        response: { 200: teamChanges, 204: z.null() },
      },
      // The statement builds exactly this shape, and checking a first sync again is slow.
      serializerCompiler: () => JSON.stringify,
    },
    async (request, reply) => {
      const {
        params: { teamId },
        query,
      } = request;
      // Watching starts before the check, so that a change between the two is not missed.
      const watch = query.wait > 0 ? signals.watch(teamId, query.wait * SECOND) : undefined;
      try {
        const { rows } = await pool.query<Checked>({
          name: 'poll',
          text: CHECK,
          values: [bearerHash(request), clock(), teamId],
        });
        const { userId, epoch, revision } = rows[0] ?? refuse('signed_out');
        request.userId = userId;
        await limitRequests.call(api, request, reply);

        const since = resumeFrom(query, { epoch, revision: revision ?? refuse('not_found') });
        if (since === revision && !(await watch?.changed))
          return await reply.status(204).send(null);
        return await readChanges(db, teamId, userId, since);
      } finally {
        watch?.end();
      }
    },
  );
}
