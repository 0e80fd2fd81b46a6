import { randomUUID } from 'node:crypto';

import { calendarLink, calendarLinkStatus } from '@turnout/core/reminders/calendarLink';
import { refuse } from '@turnout/core/refusal';
import { z } from 'zod';

import { drawToken, hashToken } from '../../auth/tokens';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { PUBLIC } from '../../http/authentication';
import { calendarOf } from '../../calendarFeed/feed';

declare module '../../db/tables' {
  interface Tables {
    calendarLinks: { userId: string; id: string; hash: Buffer };
  }
}

export function calendarFeedRoutes(api: Api, dependencies: Dependencies) {
  const { db, settings } = dependencies;
  const path = '/account/calendar-link';

  api.get(path, { schema: { response: { 200: calendarLinkStatus } } }, async ({ userId }) => {
    const link = await db
      .selectFrom('calendarLinks')
      .select('id')
      .where('userId', '=', userId)
      .executeTakeFirst();
    return link ?? { id: null };
  });

  api.post(path, { schema: { response: { 201: calendarLink } } }, async ({ userId }, reply) => {
    const { token, hash } = drawToken();
    const id = randomUUID();
    await db
      .insertInto('calendarLinks')
      .values({ userId, id, hash })
      .onConflict(row => row.column('userId').doUpdateSet({ id, hash }))
      .execute();
    return reply.status(201).send({ id, url: `${settings.PUBLIC_URL}/calendar/${token}.ics` });
  });

  api.delete(path, async ({ userId }, reply) => {
    await db.deleteFrom('calendarLinks').where('userId', '=', userId).execute();
    return reply.status(204).send();
  });

  api.get(
    '/calendar/:token.ics',
    { config: PUBLIC, schema: { params: z.object({ token: z.string() }) } },
    async ({ params }, reply) => {
      const user = await db
        .selectFrom('calendarLinks')
        .innerJoin('users', 'users.id', 'userId')
        .select(['users.id', 'locale', 'reminderMinutes'])
        .where('hash', '=', hashToken(params.token))
        .executeTakeFirst();
      const calendar = await calendarOf(dependencies, user ?? refuse('not_found'));
      return reply.type('text/calendar; charset=utf-8').send(calendar);
    },
  );
}
