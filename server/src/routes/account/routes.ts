import { accountDeletion, accountFields, userRow } from '@turnout/core/model/account';

import { deleteAccount } from '../../auth/deleteAccount';
import { loadUser } from '../../auth/users';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { confirmEmailRoute } from './confirmEmailRoute';
import { passwordRoute } from './passwordRoute';
import { pushTokenRoutes } from './pushTokenRoutes';

export function accountRoutes(api: Api, dependencies: Dependencies) {
  const { db, teams, clock } = dependencies;
  confirmEmailRoute(api, dependencies);
  passwordRoute(api, dependencies);
  pushTokenRoutes(api, dependencies);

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

  api.delete('/account', { schema: { body: accountDeletion } }, async ({ userId, body }, reply) => {
    await teams.transaction(transaction =>
      deleteAccount(transaction, { ...body, userId, now: clock() }),
    );
    return reply.status(204).send();
  });
}
