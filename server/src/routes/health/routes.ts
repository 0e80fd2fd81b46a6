import { refuse } from '@turnout/core/refusal';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { PUBLIC } from '../../http/authentication';

const probe = { config: { ...PUBLIC, rateLimit: false }, logLevel: 'warn' } as const;

export function healthRoutes(api: Api, { pool }: Dependencies) {
  api.get('/health', probe, () => ({ status: 'ok' }));

  api.get('/ready', probe, async () => {
    await pool.query('SELECT').catch(() => refuse('try_again'));
    return { status: 'ok' };
  });
}
