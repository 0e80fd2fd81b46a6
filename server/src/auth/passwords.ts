import { hash, verify } from '@node-rs/argon2';
import type pg from 'pg';

import { createAttemptLimit } from './attemptLimit';

// Keyboards differ in how they spell an accented letter.
const normalised = (password: string) => password.normalize('NFKC');

/** Argon2id, which is the library's default. */
export const hashPassword = (password: string) => hash(normalised(password));

type Guess = { email: string; address: string; password: string; passwordHash?: string | null };

/** Returns the function that tells whether a password is right, and refuses after too many wrong ones. */
export function createPasswordCheck(pool: pg.Pool) {
  const guesses = createAttemptLimit(pool, {
    name: 'password',
    perAccount: 10,
    perAddress: 300,
    minutes: 15,
  });

  return async function isPasswordRight({ email, address, password, passwordHash }: Guess) {
    const attempt = await guesses.spend({ account: email, address });
    if (!passwordHash) {
      // The same work as a check, so that the time taken does not tell who has an account.
      await hashPassword(password);
      return false;
    }
    const isRight = await verify(passwordHash, normalised(password));
    if (isRight) await attempt.refund();
    return isRight;
  };
}
