import { readSettings, type Environment } from '@turnout/server/config/settings';
import type { Dependencies } from '@turnout/server/dependencies';
import { startServer } from '@turnout/server/startServer';

import { ensureDatabase } from './databases';
import { startInbox } from './inbox';
import { localStores } from './localStores';

export type DevServerOptions = { environment?: Environment } & Partial<
  Pick<Dependencies, 'clock' | 'stores'>
>;

/** The real server on the named database, with a local inbox and the fake receipt checker. */
export async function startDevServer(
  database: string,
  { environment, clock, stores = localStores }: DevServerOptions,
) {
  const DATABASE_URL = await ensureDatabase(database);
  const inbox = await startInbox();
  const defaults = {
    DATABASE_URL,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Turnout <hello@turnout.example>',
    PORT: '0',
    LOG_LEVEL: 'error',
  };
  const server = await startServer(readSettings({ ...defaults, ...environment }), {
    stores,
    clock,
  });
  return { ...server, inbox, stop: () => server.stop().then(inbox.stop) };
}
