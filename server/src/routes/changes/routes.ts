import { refuse } from '@turnout/core/refusal';
import { changesQuery, resumeFrom, teamChanges } from '@turnout/core/sync/changes';
import { SECOND } from '@turnout/core/time/instants';
import { z } from 'zod';

import type { Dependencies } from '../../dependencies';
import { teamParams, type Api } from '../../http/api';
import { authenticate } from '../../http/authentication';
import { createChangeReader } from './readChanges';

export function changeRoutes(api: Api, { db, signals, checkAccess }: Dependencies) {
  const limitRequests = api.rateLimit();
  const readChanges = createChangeReader(db);

  api.get(
    '/teams/:teamId/changes',
    {
      // The user is known only after the check, so the handler applies their limit itself.
      config: { access: 'ownCheck', rateLimit: false },
      logLevel: 'warn',
      schema: {
        params: teamParams,
        querystring: changesQuery,
        response: { 200: teamChanges, 204: z.undefined() },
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
        const { userId, epoch, revision } = await authenticate(request, checkAccess, teamId);
        await limitRequests.call(api, request, reply);

        const since = resumeFrom(query, { epoch, revision: revision ?? refuse('not_found') });
        if (since === revision && !(await watch?.changed)) return await reply.status(204).send();
        return await readChanges(teamId, userId, since);
      } finally {
        watch?.end();
      }
    },
  );
}
