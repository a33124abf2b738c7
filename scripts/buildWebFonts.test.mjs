import { expect, test } from 'vitest';
import { iconsNamedIn } from './lib/buildWebFonts.mjs';

const ICONS = ['add', 'map', 'map-outline', 'logo-apple', 'logo-google', 'logo-tux'];

test.each([
  ['<Icon name="add" />', ['add']],
  ["isOpen ? 'map' : 'add'", ['add', 'map']],
  ["const icon = 'map'; draw(`${icon}-outline`)", ['map', 'map-outline']],
  ['const NAMES = { google: 1, apple: 2 }; draw(`logo-${provider}`)', ['logo-apple', 'logo-google']],
  ['games.map(add)', []],
])('%s keeps %j', (source, icons) => {
  expect(iconsNamedIn(source, ICONS)).toEqual(icons);
});
