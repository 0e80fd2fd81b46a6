import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { readAppLink } from '@turnout/core/appLinks';

import { apiUser } from '../../dev/apiUser';
import { startScratchServer } from '../support/scratchServer';

const server = await startScratchServer({
  environment: { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_FINGERPRINTS: 'AA:BB, CC:DD' },
});
after(server.stop);
const get = path => apiUser(server.backend).call('GET', path);

test('the page of an invite hands its code to the app', async () => {
  const [, url] = /href="(turnout:[^"]+)"/.exec(await get('/join/ACD349'));

  assert.deepEqual(readAppLink(server.url, url), { kind: 'join', value: 'ACD349' });
});

test("the app follows no other host's links", () => {
  for (const url of [
    'https://turnout.example.org/join/ACD349',
    'https://turnout.example/join/<b>',
    'https://turnout.example/terms',
  ]) {
    assert.equal(readAppLink('https://turnout.example', url), null);
  }
});

test('the association files name the app', async () => {
  const [apple] = (await get('/.well-known/apple-app-site-association')).applinks.details;
  const [{ target }] = await get('/.well-known/assetlinks.json');

  assert.deepEqual(apple, {
    appIDs: ['ABCDE12345.app.turnout'],
    components: [{ '/': '/join/*' }, { '/': '/match/*' }, { '/': '/sign-in' }],
  });
  assert.deepEqual(
    [target.package_name, target.sha256_cert_fingerprints],
    ['app.turnout', ['AA:BB', 'CC:DD']],
  );
});
