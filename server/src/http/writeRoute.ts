import { randomUUID } from 'node:crypto';

import { HEADERS } from '@turnout/core/sync/changes';
import {
  requestBodyOf,
  routeOf,
  ruleOf,
  successStatusOf,
  type WriteKind,
} from '@turnout/core/writes/rulebook';
import type { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { performWrite } from '../teamData/performWrite';
import { idParams, keyHeader, teamParams, teamRowParams, type Api } from './api';

function paramsOf(path: string): z.ZodType<{ teamId: string; id?: string } | { id: string }> {
  if (!path.includes(':teamId')) return idParams;
  return path.includes(':id') ? teamRowParams : teamParams;
}

/** Serves writes of the rulebook, each at the route that its rule names. */
export function addWriteRoutes(api: Api, dependencies: Dependencies, kinds: WriteKind[]) {
  for (const kind of kinds) {
    const { method, path } = routeOf(kind);
    const { creates, reply: replySchema } = ruleOf(kind);
    const status = successStatusOf(kind);
    api.route({
      method,
      url: path,
      schema: {
        operationId: kind,
        params: paramsOf(path),
        headers: keyHeader,
        body: requestBodyOf(kind),
        response: { [status]: replySchema },
      },
      async handler(request, reply) {
        const { params, userId } = request;
        const { id: givenId, updatedAt, ...body } = request.body;
        const named = 'teamId' in params ? (params.id ?? params.teamId) : params.id;
        const receipt = await performWrite(dependencies, {
          team: 'teamId' in params ? { teamId: params.teamId } : { matchId: params.id },
          write: { kind, id: creates ? (givenId ?? randomUUID()) : named, body, updatedAt },
          by: { userId, key: request.headers['idempotency-key'] },
        });
        if (receipt.overtaken.length > 0) reply.header(HEADERS.overtaken, receipt.overtaken.join());
        return reply.status(status).header(HEADERS.revision, receipt.revision).send(receipt.reply);
      },
    });
  }
}
