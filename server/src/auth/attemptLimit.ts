import { hash } from 'node:crypto';

import { refuse } from '@turnout/core/refusal';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

type Allowance = { name: string; perAccount: number; perAddress: number; minutes: number };

/**
 * Counts attempts in PostgreSQL, so across all processes: tightly per account, and loosely per
 * network address, since a team shares one Wi-Fi.
 */
export function createAttemptLimit(
  pool: pg.Pool,
  { name, perAccount, perAddress, minutes }: Allowance,
) {
  const limiter = (scope: string, points: number) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'attempts',
      tableCreated: true,
      keyPrefix: `${name}:${scope}`,
      points,
      duration: minutes * 60,
    });
  const byAddress = limiter('address', perAddress);
  const byAccount = limiter('account', perAccount);

  return {
    /** Counted before the attempt, so that parallel guesses all count. Refund one that proved right. */
    async spend({ account, address }: { account: string; address: string }) {
      // Hashed, so that the table holds nobody's mail or network address.
      const [accountKey, addressKey] = [hash('sha256', account), hash('sha256', address)];
      try {
        await byAddress.consume(addressKey);
        await byAccount.consume(accountKey);
      } catch (error) {
        if (error instanceof RateLimiterRes) refuse('too_many_requests');
        throw error;
      }
      return {
        refund: () => Promise.all([byAddress.reward(addressKey), byAccount.reward(accountKey)]),
      };
    },
  };
}
