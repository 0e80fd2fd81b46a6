import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { isLocale, languageOf } from '@turnout/core/wording/languages';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { html, type Html } from './html';

const css = readFileSync(new URL('page.css', import.meta.url), 'utf8').replace(/\s+/g, ' ');
const style: Html = { markup: `<style>${css}</style>` };

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': `default-src 'none'; style-src 'sha256-${hash('sha256', css, 'base64')}'; img-src 'self' data:; form-action 'self'; frame-ancestors 'none'; base-uri 'none'`,
  // The address of a page can hold a token.
  'referrer-policy': 'no-referrer',
};

/** The browser's first locale in a language that Turnout speaks. */
export function browserLocale(request: FastifyRequest): string {
  const wanted = request.languages().filter(isLocale);
  const language = languageOf(...wanted);
  return wanted.find(locale => locale.toLowerCase().split('-')[0] === language) ?? language;
}

type Page = { locale: string; title: string; body: Html };

export function messagePage(locale: string, title: string, message: string): Page {
  return { locale, title, body: html`<p class="card">${message}</p>` };
}

export function sendPage(reply: FastifyReply, { locale, title, body }: Page) {
  const page = html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${title} · Turnout</title>
        ${style}
      </head>
      <body>
        <main>
          <p class="brand">Turnout</p>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
  return reply.headers(PAGE_HEADERS).send(page.markup);
}
