import { DAY, shift } from '@turnout/core/time/instants';

import type { Dependencies } from '../dependencies';

// Longer than a phone can stay signed in without being heard from.
const WRITE_KEY_LIFE = 365 * DAY;

export function clearExpiredDaily({ db, jobs, clock }: Dependencies) {
  jobs.repeat('clearExpired', '20 3 * * *', async () => {
    const now = clock();
    for (const table of ['accessTokens', 'refreshTokens', 'mailCodes'] as const)
      await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
    await db
      .deleteFrom('signIns')
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('refreshTokens').select('hash').whereRef('signInId', '=', 'signIns.id'),
          ),
        ),
      )
      .execute();
    await db.deleteFrom('writeKeys').where('createdAt', '<', shift(now, -WRITE_KEY_LIFE)).execute();
  });
}
