import type { Backend, BackendReply, BackendRequest } from '@domain/backend';
import { Refusal, refuse } from '@turnout/core/refusal';
import { HEADERS } from '@turnout/core/sync/changes';

import { accountRoutes } from './routes/accounts';
import { changeRoutes } from './routes/changes';
import { chasingRoutes } from './routes/chasing';
import { importRoutes } from './routes/imports';
import { mediaRoutes } from './routes/media';
import { premiumRoutes } from './routes/premium';
import { teamRoutes } from './routes/teams';
import { writeRoutes } from './routes/writes';
import { createWorld } from './world';

const RESOURCES = [
  accountRoutes,
  teamRoutes,
  changeRoutes,
  writeRoutes,
  mediaRoutes,
  premiumRoutes,
  chasingRoutes,
  importRoutes,
];

// As over the wire, where the stamps that settle conflicts do not go.
const asJson = (value: unknown) =>
  JSON.parse(JSON.stringify(value, (name, field) => (name === 'stamps' ? undefined : field)));

/** The routes that the app calls, in memory, over the same rulebook as the server. */
export function createFakeBackend({
  address = 'https://turnout.example',
  clock = () => new Date().toISOString(),
} = {}): Backend {
  const world = createWorld(address, clock);
  const routes = RESOURCES.flatMap(resource => Object.entries(resource(world))).map(
    ([route, handle]) => ({
      pattern: new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
      handle,
    }),
  );

  async function answer(request: BackendRequest): Promise<Partial<BackendReply>> {
    const [path, search] = request.path.split('?');
    const line = `${request.method} ${path}`;
    const { pattern, handle } =
      routes.find(route => route.pattern.test(line)) ?? refuse('not_found');
    const { teamId = '', id = '' } = pattern.exec(line)?.groups ?? {};
    const token = request.headers?.authorization?.replace('Bearer ', '') ?? '';
    return handle({
      ...request,
      teamId,
      id,
      token,
      body: asJson(request.body ?? {}),
      query: Object.fromEntries(new URLSearchParams(search)),
      get user() {
        return world.accountOf(token).user;
      },
    });
  }

  function refused(error: unknown): Partial<BackendReply> {
    if (error instanceof Refusal) return { status: error.status, body: error };
    throw error;
  }

  return {
    address,
    async send(request) {
      const { status = 200, headers, body } = await answer(request).catch(refused);
      return {
        status,
        headers: { ...headers, [HEADERS.time]: String(Date.parse(clock())) },
        body: asJson(body ?? ''),
      };
    },
  };
}
