import { expect, test } from 'vitest';
import { pickLanguage } from './language';
import { cleanLine, parseWholeNumber } from './text';

test.each([
  [' 11 ', 11],
  ['１１', 11],
  ['๑๐', 10],
  ['', null],
  ['1.5', null],
  ['-1', null],
])('"%s" reads as %s', (text, value) => {
  expect(parseWholeNumber(text)).toBe(value);
});

test('cleaning keeps Thai and emoji, and drops control characters', () => {
  expect(cleanLine(' น้ำ\u0000\n👨‍👩‍👧\ud800　')).toBe('น้ำ 👨‍👩‍👧');
});

test.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['in_ID'], 'id'],
  [['fr-FR', 'ko-KR'], 'ko'],
  [['fr'], 'en'],
])('a device set to %j gets %s', (tags, language) => {
  expect(pickLanguage(tags)).toBe(language);
});
