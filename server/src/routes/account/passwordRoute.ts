import { passwordChange, userRow } from '@turnout/core/model/account';
import { refuse } from '@turnout/core/refusal';
import { MINUTE, shift } from '@turnout/core/time/instants';

import { createPasswordCheck, hashPassword } from '../../auth/passwords';
import { loadUser } from '../../auth/users';
import type { Database } from '../../db/database';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';

/** For this long after a sign-in by mail, a forgotten password can be replaced. */
const RESET_WINDOW = 15 * MINUTE;

async function requireCaller(db: Database, signInId: string) {
  const caller = await db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select(['email', 'passwordHash', 'method', 'signIns.createdAt as signedInAt'])
    .where('signIns.id', '=', signInId)
    .executeTakeFirst();
  return caller ?? refuse('signed_out');
}

export function passwordRoute(api: Api, { db: database, pool, clock }: Dependencies) {
  const isPasswordRight = createPasswordCheck(pool);

  async function mayChange(signInId: string, address: string, password?: string) {
    const { method, signedInAt, ...account } = await requireCaller(database, signInId);
    if (password && account.passwordHash) return isPasswordRight({ ...account, address, password });
    return (
      !account.passwordHash || (method === 'mail' && clock() < shift(signedInAt, RESET_WINDOW))
    );
  }

  api.put(
    '/account/password',
    { schema: { body: passwordChange, response: { 200: userRow } } },
    async ({ userId, signInId, ip, body }) => {
      if (!(await mayChange(signInId, ip, body.currentPassword))) refuse('wrong_password');
      const passwordHash = await hashPassword(body.password);
      return database.transaction().execute(async db => {
        await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
        // Now that the account is locked: another change may have ended this sign-in meanwhile.
        await requireCaller(db, signInId);
        await db
          .deleteFrom('signIns')
          .where('userId', '=', userId)
          .where('id', '<>', signInId)
          .execute();
        return loadUser(db, userId);
      });
    },
  );
}
