import type { CodePurpose } from '@turnout/core/model/account';
import type { Generated } from 'kysely';

import type { Database } from '../db/database';
import type { Dependencies } from '../dependencies';
import { createAttemptLimit } from './attemptLimit';
import { hashToken } from './tokens';

declare module '../db/tables' {
  interface Tables {
    mailCodes: {
      id: Generated<string>;
      purpose: CodePurpose;
      email: string;
      locale: string | null;
      codeHash: Buffer | null;
      tokenHash: Buffer | null;
      wrongTries: Generated<number>;
      expiresAt: string;
    };
  }
}

const MAX_TRIES = 5;

/** A mail that its reader has shown to hold. */
export type ProvedMail = { id: string; purpose: CodePurpose; email: string; locale: string | null };

/** Finds the mail that a link or a code came in. Neither spends it. */
export function createMailProofs({ db, pool, clock }: Dependencies, purpose: CodePurpose) {
  // Six digits would not outlast five tries at one fresh mail after another. The link is not limited.
  const guesses = createAttemptLimit(pool, {
    name: `${purpose}Code`,
    perAccount: 20,
    perAddress: 1000,
    minutes: 24 * 60,
  });

  return {
    byToken: (token: string): Promise<ProvedMail | undefined> =>
      db
        .selectFrom('mailCodes')
        .selectAll()
        .where('tokenHash', '=', hashToken(token))
        .where('purpose', '=', purpose)
        .where('expiresAt', '>', clock())
        .executeTakeFirst(),

    /** Mails can arrive out of order, so each live one is tried, and a wrong code counts against each. */
    async byCode(
      { email, code }: { email: string; code: string },
      address: string,
    ): Promise<ProvedMail | undefined> {
      const attempt = await guesses.spend({ account: email, address });
      const codeHash = hashToken(code);
      const tried = await db
        .updateTable('mailCodes')
        .set(row => ({
          wrongTries: row(
            'wrongTries',
            '+',
            row.cast<number>(row('codeHash', '<>', codeHash), 'integer'),
          ),
        }))
        .where('email', '=', email)
        .where('purpose', '=', purpose)
        .where('codeHash', 'is not', null)
        .where('wrongTries', '<', MAX_TRIES)
        .where('expiresAt', '>', clock())
        .returningAll()
        .execute();
      const proved = tried.find(mail => mail.codeHash?.equals(codeHash));
      if (proved) await attempt.refund();
      return proved;
    },
  };
}

/** Ends this mail and its like. False if another request was first. */
export async function spendMail(db: Database, { id, email, purpose }: ProvedMail) {
  const spent = await db
    .deleteFrom('mailCodes')
    .where('email', '=', email)
    .where('purpose', '=', purpose)
    .returning('id')
    .execute();
  return spent.some(mail => mail.id === id);
}
