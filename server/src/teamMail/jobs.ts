import type { Dependencies } from '../dependencies';
import { deleteOldUnsubscribeLinks } from '../links/unsubscribeLinks';
import { deliverNotices } from './deliver';
import { deleteOldNotices, DELIVERY_JOB, retryUnsent, type Addressee } from './noticeQueue';
import { queueReminders } from './queueReminders';

export function defineTeamMailJobs(dependencies: Dependencies) {
  const { db, jobs, clock } = dependencies;
  jobs.define(DELIVERY_JOB, (addressee: Addressee) => deliverNotices(dependencies, addressee));
  jobs.repeat('queueDueMail', '* * * * *', async () => {
    await retryUnsent(db, clock());
    await queueReminders(db, clock());
  });
  jobs.repeat('forgetOldMail', '40 3 * * *', async () => {
    await deleteOldNotices(db, clock());
    await deleteOldUnsubscribeLinks(db, clock());
  });
}
