import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, PixelRatio } from 'react-native';

import { createFakeBackend } from '../../../dev/fake/fakeBackend';
import { signUp } from '../../../test/support/people';

// Only the native libraries are replaced. The entry, the adapters and the app are those that ship.

const mockStored = new Map();
const mockKeychain = new Map();
const mockFiles = new Map();

jest.mock('react-native-config', () => ({ API_HOST: 'turnout.example' }));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.0.0' }));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/tmp/shot.png') }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: async key => mockStored.get(key) ?? null,
    setItem: async (key, value) => mockStored.set(key, value),
    removeItem: async key => mockStored.delete(key),
    getAllKeys: async () => [...mockStored.keys()],
  }),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: async ({ service }) => mockKeychain.get(service) ?? false,
  setGenericPassword: async (_name, password, options) =>
    mockKeychain.set(options.service, { password, ...options }),
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
  FileSystem: {
    exists: async path => mockFiles.has(path),
    mkdir: async () => {},
    // As on iOS, a string arrives without its byte order mark.
    writeFile: async (path, text, encoding) =>
      mockFiles.set(path, Buffer.from(text.replace(/^\uFEFF/, ''), encoding).toString()),
    cp: async (from, to) => mockFiles.set(to, from),
    mv: async (from, to) => mockFiles.set(to, from),
    fetch: jest.fn(),
  },
}));

const server = createFakeBackend();
let Root;
let services;

beforeAll(() => {
  global.fetch = jest.fn(async (url, { body, ...request }) => {
    const reply = await server.send({
      ...request,
      path: url.replace('https://turnout.example', ''),
      body: body && JSON.parse(body),
    });
    const headers = new Map(
      Object.entries({ ...reply.headers, 'content-type': 'application/json' }),
    );
    return { status: reply.status, headers, text: async () => JSON.stringify(reply.body) };
  });
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((_name, provide) => (Root = provide()));
  require('../../../index');
  services = Root().props.services;
});

test('signing in puts the tokens in the keychain and nowhere else', async () => {
  const { email, password } = await signUp(server);
  render(<Root />);
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findAllByText('Create team');

  const [item, ...others] = mockKeychain.values();
  const { accessToken, refreshToken } = JSON.parse(item.password);
  expect([item.accessible, others]).toEqual(['thisDeviceOnly', []]);
  expect(fetch).toHaveBeenCalledWith(
    'https://turnout.example/teams',
    expect.objectContaining({ headers: { authorization: `Bearer ${accessToken}` } }),
  );
  const elsewhere = JSON.stringify([...mockStored, ...mockFiles]);
  expect(elsewhere).toContain(email);
  for (const secret of [accessToken, refreshToken, password])
    expect(elsewhere).not.toContain(secret);
});

test('no stand-in is handed in', () => {
  expect(Object.keys(services)).toEqual(['backend', 'device']);
});

test('reachability is checked against our own server', () => {
  const { configure } = require('@react-native-community/netinfo');
  expect(configure.mock.lastCall[0].reachabilityUrl).toBe('https://turnout.example/health');
});

test('a capture on iOS is sized in points, and shared from the cache folder', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValueOnce(3);
  const uri = await services.device.captureView({}, { width: 1080, height: 1350 });
  await services.device.sharing.shareImage({ uri, name: '../Thursday FC.png' });

  expect(require('react-native-view-shot').captureRef.mock.lastCall[1]).toMatchObject({
    width: 360,
    height: 450,
  });
  expect(mockFiles.get('/cache/..-Thursday-FC.png')).toBe('/tmp/shot.png');
  expect(require('react-native-share').open.mock.lastCall[0].url).toBe(
    'file:///cache/..-Thursday-FC.png',
  );
});

test('a shared CSV keeps its byte order mark and its accents', async () => {
  const text = '\uFEFFJoão;Çağrı;12,50 €;⚽\r\n';
  await services.device.sharing.shareTextFile({ text, name: 'season.csv', type: 'text/csv' });

  expect(mockFiles.get('/cache/season.csv')).toBe(text);
});

test('a picked document is uploaded from a copy that lasts', async () => {
  const { pick, keepLocalCopy } = require('@react-native-documents/picker');
  const { pickDocument } = services.device.pickers;
  const file = { name: 'spring.csv', type: 'text/csv' };
  pick.mockResolvedValue([{ ...file, uri: 'file:///tmp/Inbox/spring.csv', size: 80 }]);

  keepLocalCopy.mockResolvedValueOnce([
    { status: 'success', localUri: 'file:///cache/spring.csv' },
  ]);
  expect((await pickDocument()).upload).toEqual({ ...file, uri: 'file:///cache/spring.csv' });
  keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'The disk is full.' }]);
  await expect(pickDocument()).rejects.toThrow('The disk is full.');
});

test('the gallery tells a refusal, a failure and an add-only save apart', async () => {
  const { saveAsset } = require('@react-native-camera-roll/camera-roll').CameraRoll;
  const save = () => services.device.gallery.save('file:///tmp/shot.png');

  saveAsset.mockRejectedValueOnce({ code: 'E_UNABLE_TO_SAVE', domain: 'RCTErrorDomain' });
  await expect(save()).resolves.toBe('saved');
  saveAsset.mockRejectedValueOnce({ code: 'E_UNABLE_TO_SAVE', domain: 'PHPhotosErrorDomain' });
  await expect(save()).rejects.toMatchObject({ domain: 'PHPhotosErrorDomain' });
  require('react-native-permissions').request.mockResolvedValueOnce('blocked');
  await expect(save()).resolves.toBe('refused');
});

test('a picture is fetched once, and a portal page is not kept as one', async () => {
  const { fetch: download } = require('react-native-file-access').FileSystem;
  const copy = () => services.device.pictures.localCopy('https://turnout.example/media/1');

  download.mockResolvedValueOnce({ ok: true, getHeader: () => 'text/html' });
  await expect(copy()).rejects.toThrow();
  download.mockResolvedValueOnce({ ok: true, getHeader: () => 'image/png' });
  expect(await copy()).toBe(await copy());
  expect(download).toHaveBeenCalledTimes(2);
});

test('backing out of either picker gives null', async () => {
  require('react-native-image-picker').launchImageLibrary.mockResolvedValueOnce({
    didCancel: true,
  });
  require('@react-native-documents/picker').pick.mockRejectedValueOnce({
    code: 'OPERATION_CANCELED',
  });

  expect(await services.device.pickers.pickPicture()).toBeNull();
  expect(await services.device.pickers.pickDocument()).toBeNull();
});

test('the date picker hands back a time in no zone', () => {
  const { DateTimeInput } = services.device;
  const onChange = jest.fn();
  render(<DateTimeInput mode="time" label="Time" value="20:00" onChange={onChange} />);
  fireEvent(screen.getByLabelText('Time'), 'valueChange', {}, new Date('2000-01-01T02:30:00Z'));

  expect(onChange).toHaveBeenCalledWith('02:30');
});

test('notifications count as refused only once they were asked for', async () => {
  const { checkNotifications, requestNotifications } = require('react-native-permissions');
  const { check, request } = services.device.notificationPermission;
  checkNotifications.mockResolvedValue({ status: 'denied' });
  requestNotifications.mockResolvedValue({ status: 'denied' });

  expect([await check(), await request(), await check()]).toEqual([
    'unasked',
    'refused',
    'refused',
  ]);
});
