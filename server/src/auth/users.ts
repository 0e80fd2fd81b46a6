import type { User } from '@turnout/core/model/account';
import { refuse } from '@turnout/core/refusal';

import type { Database } from '../db/database';

export async function loadUser(db: Database, userId: string): Promise<User> {
  const found = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirst();
  const { passwordHash, ...user } = found ?? refuse('signed_out');
  return { ...user, hasPassword: passwordHash !== null };
}
