import {
  codeProof,
  mailProof,
  mailRequest,
  mailSignIn,
  UNNAMED,
} from '@turnout/core/model/account';
import { parseInput, refuse } from '@turnout/core/refusal';

import { createCodeRequests } from '../../auth/codeMail';
import { createMailProofs, spendMail, type ProvedMail } from '../../auth/mailCodes';
import { startSignIn } from '../../auth/signIns';
import { createUser, lockUser } from '../../auth/users';
import type { Database } from '../../db/database';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { PUBLIC } from '../../http/authentication';

/** Whoever signed up with an address that was never proved may not be its owner, and loses all access. */
async function handToOwner(db: Database, userId: string) {
  await db
    .updateTable('users')
    .set({ emailConfirmed: true, passwordHash: null })
    .where('id', '=', userId)
    .execute();
  await db.deleteFrom('signIns').where('userId', '=', userId).execute();
  await db.deleteFrom('calendarLinks').where('userId', '=', userId).execute();
}

async function signInReader(db: Database, { email, locale }: ProvedMail, now: string) {
  await createUser(db, { email, locale, displayName: UNNAMED }, now);
  const user = (await lockUser(db, 'email', email)) ?? refuse('code_invalid');
  if (!user.emailConfirmed) await handToOwner(db, user.id);
  return {
    ...(await startSignIn(db, user.id, 'mail', now)),
    passwordEnded: !user.emailConfirmed && user.passwordHash !== null,
  };
}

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
      return database
        .transaction()
        .execute(async db =>
          mail && (await spendMail(db, mail))
            ? signInReader(db, mail, clock())
            : refuse('code_invalid'),
        );
    },
  );
}
