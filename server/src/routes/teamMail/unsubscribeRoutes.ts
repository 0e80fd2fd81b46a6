import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { drawToken, hashToken } from '../../auth/tokens';
import type { Database } from '../../db/database';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { PUBLIC } from '../../http/authentication';
import { html } from '../../pages/html';
import { browserLocale, sendPage } from '../../pages/sendPage';
import { translator } from '../../translator';

declare module '../../db/tables' {
  interface Tables {
    unsubscribeLinks: { hash: Buffer; userId: string; createdAt: string };
  }
}

export async function createUnsubscribeLink(db: Database, userId: string, now: string) {
  const { token, hash } = drawToken();
  await db.insertInto('unsubscribeLinks').values({ hash, userId, createdAt: now }).execute();
  return {
    path: `/unsubscribe/${token}`,
    discard: () => db.deleteFrom('unsubscribeLinks').where('hash', '=', hash).execute(),
  };
}

function show(request: FastifyRequest, reply: FastifyReply, user?: { mailEnabled: boolean }) {
  const locale = browserLocale(request);
  const t = translator.getFixedT(locale, 'teamMail', 'unsubscribe');
  const message = (text: string) => html`<p class="card">${text}</p>`;
  if (!user)
    return sendPage(reply.status(404), { locale, title: t('goneTitle'), body: message(t('gone')) });
  if (!user.mailEnabled)
    return sendPage(reply, { locale, title: t('doneTitle'), body: message(t('done')) });
  const body = html`<form class="card" method="post">
    <p>${t('warning')}</p>
    <button class="button primary">${t('action')}</button>
  </form>`;
  return sendPage(reply, { locale, title: t('title'), body });
}

/** A mail program's one-click POST (RFC 8058) or the page's button switches mail off. A scanner's GET does not. */
export function addUnsubscribeRoutes(api: Api, { db }: Dependencies) {
  const options = { config: PUBLIC, schema: { params: z.object({ token: z.string() }) } };
  const holderOf = (token: string) =>
    db.selectFrom('unsubscribeLinks').select('userId').where('hash', '=', hashToken(token));

  api.get('/unsubscribe/:token', options, async (request, reply) => {
    const user = await db
      .selectFrom('users')
      .select('mailEnabled')
      .where('id', '=', holderOf(request.params.token))
      .executeTakeFirst();
    return show(request, reply, user);
  });

  api.post('/unsubscribe/:token', options, async (request, reply) => {
    const user = await db
      .updateTable('users')
      .set({ mailEnabled: false })
      .where('id', '=', holderOf(request.params.token))
      .returning('mailEnabled')
      .executeTakeFirst();
    return show(request, reply, user);
  });
}
