import { hash, verify } from '@node-rs/argon2';
import {
  credentials,
  DEFAULT_REMINDER_MINUTES,
  registration,
  signIn,
  tokenPair,
} from '@turnout/core/model/account';
import { refuse } from '@turnout/core/refusal';

import { endSignIn, renewSignIn, startSignIn } from '../../auth/signIns';
import { loadUser } from '../../auth/users';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { PUBLIC } from '../../http/authentication';

export function authRoutes(api: Api, { db, clock }: Dependencies) {
  const signInAs = async (userId: string) => ({
    ...(await startSignIn(db, userId, clock())),
    user: await loadUser(db, userId),
  });

  api.post(
    '/auth/register',
    { config: PUBLIC, schema: { body: registration, response: { 201: signIn } } },
    async ({ body }, reply) => {
      const { email, password, displayName, locale = 'en' } = body;
      const user = await db
        .insertInto('users')
        .values({
          email,
          displayName,
          locale,
          passwordHash: await hash(password),
          reminderMinutes: DEFAULT_REMINDER_MINUTES,
          createdAt: clock(),
        })
        .onConflict(conflict => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
      return reply.status(201).send(await signInAs(user?.id ?? refuse('email_taken')));
    },
  );

  api.post(
    '/auth/login',
    { config: PUBLIC, schema: { body: credentials, response: { 200: signIn } } },
    async ({ body }) => {
      const user = await db
        .selectFrom('users')
        .select(['id', 'passwordHash'])
        .where('email', '=', body.email)
        .executeTakeFirst();
      if (!user?.passwordHash || !(await verify(user.passwordHash, body.password)))
        return refuse('wrong_credentials');
      return signInAs(user.id);
    },
  );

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
