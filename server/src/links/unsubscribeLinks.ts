import { DAY, shift } from '@turnout/core/time/instants';

import { hashToken } from '../auth/tokens';
import type { Database } from '../db/database';
import { issueLink } from './issueLink';

declare module '../db/tables' {
  interface Tables {
    unsubscribeLinks: { hash: Buffer; userId: string; createdAt: string };
  }
}

const LINK_LIFE = 180 * DAY;

export function createUnsubscribeLink(db: Database, userId: string, now: string) {
  return issueLink(db, 'unsubscribeLinks', { userId, createdAt: now });
}

export function findSubscriber(db: Database, token: string) {
  return db
    .selectFrom('unsubscribeLinks')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'mailEnabled'])
    .where('hash', '=', hashToken(token))
    .executeTakeFirst();
}

export async function deleteOldUnsubscribeLinks(db: Database, now: string) {
  await db.deleteFrom('unsubscribeLinks').where('createdAt', '<', shift(now, -LINK_LIFE)).execute();
}
