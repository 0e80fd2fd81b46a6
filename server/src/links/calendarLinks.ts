import { randomUUID } from 'node:crypto';

import { drawToken, hashToken } from '../auth/tokens';
import type { Database } from '../db/database';

declare module '../db/tables' {
  interface Tables {
    calendarLinks: { userId: string; id: string; hash: Buffer };
  }
}

export function findCalendarLink(db: Database, userId: string) {
  return db
    .selectFrom('calendarLinks')
    .select('id')
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export async function replaceCalendarLink(db: Database, userId: string) {
  const { token, hash } = drawToken();
  const id = randomUUID();
  await db
    .insertInto('calendarLinks')
    .values({ userId, id, hash })
    .onConflict(row => row.column('userId').doUpdateSet({ id, hash }))
    .execute();
  return { id, path: `/calendar/${token}.ics` };
}

export async function endCalendarLink(db: Database, userId: string) {
  await db.deleteFrom('calendarLinks').where('userId', '=', userId).execute();
}

export function findCalendarOwner(db: Database, token: string) {
  return db
    .selectFrom('calendarLinks')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id', 'locale', 'reminderMinutes'])
    .where('hash', '=', hashToken(token))
    .executeTakeFirst();
}
