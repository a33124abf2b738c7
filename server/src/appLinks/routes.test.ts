import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/useTestServer';
import { readSettings } from '../settings';

const FINGERPRINT = Array(32).fill('AB').join(':');
const server = useTestServer({
  APPLE_BUNDLE_ID: 'org.example.club',
  ANDROID_PACKAGE: 'org.example.club',
  ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
});

test('iOS is told that invite, replay and assistant links open the app', async () => {
  const { body } = await server.guest.get('/.well-known/apple-app-site-association');
  expect(body.applinks.details).toEqual([
    {
      appIDs: [expect.stringMatching(/^\w+\.org\.example\.club$/)],
      components: [
        { '/': '/invite/*' },
        { '/': '/replay/*' },
        { '/': '/assist*' },
        { '/': '/remote*' },
        { '/': '/display*' },
      ],
    },
  ]);
});

test('Android is told the app and its signing certificate', async () => {
  const { body } = await server.guest.get('/.well-known/assetlinks.json');
  expect(body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'org.example.club',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test('a fingerprint of another kind stops the start', () => {
  expect(() => readSettings({ ANDROID_CERT_SHA256: 'AB:CD' })).toThrow('ANDROID_CERT_SHA256');
});
