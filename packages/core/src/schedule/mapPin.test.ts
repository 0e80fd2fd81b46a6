import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { NO_PIN, readMapPin, writeMapPin } from './mapPin';
import { mapsAppLink, mapsLink } from './mapsLink';

const GOOGLE = 'https://www.google.com/maps';
const at = (lat, lng) => ({ lat, lng, mapUrl: null });

const SAME_PLACE = {
  'the pin of a Google link, not its view': `${GOOGLE}/place/Mill+Lane/@51.5,-0.1,17z/data=!4m6!8m2!3d51.55!4d-0.03!16s`,
  'the last of two Google pins': `${GOOGLE}/place/A/data=!1m5!8m2!3d40.1!4d3.2!3m4!8m2!3d51.55!4d-0.03`,
  'a Google view with no pin': `${GOOGLE}/@51.55,-0.03,17z`,
  'Google q=': 'https://maps.google.com/?ll=51.5,-0.1&q=51.55,-0.03',
  'Google q= with a space': 'https://maps.google.com/?q=51.55, -0.03',
  'Google query=, encoded': `${GOOGLE}/search/?api=1&query=51.55%2C%20-0.03`,
  'a Google search for a pair': `${GOOGLE}/search/51.55,+-0.03?entry=tts`,
  'Google directions': `${GOOGLE}/dir/?api=1&origin=40.1,3.2&destination=51.55,-0.03`,
  'Apple ll=': 'https://maps.apple.com/?q=Mill%20Lane&sll=40.1,3.2&ll=51.55,-0.03',
  'Apple coordinate=': 'https://maps.apple.com/place?coordinate=51.55%2c-0.03&name=Mill%20Lane',
  'Waze ll=': 'https://waze.com/ul?ll=51.55%2C-0.03&navigate=yes',
  'Waze to=': 'https://www.waze.com/live-map/directions?to=ll.51.55%2C-0.03',
  'the marker of an OSM link':
    'https://www.openstreetmap.org/?mlon=-0.03&mlat=51.55#map=17/51.5/-0.1',
  'an OSM view': 'https://www.openstreetmap.org/#map=17/51.55/-0.03',
  'geo:': 'geo:51.55,-0.03;u=35',
  'geo: with a labelled query': 'geo:0,0?q=51.55,-0.03(Mill Lane)',
  'a link among shared words': 'Mill Lane, pitch 2 https://maps.apple.com/?ll=51.55,-0.03 See you',
  'a pair': ' 51.55, -0.03 ',
  'a pair without a space': '51.55,-0.03',
  'a pair in brackets with a typeset minus': '(51.55 −0.03)',
  'a pair with compass letters': '51,55° N, 0,03° W',
  'degrees, minutes and seconds': `51°33'00.0"N 0°01'48.0"W`,
};

for (const [name, pasted] of Object.entries(SAME_PLACE))
  test(`reads ${name}`, () => assert.equal(writeMapPin(readMapPin(pasted)), '51.55, -0.03'));

test('reads decimal commas', () => {
  for (const pasted of [
    '48,1374; 11,5755',
    '48,1374, 11,5755',
    '48,1374 11,5755',
    '48,1374,11,5755',
  ])
    assert.deepEqual(readMapPin(pasted), at(48.1374, 11.5755));
});

test('0, 0 is a place, and nothing is no pin', () => {
  assert.deepEqual(readMapPin('0, 0'), at(0, 0));
  assert.match(mapsLink({ venueName: 'Null Island', ...at(0, 0) }), /query=0,0$/);
  assert.deepEqual(readMapPin(' '), NO_PIN);
});

test('keeps a link that names no point as it is', () => {
  const links = [
    'https://maps.app.goo.gl/Ab3dE%zz?g_st=ic',
    'https://maps.google.com/?q=12,14+Mill+Lane',
    `${GOOGLE}/dir/Home/Mill+Lane/@51.5,-0.1,12z`,
  ];
  for (const mapUrl of links)
    assert.deepEqual(readMapPin(`Mill Lane ${mapUrl}`), { ...NO_PIN, mapUrl });
});

test('refuses what is no place, or could be two', () => {
  const unreadable = [
    'behind the station',
    '51.55',
    '48,13',
    '48,13,11',
    '91, 0',
    '0, 181',
    'geo:0,0?q=Mill+Lane',
    'ftp://example.com',
  ];
  for (const pasted of unreadable) assert.equal(readMapPin(pasted), null, pasted);
});

test('a written pin and a shared link both read back as the same place', () => {
  const degrees = limit =>
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map(millionths => millionths / 1e6);
  const readsBack = fc.property(degrees(90), degrees(180), (lat, lng) => {
    assert.deepEqual(readMapPin(writeMapPin(at(lat, lng))), at(lat, lng));
    assert.deepEqual(readMapPin(mapsLink({ venueName: '', ...at(lat, lng) })), at(lat, lng));
  });
  fc.assert(readsBack, { seed: 1 });
});

test("the map button opens each platform's own maps app", () => {
  const named = { ...NO_PIN, venueName: 'A & B' };
  const pinned = { ...named, ...at(51.55, -0.03) };
  assert.equal(mapsAppLink(pinned, 'ios'), 'https://maps.apple.com/?q=A%20%26%20B&ll=51.55,-0.03');
  assert.equal(mapsAppLink(pinned, 'android'), 'geo:0,0?q=51.55,-0.03');
  assert.equal(mapsAppLink(named, 'ios'), 'https://maps.apple.com/?q=A%20%26%20B');
  assert.equal(mapsAppLink(named, 'android'), 'geo:0,0?q=A%20%26%20B');
  assert.equal(
    mapsAppLink({ ...named, mapUrl: 'https://osm.org/go/x' }, 'ios'),
    'https://osm.org/go/x',
  );
  assert.equal(mapsAppLink({ ...named, venueName: '' }, 'ios'), null);
});
