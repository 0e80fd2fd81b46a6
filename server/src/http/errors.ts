import { Refusal, refuse } from '@turnout/core/refusal';
import type { FastifyError, FastifyRequest } from 'fastify';

import { isUniqueViolation } from '../db/database';
import { errorPage } from '../pages/errorPage';
import { browserLocale, sendPage } from '../pages/sendPage';
import type { Api } from './api';

// Lost connections, deadlocks, a row deleted under a request, an overloaded or restarting PostgreSQL.
const PASSING_FAULT = /^(ECONN|EPIPE|ETIMEDOUT|08|23503|40|53|57)/;
// pg gives these no code.
const LOST_CONNECTION =
  /Connection terminated|not queryable|timeout exceeded when trying to connect/;

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code = '', message } = error as FastifyError;
  if (statusCode === 413) return new Refusal('body_too_large');
  if (statusCode === 429) return new Refusal('too_many_requests');
  if (statusCode < 500) return new Refusal('bad_request');
  if (isUniqueViolation(error)) return new Refusal('id_taken');
  return new Refusal(
    PASSING_FAULT.test(code) || LOST_CONNECTION.test(message) ? 'try_again' : 'server_error',
  );
}

/** A browser that has followed a link or sent a form. Some HTTP libraries prefer HTML too. */
function wantsPage(request: FastifyRequest): boolean {
  const { authorization, 'content-type': type } = request.headers;
  return !authorization && !type?.includes('json') && request.type(['json', 'html']) === 'html';
}

/** Every failure leaves as `{code, message}`, or as a page. */
export function answerErrors(api: Api) {
  api.setNotFoundHandler(() => refuse('not_found'));
  api.setErrorHandler((error: FastifyError, request, reply) => {
    const refusal = refusalFor(error);
    if (refusal.status >= 500 && !(error instanceof Refusal)) request.log.error(error);
    reply.status(refusal.status);
    return wantsPage(request)
      ? sendPage(reply, errorPage(browserLocale(request), refusal))
      : reply.send(refusal.toJSON());
  });
}
