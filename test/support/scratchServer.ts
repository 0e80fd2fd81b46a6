import { randomUUID } from 'node:crypto';

import { createHttpBackend } from '@data/api/httpBackend';
import getPort from 'get-port';

import { dropDatabase } from '../../dev/server/databases';
import { startDevServer, type DevServerOptions } from '../../dev/server/devServer';

export const scratchName = () => `turnout_test_${randomUUID().replaceAll('-', '')}`;

/** The real server on a scratch database of its own, which `stop` drops. */
export async function startScratchServer({ environment, ...handedIn }: DevServerOptions = {}) {
  const database = scratchName();
  const PORT = String(await getPort({ host: '127.0.0.1' }));
  const server = await startDevServer(database, {
    ...handedIn,
    environment: {
      PORT,
      PUBLIC_URL: `http://127.0.0.1:${PORT}`,
      REQUESTS_PER_MINUTE: '100000',
      ...environment,
    },
  });
  return {
    ...server,
    ...server.dependencies,
    backend: createHttpBackend(server.url),
    stop: () => server.stop().finally(() => dropDatabase(database)),
  };
}
