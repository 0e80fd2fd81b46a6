import { codeProof, mailProof, mailRequest, mailSignIn } from '@turnout/core/model/account';
import { parseInput, refuse } from '@turnout/core/refusal';

import { createCodeRequests } from '../../auth/codeMail';
import { createMailProofs } from '../../auth/mailCodes';
import { signInByMail } from '../../auth/signInByMail';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { PUBLIC } from '../../http/authentication';

export function magicLinkRoutes(api: Api, dependencies: Dependencies) {
  const { db: database, clock } = dependencies;
  const requestCode = createCodeRequests(dependencies, 'signIn');
  const proofs = createMailProofs(dependencies, 'signIn');

  api.post(
    '/auth/magic-link',
    { config: PUBLIC, schema: { body: mailRequest } },
    async ({ body, ip }, reply) => {
      await requestCode(body, ip);
      return reply.status(204).send();
    },
  );

  api.post(
    '/auth/magic-link/redeem',
    { config: PUBLIC, schema: { body: mailProof, response: { 200: mailSignIn } } },
    async ({ body, ip }) => {
      const mail = body.token
        ? await proofs.byToken(body.token)
        : await proofs.byCode(parseInput(codeProof, body), ip);
      if (!mail) return refuse('code_invalid');
      return database.transaction().execute(db => signInByMail(db, mail, clock()));
    },
  );
}
