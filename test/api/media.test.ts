import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { addJob } from '@turnout/server/jobs/jobQueue';
import sharp from 'sharp';

import { eventually } from '../support/eventually';
import { inDays, setUpTeam, signUp } from '../support/people';
import { halfRed, sendPicture, uploadPicture } from '../support/pictures';
import { startScratchServer } from '../support/scratchServer';

const MEGABYTE = 1024 * 1024;

let server, ana;
before(async () => {
  server = await startScratchServer();
  ana = await signUp(server.backend);
});
after(() => server.stop());

const statusOf = async url => (await fetch(url, { method: 'HEAD' })).status;
const statusesOf = (...urls) => Promise.all(urls.map(statusOf));

async function served(picture) {
  const { status, body } = await sendPicture(ana, await picture.toBuffer());
  assert.equal(status, 201);
  const response = await fetch(body.url);
  const bytes = Buffer.from(await response.arrayBuffer());
  const pixel = async (left, top) => {
    const channels = await sharp(bytes)
      .extract({ left, top, width: 1, height: 1 })
      .raw()
      .toBuffer();
    return [...channels].map(channel => Math.round(channel / 255));
  };
  return { ...(await sharp(bytes).metadata()), headers: response.headers, pixel };
}

async function refusalOf(bytes) {
  const { status, body } = await sendPicture(ana, bytes);
  return [status, body.message];
}

test('a phone photo is turned upright, shrunk and stripped of its location', async () => {
  const photo = (await halfRed(2400, 1200))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .jpeg();
  assert.ok((await sharp(await photo.toBuffer()).metadata()).exif);

  const { format, width, height, exif, xmp, headers, pixel } = await served(photo);
  assert.deepEqual([format, width, height, exif, xmp], ['jpeg', 540, 1080, undefined, undefined]);
  assert.deepEqual(await pixel(500, 10), [1, 0, 0]);
  assert.deepEqual(await pixel(10, 1000), [0, 0, 1]);
  assert.equal(headers.get('content-type'), 'image/jpeg');
  assert.match(headers.get('cache-control'), /max-age=31536000, immutable/);
});

test('a crest keeps its transparency and is not enlarged', async () => {
  const encodings = [
    crest => crest.png(),
    crest => crest.png({ palette: true }),
    crest => crest.toColourspace('rgb16').png(),
    crest => crest.toColourspace('b-w').png(),
    crest => crest.webp(),
  ];
  for (const encode of encodings) {
    const { format, width, pixel } = await served(encode(await halfRed(80, 40, 'transparent')));
    assert.deepEqual([format, width], ['png', 80]);
    assert.deepEqual([(await pixel(5, 5))[3], (await pixel(75, 5))[3]], [1, 0]);
  }
});

test('a JPEG made for print keeps its colours', async () => {
  const { pixel } = await served((await halfRed()).toColourspace('cmyk').jpeg());
  assert.deepEqual(await pixel(5, 5), [1, 0, 0]);
});

test('up to 10 MB and 50 megapixels are taken, and more is refused', async () => {
  const jpeg = await (await halfRed()).jpeg().toBuffer();
  assert.equal((await sendPicture(ana, Buffer.concat([jpeg], 10 * MEGABYTE))).status, 201);
  for (const size of [10 * MEGABYTE + 1, 40 * MEGABYTE])
    assert.deepEqual(await refusalOf(Buffer.concat([jpeg], size)), [
      413,
      'The file is over 10 MB.',
    ]);

  // Only the header claims this size, so the refusal comes before any decoding.
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(5001, frame + 5);
  jpeg.writeUInt16BE(10_000, frame + 7);
  assert.deepEqual(await refusalOf(jpeg), [422, 'The picture is over 50 megapixels.']);
});

test('an SVG, junk, an empty file and a cut-off picture are refused', async () => {
  const picture = await halfRed(800, 800);
  const cutOff = async format => {
    const whole = await picture.toFormat(format).toBuffer();
    return whole.subarray(0, whole.length / 2);
  };
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect width="9" height="9"/></svg>';
  for (const bytes of [
    svg,
    '%PDF-1.7',
    '',
    await cutOff('jpeg'),
    await cutOff('png'),
    await cutOff('webp'),
  ])
    assert.deepEqual(await refusalOf(bytes), [422, 'Choose a JPEG, PNG or WebP picture.']);
});

test('a request without a readable file is refused', async () => {
  const noFile = await ana.send('POST', '/media', undefined, { form: { name: 'crest.png' } });
  assert.deepEqual([noFile.status, noFile.body.message], [422, 'file: This is required']);

  const unfinished =
    '--x\r\ncontent-disposition: form-data; name="file"; filename="a.png"\r\n\r\nabc';
  for (const [type, body] of [
    ['image/png', 'abc'],
    ['multipart/form-data', unfinished],
    ['multipart/form-data; boundary=x', unfinished],
    ['multipart/form-data; boundary=x', `${unfinished}\r\n${unfinished}\r\n--x--`],
  ]) {
    const headers = { authorization: `Bearer ${ana.accessToken}`, 'content-type': type };
    assert.equal(
      (await fetch(`${server.url}/media`, { method: 'POST', headers, body })).status,
      400,
      type,
    );
  }
});

test('no picture of another host, user or team can become a crest or photo', async () => {
  const { manager, player, path } = await setUpTeam(server.backend);
  const [own, inUse] = [await uploadPicture(manager), await uploadPicture(manager)];
  const refused = [
    'https://pictures.example/crest.png',
    own.replace(server.url, 'https://pictures.example'),
    `${server.url}/media/${crypto.randomUUID()}`,
    `${server.url}/media/crest`,
    await uploadPicture(player),
    inUse,
  ];
  const newTeam = { name: 'B', sport: 'other', timeZone: 'UTC', currency: 'EUR' };
  await manager.call('POST', '/teams', { ...newTeam, crestUrl: inUse });
  for (const url of refused) {
    const replies = [
      await manager.send('PATCH', path, { crestUrl: url }),
      await manager.send('POST', '/teams', { ...newTeam, crestUrl: url }),
      await manager.send('POST', `${path}/memberships`, { playerName: 'Gus', photoUrl: url }),
    ];
    assert.deepEqual(
      replies.map(({ status, body }) => `${status} ${body.code} ${body.params.field}`),
      ['crestUrl', 'crestUrl', 'photoUrl'].map(field => `422 foreign_picture ${field}`),
    );
  }
  assert.equal((await manager.call('GET', '/teams')).items.length, 2);
  assert.equal((await manager.call('POST', '/teams', { ...newTeam, crestUrl: own })).crestUrl, own);
});

test('a picture goes when it is replaced or cleared, and with its team', async () => {
  const { manager, player, path } = await setUpTeam(server.backend);
  const [first, second, photo] = await Promise.all([manager, manager, player].map(uploadPicture));
  const own = `${path}/memberships/${player.membership.id}`;

  await manager.call('PATCH', path, { crestUrl: first });
  await manager.call('PATCH', path, { crestUrl: second });
  await manager.call('PATCH', path, { crestUrl: second, name: 'Friday FC' });
  await player.call('PATCH', own, { photoUrl: photo });
  await manager.call('PATCH', own, { shirtNumber: 9 });
  assert.deepEqual(await statusesOf(first, second, photo), [404, 200, 200]);

  await player.call('PATCH', own, { photoUrl: null });
  assert.deepEqual(await statusesOf(second, photo), [200, 404]);
  await manager.call('DELETE', path);
  assert.equal(await statusOf(second), 404);
});

test('a picture that a team uses twice stays until its last use ends', async () => {
  const { manager, path, addPlayer } = await setUpTeam(server.backend);
  const url = await uploadPicture(manager);
  await manager.call('PATCH', path, { crestUrl: url });
  const mascot = await addPlayer('Ben', { photoUrl: url });
  await manager.call('PATCH', path, { crestUrl: null });
  assert.equal(await statusOf(url), 200);
  await manager.call('PATCH', `${path}/memberships/${mascot.id}`, { photoUrl: null });
  assert.equal(await statusOf(url), 404);
});

test('a merge passes a photo on, or deletes it if the other player has one', async () => {
  const { manager, player, path, addPlayer } = await setUpTeam(server.backend);
  const photos = [await uploadPicture(manager), await uploadPicture(manager)];
  for (const photoUrl of photos) {
    const typed = await addPlayer('Dev', { photoUrl });
    const merged = await manager.call('POST', `${path}/memberships/${typed.id}/merge`, {
      intoMembershipId: player.membership.id,
    });
    assert.equal(merged.photoUrl, photos[0]);
  }
  assert.deepEqual(await statusesOf(...photos), [200, 404]);
});

test('a deleted account takes its photo and unused uploads with it, and leaves the crest', async () => {
  const { manager, path } = await setUpTeam(server.backend);
  const [crestUrl, photoUrl, unused] = await Promise.all(Array(3).fill(manager).map(uploadPicture));
  await manager.call('PATCH', path, { crestUrl });
  await manager.call('PATCH', `${path}/memberships/${manager.membership.id}`, { photoUrl });
  await manager.call('DELETE', '/account');
  assert.deepEqual(await statusesOf(crestUrl, photoUrl, unused), [200, 404, 404]);
});

test('an upload that is still unused after a week is deleted', async () => {
  const { manager, path } = await setUpTeam(server.backend);
  async function uploadedAgo(days) {
    const url = await uploadPicture(manager);
    await server.db
      .updateTable('pictures')
      .set({ createdAt: inDays(-days) })
      .where('id', '=', url.split('/').at(-1))
      .execute();
    return url;
  }
  const [stale, recent, crestUrl] = await Promise.all([7.1, 6.9, 30].map(uploadedAgo));
  await manager.call('PATCH', path, { crestUrl });

  await addJob(server.db, 'deleteStaleUploads');
  await eventually(async () =>
    assert.deepEqual(await statusesOf(stale, recent, crestUrl), [404, 200, 200]),
  );
});

test('a user keeps only their 20 newest unused uploads', async () => {
  const person = await signUp(server.backend);
  const urls = [await uploadPicture(ana)];
  while (urls.length <= 21) urls.push(await uploadPicture(person));
  assert.deepEqual(await statusesOf(...urls), [200, 404, ...Array(20).fill(200)]);
});
