import { randomUUID } from 'node:crypto';

import accepts from '@fastify/accepts';
import compress from '@fastify/compress';
import formBody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { LIMITS } from '@turnout/core/model/limits';
import { Refusal } from '@turnout/core/refusal';
import { HEADERS } from '@turnout/core/sync/changes';
import fastify, { LogController, type FastifyBaseLogger, type FastifyReply } from 'fastify';

import type { Dependencies } from './dependencies';
import type { Api } from './http/api';
import { requireSignIn } from './http/authentication';
import { answerErrors } from './http/errors';
import { serveOpenApi } from './http/openApi';
import { validateWithZod } from './http/validation';
import { accountRoutes } from './routes/account/routes';
import { answerLinkRoutes } from './routes/answerLinks/routes';
import { appLinkRoutes } from './routes/appLinks/routes';
import { authRoutes } from './routes/auth/routes';
import { calendarFeedRoutes } from './routes/calendarFeed/routes';
import { changeRoutes } from './routes/changes/routes';
import { expenseRoutes } from './routes/expenses/routes';
import { healthRoutes } from './routes/health/routes';
import { importRoutes } from './routes/imports/routes';
import { matchRoutes } from './routes/matches/routes';
import { mediaRoutes } from './routes/media/routes';
import { membershipRoutes } from './routes/memberships/routes';
import { premiumRoutes } from './routes/premium/routes';
import { publicPageRoutes } from './routes/publicPages/routes';
import { reportRoutes } from './routes/reports/routes';
import { statsRoutes } from './routes/stats/routes';
import { teamMailRoutes } from './routes/teamMail/routes';
import { inviteRoutes } from './routes/teams/inviteRoutes';
import { teamRoutes } from './routes/teams/routes';

/** Each adds its routes, and the jobs and change listeners that go with them. */
const RESOURCES = [
  healthRoutes,
  authRoutes,
  accountRoutes,
  teamRoutes,
  inviteRoutes,
  changeRoutes,
  membershipRoutes,
  matchRoutes,
  expenseRoutes,
  statsRoutes,
  mediaRoutes,
  premiumRoutes,
  reportRoutes,
  importRoutes,
  teamMailRoutes,
  answerLinkRoutes,
  calendarFeedRoutes,
  publicPageRoutes,
  appLinkRoutes,
];

// A whole team can be behind the one address of its clubhouse Wi-Fi.
const USERS_PER_ADDRESS = 30;

export async function buildApp(dependencies: Dependencies, log: FastifyBaseLogger): Promise<Api> {
  const { settings, clock } = dependencies;
  const api: Api = fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: (_error, _request, reply: FastifyReply) =>
      reply.status(404).send(new Refusal('not_found').toJSON()),
    genReqId: () => randomUUID(),
    bodyLimit: LIMITS.bodyBytes,
    trustProxy: settings.TRUSTED_PROXIES,
  }).withTypeProvider();

  api.addHook('onRequest', (request, reply, done) => {
    reply.headers({
      'request-id': request.id,
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
    done();
  });
  api.addHook('onSend', (_request, reply, payload, done) => {
    reply.header(HEADERS.time, Date.parse(clock()));
    // A connection kept alive would hold up a server that is stopping.
    if (!api.server.listening) reply.header('connection', 'close');
    done(null, payload);
  });
  api.addHook('onResponse', (req, { statusCode, elapsedTime }, done) => {
    req.log.info({ req, statusCode, ms: Math.round(elapsedTime) });
    done();
  });
  validateWithZod(api);
  answerErrors(api);
  requireSignIn(api, dependencies);
  await api.register(rateLimit, {
    keyGenerator: request => request.userId || request.ip,
    max: request => settings.REQUESTS_PER_MINUTE * (request.userId ? 1 : USERS_PER_ADDRESS),
    cache: 50_000,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  await api.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await api.register(accepts).register(formBody).register(multipart);
  await serveOpenApi(api, settings.PUBLIC_URL);

  for (const addResource of RESOURCES) addResource(api, dependencies);
  return api;
}
