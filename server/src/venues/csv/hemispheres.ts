import { comparable } from '@pickleball/core/common/text';

export type Axis = 'lat' | 'lng';

/** The S of "D M S" is for seconds, and º is often typed for °. */
function wordsOf(hint: string): string[] {
  const text = comparable(hint.replaceAll('º', ' ')).replace(/\bd\W*m\W*s\b/, '');
  return text.match(/[\p{L}\p{M}]+|[-+−]/gu) ?? [];
}

const NEGATIVE = {
  lat: wordsOf('s south 南 南緯 南纬 남 남위 ใต้ องศาใต้ ls selatan'),
  lng: wordsOf('w west 西 西経 西经 西經 서 서경 ตะวันตก องศาตะวันตก bb barat'),
};
const POSITIVE = {
  lat: wordsOf('n north 北 北緯 北纬 북 북위 เหนือ lu utara'),
  lng: wordsOf('e east 東 东 東経 东经 東經 동 동경 ตะวันออก bt timur'),
};
const NEUTRAL = wordsOf('in or is for deg degree degrees decimal dd wgs 度 도 องศา derajat');
const PLUS = wordsOf('+ plus positive');
const MINUS = wordsOf('- − minus negative');

export function namesNegativeSide(axis: Axis, hint: string): boolean {
  return wordsOf(hint).some((word) => NEGATIVE[axis].includes(word));
}

/** What a heading's hint makes of a bare number: -1 for `(°S)`, 1 for `(N/S)` or `(+N/-S)`, and nothing for `(+S/-N)`. */
export function signOf(axis: Axis, hint: string): 1 | -1 | undefined {
  if (!namesNegativeSide(axis, hint)) return 1;
  // N and S stand for the positive and the negative side of either axis.
  const symbols = Object.entries({
    S: NEGATIVE[axis],
    N: POSITIVE[axis],
    '+': PLUS,
    '-': MINUS,
    '': NEUTRAL,
  });
  const shape = wordsOf(hint)
    .map((word) => symbols.find(([, words]) => words.includes(word))?.[0] ?? '?')
    .join('');
  if (/^S+$/.test(shape)) return -1;
  return /^(?:[NS]+|(?:\+N|N\+?|-S|S-){1,2})$/.test(shape) ? 1 : undefined;
}
