import { calendarLink, calendarLinkStatus } from '@turnout/core/reminders/calendarLink';
import { refuse } from '@turnout/core/refusal';
import { z } from 'zod';

import { calendarOf } from '../../calendarFeed/feed';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { PUBLIC } from '../../http/authentication';
import {
  endCalendarLink,
  findCalendarLink,
  findCalendarOwner,
  replaceCalendarLink,
} from '../../links/calendarLinks';

export function calendarFeedRoutes(api: Api, dependencies: Dependencies) {
  const { db, settings } = dependencies;
  const path = '/account/calendar-link';

  api.get(
    path,
    { schema: { response: { 200: calendarLinkStatus } } },
    async ({ userId }) => (await findCalendarLink(db, userId)) ?? { id: null },
  );

  api.post(path, { schema: { response: { 201: calendarLink } } }, async ({ userId }, reply) => {
    const link = await replaceCalendarLink(db, userId);
    return reply.status(201).send({ id: link.id, url: settings.PUBLIC_URL + link.path });
  });

  api.delete(path, async ({ userId }, reply) => {
    await endCalendarLink(db, userId);
    return reply.status(204).send();
  });

  api.get(
    '/calendar/:token.ics',
    { config: PUBLIC, schema: { params: z.object({ token: z.string() }) } },
    async ({ params }, reply) => {
      const user = await findCalendarOwner(db, params.token);
      const calendar = await calendarOf(dependencies, user ?? refuse('not_found'));
      return reply.type('text/calendar; charset=utf-8').send(calendar);
    },
  );
}
