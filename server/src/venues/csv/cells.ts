import { comparable } from '@pickleball/core/common/text';

// Each reader returns undefined for a blank cell, and text it cannot read as it is, for the schema to refuse.

/** Words are compared by their letters alone, so Overpass's `@lon` is `lon`. */
export function lettersOf(text: string): string {
  return comparable(text).replace(/[^\p{L}\p{N}]/gu, '');
}

export function wordList(words: string): string[] {
  return words.split(' ').map(lettersOf);
}

const YES = wordList(
  'true yes y t 1 indoor indoors both indoor/outdoor 屋内 室内 室內 실내 ในร่ม dalam-ruangan ya',
);
const NO = wordList(
  'false no n f 0 outdoor outdoors 屋外 室外 户外 戶外 실외 야외 กลางแจ้ง luar-ruangan tidak',
);

/** Takes a decimal comma too, since no coordinate or count reaches the thousands. */
function numberText(cell: string): string {
  return comparable(cell).replace(/^'/, '').replace(/^[−–]/, '-').replace(',', '.');
}

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)? ?°?$/;
const WITH_HEMISPHERE =
  /^([nsew]?) ?([\d.]+) ?(?:° ?(?:([\d.]+)['′’] ?(?:([\d.]+)(?:["”]|′′|''))?)?)? ?([nsew]?)$/;

/**
 * `hemispheres` holds the letters of the positive and the negative one, as in `21.3 N` or `157°41'W`.
 * Where the heading names the negative one, a minus agrees with it, while a plus could mean either, and is not read.
 */
export function readDegrees(
  cell: string,
  hemispheres: 'ns' | 'ew',
  isNegated = false,
): number | string | undefined {
  const text = numberText(cell);
  if (text === '') return undefined;
  if ((!isNegated || text.startsWith('-')) && DECIMAL.test(text)) return Number.parseFloat(text);
  const [, before = '', degrees, minutes = 0, seconds = 0, after = ''] = WITH_HEMISPHERE.exec(text) ?? [];
  const letter = before + after;
  const sign = isNegated && letter === '' ? -1 : [1, -1][[...hemispheres].indexOf(letter)];
  if (!sign || !degrees || Number(minutes) >= 60 || Number(seconds) >= 60) return cell;
  return sign * (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600);
}

/** Whether degrees have a minus. Zero, and degrees with a hemisphere's letter, say nothing of their column's habit. */
export function hasMinus(cell: string): boolean | undefined {
  const text = numberText(cell);
  return /^[nsew]|[nsew]$/.test(text) || !/[1-9]/.test(text) ? undefined : text.startsWith('-');
}

/** Exports write 0 for a count they do not know. */
export function readCount(cell: string): number | string | undefined {
  const text = numberText(cell);
  return (/^(\+?\d+(\.0{1,2})?)?$/.test(text) ? Number(text) : cell) || undefined;
}

export function readYesOrNo(cell: string): boolean | string | undefined {
  if (comparable(cell) === '') return undefined;
  const word = lettersOf(cell);
  return YES.includes(word) || (NO.includes(word) ? false : cell);
}
