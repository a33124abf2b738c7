import { comparable } from '@pickleball/core/common/text';

// Each reader returns undefined for a blank cell, and text it cannot read as it is, for the schema to refuse.

const YES = ['true', 'yes', 'y', 't', '1', 'indoor', 'indoors'];
const NO = ['false', 'no', 'n', 'f', '0', 'outdoor', 'outdoors'];

/** Takes a decimal comma too, since no coordinate or count reaches the thousands. */
function readNumber(cell: string, pattern: RegExp): number | string | undefined {
  const text = comparable(cell).replace(/^'/, '').replace(/^[−–]/, '-').replace(',', '.');
  if (text === '') return undefined;
  return pattern.test(text) ? Number.parseFloat(text) : cell;
}

export function readDegrees(cell: string): number | string | undefined {
  return readNumber(cell, /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?°?$/);
}

/** Exports write 0 for a count they do not know. */
export function readCount(cell: string): number | string | undefined {
  return readNumber(cell, /^\+?\d+(\.0{1,2})?$/) || undefined;
}

export function readYesOrNo(cell: string): boolean | string | undefined {
  const word = comparable(cell);
  if (word === '') return undefined;
  return YES.includes(word) || (NO.includes(word) ? false : cell);
}
