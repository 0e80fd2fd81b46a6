import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';

import { startScratchServer } from '../support/scratchServer';

test('a stop finishes a request that is under way, and cuts off one that has stalled', async () => {
  const server = await startScratchServer();
  const body = JSON.stringify({ refreshToken: 'unknown' });
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const [slow, stalled] = [1, 2].map(() =>
    request(`${server.url}/auth/refresh`, { method: 'POST', headers }),
  );
  await Promise.all([once(slow, 'continue'), once(stalled, 'continue')]);

  const [, [reply], [error]] = await Promise.all([
    server.stop(),
    once(slow.end(body), 'response'),
    once(stalled, 'error'),
  ]);
  assert.deepEqual([reply.statusCode, error.code], [401, 'ECONNRESET']);
});
