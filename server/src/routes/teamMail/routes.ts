import { DAY, shift } from '@turnout/core/time/instants';

import type { Database } from '../../db/database';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { deliverNotices } from '../../teamMail/deliver';
import { DELIVERY_JOB, retryUnsent, type Addressee } from '../../teamMail/noticeQueue';
import { addNudgeRoute } from './nudgeRoute';
import { queueNews } from '../../teamMail/queueNews';
import { queueReminders } from '../../teamMail/queueReminders';
import { addUnsubscribeRoutes } from './unsubscribeRoutes';

// Longer than any reminder or drop-out can come due a second time.
const SENT_NOTICE_LIFE = 3 * DAY;
const UNSUBSCRIBE_LINK_LIFE = 180 * DAY;

async function forgetOldMail(db: Database, now: string) {
  await db
    .deleteFrom('mailNotices')
    .where('sent', 'is', true)
    .where('dueAt', '<', shift(now, -SENT_NOTICE_LIFE))
    .execute();
  await db
    .deleteFrom('unsubscribeLinks')
    .where('createdAt', '<', shift(now, -UNSUBSCRIBE_LINK_LIFE))
    .execute();
}

export function teamMailRoutes(api: Api, dependencies: Dependencies) {
  const { db, teams, jobs, clock } = dependencies;
  addNudgeRoute(api, dependencies);
  addUnsubscribeRoutes(api, dependencies);

  teams.onChange((transaction, change) => queueNews(transaction, change, clock()));
  jobs.define(DELIVERY_JOB, (addressee: Addressee) => deliverNotices(dependencies, addressee));
  jobs.repeat('queueDueMail', '* * * * *', async () => {
    await retryUnsent(db, clock());
    await queueReminders(db, clock());
  });
  jobs.repeat('forgetOldMail', '40 3 * * *', () => forgetOldMail(db, clock()));
}
