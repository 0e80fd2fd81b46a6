import closeWithGrace from 'close-with-grace';

import { readSettings } from './config/settings';
import { storesFrom } from './premium/stores';
import { startServer } from './startServer';

try {
  const server = await startServer(readSettings(process.env), { stores: storesFrom(process.env) });
  closeWithGrace({ delay: 20_000 }, async ({ err }) => {
    if (err) console.error(err);
    await server.stop();
  });
} catch (error) {
  console.error(`Turnout cannot start: ${(error as Error).message}`);
  process.exit(1);
}
