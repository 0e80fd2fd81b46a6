import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';

import { createHttpBackend } from '@data/api/httpBackend';
import type { Environment } from '@turnout/server/config/settings';
import getPort from 'get-port';

import manifest from '../../package.json';

/** The release server in a process of its own, with only the given settings. */
export function spawnServer(environment: Environment, command = manifest.scripts.server) {
  const child = spawn(command, { shell: true, env: { PATH: process.env.PATH, ...environment } });
  process.once('exit', () => child.kill());
  const server = {
    child,
    output: '',
    exited: once(child, 'close').then(([code]) => code as number),
  };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', text => (server.output += text));
  return server;
}

/** Resolves once it is ready. */
export async function startServerProcess(environment: Environment, command?: string) {
  const PORT = environment.PORT ?? String(await getPort({ host: '127.0.0.1' }));
  const backend = createHttpBackend(`http://127.0.0.1:${PORT}`);
  const server = spawnServer({ ...environment, PORT, PUBLIC_URL: backend.address }, command);
  while (!(await backend.send({ method: 'GET', path: '/ready' }).catch(() => false))) {
    if (server.child.exitCode !== null) throw new Error(server.output);
    await pause(50);
  }
  return Object.assign(server, { backend, port: PORT });
}
