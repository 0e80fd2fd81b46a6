import { DEFAULT_REMINDER_MINUTES, type User } from '@turnout/core/model/account';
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

export function findUser(db: Database, email: string) {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

type NewUser = Pick<User, 'email' | 'displayName'> & {
  locale?: string | null;
  passwordHash?: string;
};

/** Gives the new id, or undefined if the address has an account. */
export async function createUser(db: Database, given: NewUser, now: string) {
  const created = await db
    .insertInto('users')
    .values({
      ...given,
      locale: given.locale ?? 'en',
      reminderMinutes: DEFAULT_REMINDER_MINUTES,
      createdAt: now,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return created?.id;
}

/** Makes changes to an account's password, sign-ins and teams take turns. */
export function lockUser(db: Database, by: 'id' | 'email', value: string) {
  return db
    .selectFrom('users')
    .selectAll()
    .where(by, '=', value)
    .forNoKeyUpdate()
    .executeTakeFirst();
}
