import { expect, test } from 'vitest';
import { findNamesProblem, parseNames } from './parseNames';

test.each([
  ['1. Mary Ann\r\n2) Ken\n(3) Ken\n4 Jo\n5.\n', ['Mary Ann', 'Ken', 'Ken', 'Jo']],
  ['- Ana\n• Bo\n* @Cy\n1. @Di', ['Ana', 'Bo', 'Cy', 'Di']],
  ['@Ana Lee @Bo', ['Ana Lee', 'Bo']],
  ['１．山田 太郎、②佐藤，・鈴木', ['山田 太郎', '佐藤', '鈴木']],
  ['1、王伟\n2、李娜', ['王伟', '李娜']],
  ['๑. น้ำ;Bo\tCy', ['น้ำ', 'Bo', 'Cy']],
  ['2Pac, Jean-Luc, Player 2', ['2Pac', 'Jean-Luc', 'Player 2']],
  [' ,\n ', []],
])('reads %j', (text, names) => {
  expect(parseNames(text)).toEqual(names);
});

test('holds names to 30 characters and a roster to 200 players', () => {
  const long = 'a'.repeat(31);
  expect(findNamesProblem(['🏓'.repeat(30)], 199)).toBeNull();
  expect(findNamesProblem(['Ana', long], 0)).toEqual({ reason: 'tooLong', name: long });
  expect(findNamesProblem(['Ana', 'Bo'], 199)).toEqual({ reason: 'tooMany' });
  expect(findNamesProblem([], 0)).toEqual({ reason: 'empty' });
});
