import fc from 'fast-check';
import { expect, test } from 'vitest';
import { matches, parseSearch, searchEntryOf } from './search';

const finds = (typed, name, address = '') => matches(searchEntryOf({ name, address }), parseSearch(typed));

test.each([
  ['ＲＩＶＥＲ', 'Riverside Gym'],
  ['side', 'Riverside Gym'],
  ['gym ri', 'Riverside Gym'],
  ['cafe', 'Café Courts'],
  ['kings', 'King’s Hall'],
  ['pickleball', 'Pickle Ball Barn'],
  ['ﾋﾟｯｸﾙ', '青葉ピックルボール場'],
  ['ぴっくる', '青葉ピックルボール場'],
  ['葉', '青葉ピックルボール場'],
  ['公园', '东湖公园球场'],
  ['시민체육관', '한빛 시민 체육관'],
  ['체육관'.normalize('NFD'), '한빛체육관'],
  ['น้ำ', 'สนามริมน้ำ'],
  ['%', '100% Pickle'],
])('%s finds %s', (typed, name) => expect(finds(typed, name)).toBe(true));

test.each([
  ['%', 'Riverside Gym'],
  ['r_ver', 'Riverside Gym'],
  ['river hall', 'Riverside Gym'],
  ['ym', 'Riverside Gym'],
  ['ヒックル', '青葉ピックルボール場'],
])('%s does not find %s', (typed, name) => expect(finds(typed, name)).toBe(false));

test('words may come from the name and the address', () => {
  expect(finds('jakarta gor', 'GOR Melati', 'Jakarta Selatan')).toBe(true);
});

test('any venue is found by its own name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => finds(name, name)),
    { seed: 6, numRuns: 500 },
  );
});
