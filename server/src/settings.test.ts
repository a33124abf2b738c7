import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('the server listens on loopback unless told otherwise', () => {
  expect(readSettings({}).HOST).toBe('127.0.0.1');
});

test('a bad setting is named', () => {
  expect(() => readSettings({ PORT: 'eighty' })).toThrow('PORT');
});
