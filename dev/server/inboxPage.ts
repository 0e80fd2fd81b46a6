import { createServer } from 'node:http';

import { html } from '@turnout/server/pages/html';

import type { Inbox, ReceivedMail } from './inbox';

const shown = ({ recipient, subject, html: body }: ReceivedMail) =>
  html`<h2>${recipient}: ${subject}</h2>
    <iframe
      title="${subject}"
      width="560"
      height="440"
      srcdoc="${`<base target="_blank">${body}`}"
    ></iframe>`;

export function serveInboxPage({ mails }: Inbox, port: number) {
  createServer((_request, response) => {
    const page = html`<!doctype html><title>Turnout inbox</title>
      <body style="font-family: system-ui">
        <h1>Inbox (${mails.length})</h1>
        ${mails.map(shown).reverse()}
      </body>`;
    response.setHeader('content-type', 'text/html; charset=utf-8').end(page.markup);
  }).listen(port, '127.0.0.1');
}
