import { accountFields, userRow } from '@turnout/core/model/account';

import { loadUser } from '../../auth/users';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';

export function accountRoutes(api: Api, { db }: Dependencies) {
  api.get('/account', { schema: { response: { 200: userRow } } }, ({ userId }) =>
    loadUser(db, userId),
  );

  api.patch(
    '/account',
    { schema: { body: accountFields.partial(), response: { 200: userRow } } },
    async ({ userId, body }) => {
      if (Object.keys(body).length > 0)
        await db.updateTable('users').set(body).where('id', '=', userId).execute();
      return loadUser(db, userId);
    },
  );
}
