import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startScratchServer } from '../support/scratchServer';

const server = await startScratchServer({ environment: { REQUESTS_PER_MINUTE: '1' } });
after(server.stop);

const accept = 'text/html,application/xhtml+xml,*/*;q=0.8';

async function browse(path, { language = 'en', ...request } = {}) {
  const headers = { accept, 'accept-language': language };
  const reply = await fetch(server.url + path, { ...request, headers });
  return [reply.status, /<p class="card">(.*?)<\/p>/.exec(await reply.text())?.[1]];
}

test('a program gets its errors as JSON', async () => {
  for (const headers of [{}, { accept, authorization: 'Bearer x' }])
    assert.equal(
      (await (await fetch(`${server.url}/nowhere`, { headers })).json()).code,
      'not_found',
    );
});

test('a browser gets a page in its language for a broken link, a bad form and too many requests', async () => {
  for (const path of ['/nowhere', '/sign-in', '/calendar/unknown.ics'])
    assert.deepEqual(await browse(path), [
      404,
      'Check that you have the whole link, or ask for a new one.',
    ]);
  const form = { method: 'POST', body: new URLSearchParams({ response: 'maybe' }), language: 'de' };
  for (const path of ['/answer/unknown', '/delete-account'])
    assert.deepEqual(await browse(path, form), [
      422,
      'Geh zurück, lade die Seite neu und versuch es noch einmal.',
    ]);

  for (let visits = 0; visits < 30; visits++) await browse('/terms');
  assert.deepEqual(await browse('/terms'), [429, 'Too many tries. Wait a little, then try again.']);
});
