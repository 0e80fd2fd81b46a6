import { codeEntry, userRow } from '@turnout/core/model/account';
import { refuse } from '@turnout/core/refusal';

import { createCodeRequests } from '../../auth/codeMail';
import { createMailProofs, spendMail } from '../../auth/mailCodes';
import { loadUser } from '../../auth/users';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';

const confirmation = codeEntry.partial().describe('Without a code, one is mailed');

export function confirmEmailRoute(api: Api, dependencies: Dependencies) {
  const { db: database } = dependencies;
  const requestCode = createCodeRequests(dependencies, 'confirmEmail');
  const proofs = createMailProofs(dependencies, 'confirmEmail');

  api.post(
    '/account/confirm-email',
    { schema: { body: confirmation, response: { 200: userRow } } },
    async ({ userId, ip, body: { code } }) => {
      const user = await loadUser(database, userId);
      const { email } = user;
      if (user.emailConfirmed) return user;
      if (!code) {
        await requestCode({ email }, ip);
        return user;
      }
      const mail = (await proofs.byCode({ email, code }, ip)) ?? refuse('wrong_code');
      return database.transaction().execute(async db => {
        await db
          .updateTable('users')
          .set({ emailConfirmed: true })
          .where('id', '=', userId)
          .execute();
        await spendMail(db, mail);
        return loadUser(db, userId);
      });
    },
  );
}
