import { credentials, registration, signIn } from '@turnout/core/model/account';
import { refuse } from '@turnout/core/refusal';

import { createCodeRequests } from '../../auth/codeMail';
import { createPasswordCheck, hashPassword } from '../../auth/passwords';
import { startSignIn } from '../../auth/signIns';
import { createUser, findUser, lockUser } from '../../auth/users';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { PUBLIC } from '../../http/authentication';

export function passwordSignInRoutes(api: Api, dependencies: Dependencies) {
  const { db: database, pool, clock } = dependencies;
  const isPasswordRight = createPasswordCheck(pool);
  const requestCode = createCodeRequests(dependencies, 'confirmEmail');

  api.post(
    '/auth/register',
    { config: PUBLIC, schema: { body: registration, response: { 201: signIn } } },
    async ({ body: { password, ...given }, ip, log }, reply) => {
      const passwordHash = await hashPassword(password);
      const started = await database.transaction().execute(async db => {
        const userId = await createUser(db, { ...given, passwordHash }, clock());
        return startSignIn(db, userId ?? refuse('email_taken'), 'password', clock());
      });
      // The account stands without this mail, which can be asked for again.
      await requestCode({ email: given.email }, ip).catch(error => log.warn(error));
      return reply.status(201).send(started);
    },
  );

  api.post(
    '/auth/login',
    { config: PUBLIC, schema: { body: credentials, response: { 200: signIn } } },
    async ({ body: { email, password }, ip }) => {
      const passwordHash = (await findUser(database, email))?.passwordHash;
      if (!(await isPasswordRight({ email, password, passwordHash, address: ip })))
        refuse('wrong_credentials');
      return database.transaction().execute(async db => {
        // The password may have been ended while it was being checked.
        const user = await lockUser(db, 'email', email);
        if (!user || user.passwordHash !== passwordHash) refuse('wrong_credentials');
        return startSignIn(db, user.id, 'password', clock());
      });
    },
  );
}
