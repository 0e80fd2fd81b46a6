import getPort from 'get-port';
import { createServer } from 'vite';

import { describeLogins } from './demo/logins';
import { previewConfig } from './previewConfig';

// Not the port of `npm run dev`, so that the two keep separate browser storage.
const port = await getPort({ port: 5174, host: '127.0.0.1' });
await (await createServer(previewConfig({ port, mode: 'fake' }))).listen();

console.log(`App      http://127.0.0.1:${port}  (a reload resets its data)\n\n${describeLogins()}`);
