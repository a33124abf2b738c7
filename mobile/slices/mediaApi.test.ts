import fs from 'node:fs';
import { LIMITS } from '@pickleball/core/common/limits';
import { File } from 'expo-file-system';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { errorCode } from '@/lib/apiErrors';
import { pickPhotos } from '@/lib/photoPicker';
import { createApp } from '@/store';
import { startRealServer } from '@/testing/realServer';
import { releaseStore } from '@/testing/releaseStore';
import { signedIn } from './accountSlice';
import { mediaApi } from './mediaApi';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'a.heic' }] }),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const image = { width: 64, height: 64, release() {}, saveAsync: async () => ({ uri: 'a.jpg' }) };
  const context = { resize: () => context, renderAsync: async () => image };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: {} };
});

const { store } = createApp();
let server;

beforeAll(async () => {
  server = await startRealServer();
  store.dispatch(signedIn(server.account));

  // A phone's own FormData and Expo's own encoding of it. Only the socket is Node's.
  global.FormData = jest.requireActual('expo/src/winter/FormData').installFormDataPatch(PhoneFormData);
  global.Request = function (address, init) {
    return { ...init, path: new URL(address).pathname };
  };
  global.fetch = async ({ path, method, headers, body: form }) => {
    const { body, boundary } = await convertFormDataAsync(form);
    headers.set('content-type', `multipart/form-data; boundary=${boundary}`);
    return server.send(path, { method, headers: Object.fromEntries(headers) }, Buffer.from(body));
  };
});
afterAll(async () => {
  await releaseStore(store);
  await server.stop();
});

async function pickAndUpload(bytes) {
  File.mockImplementation((name) => ({
    name,
    type: 'image/jpeg',
    size: bytes.length,
    bytes: async () => bytes,
  }));
  const [photo] = await pickPhotos();
  return store.dispatch(mediaApi.endpoints.uploadPhoto.initiate(photo));
}

test('a picked photo reaches the real server', async () => {
  const { data, error } = await pickAndUpload(fs.readFileSync(`${__dirname}/../assets/generated/icon.png`));
  expect(error).toBeUndefined();
  const stored = await server.send(`/media/${data.key}`);
  expect([stored.status, stored.headers.get('content-type')]).toEqual([200, 'image/jpeg']);
});

test('one past the limit is refused before it is sent', async () => {
  const sent = jest.spyOn(global, 'fetch');
  const { error } = await pickAndUpload(Buffer.alloc(LIMITS.bytesPerPhoto + 1));
  expect(errorCode(error)).toBe('photo_too_large');
  expect(sent).not.toHaveBeenCalled();
});
