import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CODE_PATTERN, codeFromBytes, parseCode, parsePass, RANDOM_BYTES_PER_CODE } from './code';

test.each([
  'K7OI2Z',
  'k7oi2z',
  'Ｋ７ｏＩ２ｚ',
  ' k7o-i2z\n',
  'K7O　I2Z',
  'K7OーI2Z',
  'K7012Z',
  'https://club.example/assist?code=K7OI2Z',
  'pickleball://assist?from=qr&code=k7oi2z#top',
])('%j is the code K7OI2Z', (typed) => expect(parseCode(typed)).toBe('K7OI2Z'));

test.each(['', 'K7OI2', 'K7OI2ZZ', 'K7OI2!', 'https://club.example/menu?code=K7OI2Z'])(
  '%j is no code',
  (typed) => expect(parseCode(typed)).toBeNull(),
);

test('codes use all of A to Z and 2 to 9, and read back as themselves', () => {
  const size = { minLength: RANDOM_BYTES_PER_CODE, maxLength: RANDOM_BYTES_PER_CODE };
  const codes = fc.sample(fc.uint8Array(size), { seed: 7, numRuns: 300 }).map(codeFromBytes);
  expect(codes.filter((code) => !CODE_PATTERN.test(code) || parseCode(code) !== code)).toEqual([]);
  expect(new Set(codes.join('')).size).toBe(34);
});

test("a display's pass is read from its link, and keeps its case", () => {
  const pass = 'aB-_'.repeat(5) + '01';
  expect(parsePass(`https://club.example/display?code=${pass}&from=qr\n`)).toBe(pass);
  expect(parsePass(` ${pass} `)).toBe(pass);
  expect(parsePass(pass.slice(1))).toBeNull();
  expect(parseCode('https://club.example/remote?code=K7M2PQ')).toBe('K7M2PQ');
});
