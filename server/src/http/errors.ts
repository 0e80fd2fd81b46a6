import { Refusal, refuse } from '@turnout/core/refusal';
import type { FastifyError } from 'fastify';

import { isUniqueViolation } from '../db/database';
import type { Api } from './api';

// Lost connections, deadlocks, a row deleted under a request, an overloaded or restarting PostgreSQL.
const PASSING_FAULT = /^(ECONN|EPIPE|ETIMEDOUT|08|23503|40|53|57)/;
// pg gives these no code.
const LOST_CONNECTION =
  /Connection terminated|not queryable|timeout exceeded when trying to connect/;

export function refusalFor(error: FastifyError): Refusal {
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

/** Every failure leaves as `{code, message}`. */
export function answerErrors(api: Api) {
  api.setNotFoundHandler(() => refuse('not_found'));
  api.setErrorHandler((error: FastifyError, request, reply) => {
    const refusal = refusalFor(error);
    if (refusal.status >= 500 && !(error instanceof Refusal)) request.log.error(error);
    return reply.status(refusal.status).send(refusal.toJSON());
  });
}
