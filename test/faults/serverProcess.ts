import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { createHttpBackend } from '@data/api/httpBackend';
import getPort from 'get-port';

import { apiUser } from '../../dev/apiUser';
import { eventually } from '../support/eventually';

/** The release server in a process of its own, with only the given settings. */
export function spawnServer(environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: environment,
  });
  const server = { child, output: '', exited: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', text => (server.output += text));
  return server;
}

export async function startServerProcess(environment, port?) {
  const PORT = port ?? String(await getPort({ host: '127.0.0.1' }));
  const backend = createHttpBackend(`http://127.0.0.1:${PORT}`);
  const server = spawnServer({ ...environment, PORT, PUBLIC_URL: backend.address });
  await eventually(() => apiUser(backend).call('GET', '/ready'), 90_000);
  return Object.assign(server, { backend, port: PORT });
}
