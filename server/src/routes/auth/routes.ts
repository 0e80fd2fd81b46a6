import { signIn, tokenPair } from '@turnout/core/model/account';
import { refuse } from '@turnout/core/refusal';

import { clearExpiredDaily } from '../../auth/clearExpired';
import { defineCodeMail } from '../../auth/codeMail';
import { endSignIn, renewSignIn } from '../../auth/signIns';
import { loadUser } from '../../auth/users';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { PUBLIC } from '../../http/authentication';
import { magicLinkRoutes } from './magicLinkRoutes';
import { passwordSignInRoutes } from './passwordSignInRoutes';

export function authRoutes(api: Api, dependencies: Dependencies) {
  const { db, clock } = dependencies;
  defineCodeMail(dependencies);
  clearExpiredDaily(dependencies);
  passwordSignInRoutes(api, dependencies);
  magicLinkRoutes(api, dependencies);

  api.post(
    '/auth/refresh',
    {
      config: PUBLIC,
      schema: { body: tokenPair.pick({ refreshToken: true }), response: { 200: signIn } },
    },
    async ({ body }) => {
      const { userId, tokens } =
        (await renewSignIn(db, body.refreshToken, clock())) ?? refuse('signed_out');
      return { ...tokens, user: await loadUser(db, userId) };
    },
  );

  api.post('/auth/logout', async ({ signInId }, reply) => {
    await endSignIn(db, signInId);
    return reply.status(204).send();
  });
}
