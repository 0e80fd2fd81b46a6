import { UNNAMED } from '@turnout/core/model/account';
import { refuse } from '@turnout/core/refusal';

import type { Database } from '../db/database';
import { endCalendarLink } from '../links/calendarLinks';
import { spendMail, type ProvedMail } from './mailCodes';
import { startSignIn } from './signIns';
import { createUser, lockUser } from './users';

/** Whoever signed up with an address that was never proved may not be its owner, and loses all access. */
async function handToOwner(db: Database, userId: string) {
  await db
    .updateTable('users')
    .set({ emailConfirmed: true, passwordHash: null })
    .where('id', '=', userId)
    .execute();
  await db.deleteFrom('signIns').where('userId', '=', userId).execute();
  await endCalendarLink(db, userId);
}

/** Call it in a transaction, which a mail that is spent already undoes. */
export async function signInByMail(db: Database, mail: ProvedMail, now: string) {
  const { email, locale } = mail;
  await createUser(db, { email, locale, displayName: UNNAMED }, now);
  const user = (await lockUser(db, 'email', email)) ?? refuse('code_invalid');
  // The user is locked before their mail, as when the account is deleted.
  if (!(await spendMail(db, mail))) refuse('code_invalid');
  if (!user.emailConfirmed) await handToOwner(db, user.id);
  return {
    ...(await startSignIn(db, user.id, 'mail', now)),
    passwordEnded: !user.emailConfirmed && user.passwordHash !== null,
  };
}
