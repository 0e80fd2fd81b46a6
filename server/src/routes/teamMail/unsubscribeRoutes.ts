import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { PUBLIC } from '../../http/authentication';
import { findSubscriber } from '../../links/unsubscribeLinks';
import { browserLocale, sendPage } from '../../pages/sendPage';
import { unsubscribePage } from '../../pages/unsubscribePage';

function show(reply: FastifyReply, reader?: { mailEnabled: boolean }) {
  const page = unsubscribePage(browserLocale(reply.request), reader);
  return sendPage(reply.status(reader ? 200 : 404), page);
}

/** A mail program's one-click POST (RFC 8058) or the page's button switches mail off. A scanner's GET does not. */
export function unsubscribeRoutes(api: Api, { db }: Dependencies) {
  const options = { config: PUBLIC, schema: { params: z.object({ token: z.string() }) } };

  api.get('/unsubscribe/:token', options, async ({ params }, reply) =>
    show(reply, await findSubscriber(db, params.token)),
  );

  api.post('/unsubscribe/:token', options, async ({ params }, reply) => {
    const reader = await findSubscriber(db, params.token);
    if (!reader) return show(reply);
    const off = { mailEnabled: false };
    await db.updateTable('users').set(off).where('id', '=', reader.userId).execute();
    return show(reply, off);
  });
}
