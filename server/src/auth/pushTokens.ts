import { refuse } from '@turnout/core/refusal';

import type { Database } from '../db/database';

type PushToken = { token: string; platform: string };

declare module '../db/tables' {
  interface Tables {
    pushTokens: PushToken & { signInId: string; userId: string };
  }
}

export async function forgetPushToken(db: Database, signInId: string) {
  await db.deleteFrom('pushTokens').where('signInId', '=', signInId).execute();
}

/** A sign-in has one token, and a token belongs to whoever signed in on that phone last. */
export function keepPushToken(database: Database, signInId: string, given: PushToken) {
  return database.transaction().execute(async db => {
    const holder = await db
      .selectFrom('signIns')
      .select(['id as signInId', 'userId'])
      .where('id', '=', signInId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    const row = { ...given, ...(holder ?? refuse('signed_out')) };
    await forgetPushToken(db, signInId);
    await db
      .insertInto('pushTokens')
      .values(row)
      .onConflict(conflict => conflict.column('token').doUpdateSet(row))
      .execute();
  });
}
