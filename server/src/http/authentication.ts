import { refuse } from '@turnout/core/refusal';
import type { FastifyRequest } from 'fastify';

import type { AccessCheck } from '../auth/checkAccess';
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

/** Sets the request's user, or refuses. */
export async function authenticate(
  request: FastifyRequest,
  checkAccess: AccessCheck,
  teamId?: string,
) {
  const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const access = token && (await checkAccess({ tokenHash: hashToken(token), teamId }));
  if (!access) return refuse('signed_out');
  request.userId = access.userId;
  request.signInId = access.signInId;
  return access;
}

export function requireSignIn(api: Api, { checkAccess }: Dependencies) {
  api.decorateRequest('userId', '');
  api.decorateRequest('signInId', '');
  api.addHook('onRequest', async request => {
    if (request.is404 || request.routeOptions.config.access) return;
    await authenticate(request, checkAccess);
  });
}
