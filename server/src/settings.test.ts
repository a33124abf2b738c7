import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('the server listens on loopback unless told otherwise', () => {
  expect(readSettings({}).HOST).toBe('127.0.0.1');
});

test('a bad setting is named', () => {
  expect(() => readSettings({ PORT: 'eighty' })).toThrow('PORT');
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/club'],
  ['PUBLIC_URL', 'club.example'],
  ['PUBLIC_URL', 'https://club.example/app'],
  ['TRUSTED_PROXIES', 'true'],
  ['TILE_URL', 'https://tiles.example/{z}.png'],
  ['GOOGLE_KEYS_URL', 'keys'],
  ['ANDROID_PACKAGE', 'org.example.without.certificate'],
  ['LOG_LEVEL', 'loud'],
])('%s refuses %s', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});

test('a blank value is unset, and lists and addresses are tidied', () => {
  expect(
    readSettings({ PORT: '', PUBLIC_URL: 'https://Club.example/', TRUSTED_PROXIES: '10.0.0.0/8, ::1' }),
  ).toMatchObject({ PORT: 8080, PUBLIC_URL: 'https://club.example', TRUSTED_PROXIES: ['10.0.0.0/8', '::1'] });
});
