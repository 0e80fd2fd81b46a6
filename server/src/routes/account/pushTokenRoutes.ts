import { pushToken } from '@turnout/core/model/account';
import { refuse } from '@turnout/core/refusal';

import type { Database } from '../../db/database';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';

declare module '../../db/tables' {
  interface Tables {
    pushTokens: { token: string; platform: string; signInId: string; userId: string };
  }
}

const forgetToken = (db: Database, signInId: string) =>
  db.deleteFrom('pushTokens').where('signInId', '=', signInId).execute();

/** A sign-in has one token, and a token belongs to whoever signed in on that phone last. */
export function pushTokenRoutes(api: Api, { db: database }: Dependencies) {
  api.put(
    '/account/push-token',
    { schema: { body: pushToken } },
    async ({ signInId, body }, reply) => {
      await database.transaction().execute(async db => {
        const holder = await db
          .selectFrom('signIns')
          .select(['id as signInId', 'userId'])
          .where('id', '=', signInId)
          .forNoKeyUpdate()
          .executeTakeFirst();
        const row = { ...body, ...(holder ?? refuse('signed_out')) };
        await forgetToken(db, signInId);
        await db
          .insertInto('pushTokens')
          .values(row)
          .onConflict(conflict => conflict.column('token').doUpdateSet(row))
          .execute();
      });
      return reply.status(204).send();
    },
  );

  api.delete('/account/push-token', async ({ signInId }, reply) => {
    await forgetToken(database, signInId);
    return reply.status(204).send();
  });
}
