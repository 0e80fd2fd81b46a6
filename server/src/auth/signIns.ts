import type { SignIn, TokenPair } from '@turnout/core/model/account';
import { DAY, MINUTE, shift } from '@turnout/core/time/instants';
import type { Generated } from 'kysely';

import type { Database } from '../db/database';
import { drawToken, hashToken } from './tokens';
import { loadUser } from './users';

type Method = 'password' | 'mail';

declare module '../db/tables' {
  interface Tables {
    signIns: {
      id: Generated<string>;
      userId: string;
      method: Method;
      lastRefreshHash: Buffer | null;
      createdAt: string;
    };
    accessTokens: { hash: Buffer; signInId: string; userId: string; expiresAt: string };
    refreshTokens: { hash: Buffer; signInId: string; parentHash: Buffer | null; expiresAt: string };
  }
}

const ACCESS_LIFE = 15 * MINUTE;
// Long enough to span an off-season.
const REFRESH_LIFE = 180 * DAY;

async function issueTokens(
  db: Database,
  signIn: { id: string; userId: string; lastRefreshHash: Buffer | null },
  now: string,
): Promise<TokenPair> {
  const { id: signInId, userId, lastRefreshHash: parentHash } = signIn;
  const [access, refresh] = [drawToken(), drawToken()];
  await db
    .insertInto('accessTokens')
    .values({ hash: access.hash, signInId, userId, expiresAt: shift(now, ACCESS_LIFE) })
    .execute();
  await db
    .insertInto('refreshTokens')
    .values({ hash: refresh.hash, signInId, parentHash, expiresAt: shift(now, REFRESH_LIFE) })
    .execute();
  return { accessToken: access.token, refreshToken: refresh.token };
}

/** Call it in a transaction: a sign-in without tokens counts as dead. */
export async function startSignIn(
  db: Database,
  userId: string,
  method: Method,
  now: string,
): Promise<SignIn> {
  const signIn = await db
    .insertInto('signIns')
    .values({ userId, method, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...(await issueTokens(db, signIn, now)), user: await loadUser(db, userId) };
}

export async function endSignIn(db: Database, signInId: string): Promise<void> {
  await db.deleteFrom('signIns').where('id', '=', signInId).execute();
}

/**
 * A refresh token works until its successor is used, since the reply may have been lost.
 * Use after that means that two parties hold it, and ends the sign-in.
 */
export function renewSignIn(database: Database, refreshToken: string, now: string) {
  return database.transaction().execute(async db => {
    const token = await db
      .selectFrom('refreshTokens')
      .selectAll()
      .where('hash', '=', hashToken(refreshToken))
      .where('expiresAt', '>', now)
      .executeTakeFirst();
    if (!token) return undefined;

    const signIn = await db
      .updateTable('signIns')
      .set({ lastRefreshHash: token.hash })
      .where('id', '=', token.signInId)
      .where(is =>
        is('lastRefreshHash', '=', token.hash).or(
          'lastRefreshHash',
          'is not distinct from',
          token.parentHash,
        ),
      )
      .returningAll()
      .executeTakeFirst();
    if (signIn) return { userId: signIn.userId, tokens: await issueTokens(db, signIn, now) };
    await endSignIn(db, token.signInId);
    return undefined;
  });
}
