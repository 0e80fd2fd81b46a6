import { refuse } from '@turnout/core/refusal';
import type { FastifyRequest } from 'fastify';

import { hashToken } from '../auth/tokens';
import type { Dependencies } from '../dependencies';
import type { Api } from './api';

declare module 'fastify' {
  interface FastifyRequest {
    /** Empty on a public route. */
    userId: string;
    signInId: string;
  }
  interface FastifyContextConfig {
    /** A route needs a sign-in unless it is public, or checks the token as part of its own query. */
    access?: 'public' | 'ownCheck';
  }
}

export const PUBLIC = { access: 'public' } as const;

export function bearerHash(request: FastifyRequest): Buffer {
  const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  return hashToken(token ?? refuse('signed_out'));
}

export function requireSignIn(api: Api, { pool, clock }: Dependencies) {
  api.decorateRequest('userId', '');
  api.decorateRequest('signInId', '');
  api.addHook('onRequest', async request => {
    if (request.is404 || request.routeOptions.config.access) return;
    const { rows } = await pool.query<Pick<FastifyRequest, 'userId' | 'signInId'>>({
      name: 'authenticate',
      text: 'SELECT user_id AS "userId", sign_in_id AS "signInId" FROM access_tokens WHERE hash = $1 AND expires_at > $2',
      values: [bearerHash(request), clock()],
    });
    Object.assign(request, rows[0] ?? refuse('signed_out'));
  });
}
