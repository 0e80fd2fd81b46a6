import { createHttpBackend } from '@data/api/httpBackend';
import getPort from 'get-port';
import { createServer } from 'vite';

import { describeLogins } from './demo/logins';
import { seedDemo } from './demo/seedDemo';
import { previewConfig } from './previewConfig';
import { startDevServer } from './server/devServer';
import { serveInboxPage } from './server/inboxPage';

// A real iPhone needs this machine's address on the network.
const host = process.env.DEV_HOST || '127.0.0.1';

const freePort = (port: number) => getPort({ port, host: '127.0.0.1' });

try {
  const [apiPort, appPort, inboxPort] = [
    await freePort(3000),
    await freePort(5173),
    await freePort(8025),
  ];
  const appUrl = `http://${host}:${appPort}`;
  const server = await startDevServer('turnout_dev', {
    environment: { PUBLIC_URL: appUrl, PORT: String(apiPort) },
  });
  await seedDemo(createHttpBackend(server.url));
  serveInboxPage(server.inbox, inboxPort);
  await (await createServer(previewConfig({ host, port: appPort, apiUrl: server.url }))).listen();

  console.log(
    `App      ${appUrl}\nAPI      ${server.url}\nMail     http://127.0.0.1:${inboxPort}\n\n${describeLogins()}`,
  );
} catch (error) {
  console.error(`Turnout cannot start: ${(error as Error).message}`);
  process.exit(1);
}
