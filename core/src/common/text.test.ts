import { expect, test } from 'vitest';
import { profileChangeSchema } from '../account/schema';
import { pickLanguage } from './language';
import { nameSchema, optionalNameSchema } from './schema';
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
  '\u2060',
  '\u200B \u200D',
  '\u3164',
  '\u115F\u1160',
  '\u2800',
  '\uFE0F',
  '\u202E',
  '\u{E0041}',
  '\u0E49',
])('a name of %j has nothing visible, and is refused', (name) => {
  expect(nameSchema.safeParse(name).success).toBe(false);
  expect(profileChangeSchema.safeParse({ displayName: name }).success).toBe(false);
  expect(optionalNameSchema.parse(name)).toBe('');
});

test('a name loses the marks that chats wrap it in, and keeps those that shape it', () => {
  expect(cleanLine('\u2060 \u2068Ana\u2069\u200E')).toBe('Ana');
  for (const name of ['❤️', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', 'علی\u200Cرضا', '葛\u{E0100}西']) expect(cleanLine(name)).toBe(name);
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
