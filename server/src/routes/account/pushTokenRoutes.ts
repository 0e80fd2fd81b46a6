import { pushToken } from '@turnout/core/model/account';

import { forgetPushToken, keepPushToken } from '../../auth/pushTokens';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';

export function pushTokenRoutes(api: Api, { db }: Dependencies) {
  api.put(
    '/account/push-token',
    { schema: { body: pushToken } },
    async ({ signInId, body }, reply) => {
      await keepPushToken(db, signInId, body);
      return reply.status(204).send();
    },
  );

  api.delete('/account/push-token', async ({ signInId }, reply) => {
    await forgetPushToken(db, signInId);
    return reply.status(204).send();
  });
}
