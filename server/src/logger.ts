import type { FastifyRequest } from 'fastify';
import { pino } from 'pino';

import type { Settings } from './config/settings';
import { Outage } from './outage';

const MAIL_ADDRESS = /[\w.+'%-]{1,64}@[\w-]+(\.[\w-]+)+/g;

/** JSON lines that hold no token, and no mail or network address of a user. */
export function createLogger({ LOG_LEVEL }: Settings) {
  return pino({
    level: LOG_LEVEL,
    serializers: {
      // The route's pattern stands in for the URL, which can hold a token.
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      // A database error's other fields quote the row.
      err: (error: NodeJS.ErrnoException) => {
        const { name, message, code, stack } = error;
        return { name, message, code, stack: error instanceof Outage ? undefined : stack };
      },
    },
    // SMTP servers quote the recipient in their refusals.
    hooks: { streamWrite: line => line.replace(MAIL_ADDRESS, '[address]') },
  });
}
