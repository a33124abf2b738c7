import { LIMITS } from '../common/limits';
import { characterCount, cleanLine } from '../common/text';

/** Never a space: names hold them. */
const SEPARATORS = /[\n\r\u2028\u2029\t,，、､;；]|\s(?=[@＠])/u;
const BULLET = /^(?:[-–—*＊+•◦‣▪●○■□・･·@＠①-⑳]|\d\uFE0F?\u20E3)\uFE0F?\s*/u;
/** "1. Ken", "(2) Ken" and "3 Ken", but not "2Pac" or a rating such as "3.5". */
const NUMBERING = /^[(（#]?\p{Nd}{1,3}(?:\s*[.．)）:：-](?!\p{Nd})|\s|$)\s*/u;

/** The names in a list pasted from a chat, in order. A repeated name is another person. */
export function parseNames(text: string): string[] {
  return text
    .split(SEPARATORS)
    .map((item) => cleanLine(item).replace(BULLET, '').replace(NUMBERING, '').replace(BULLET, ''))
    .filter(Boolean);
}

export type NamesProblem = { reason: 'empty' | 'tooMany' } | { reason: 'tooLong'; name: string };

/** Why these names cannot join a roster of this size, if they cannot. */
export function findNamesProblem(names: readonly string[], rosterSize: number): NamesProblem | null {
  if (names.length === 0) return { reason: 'empty' };
  if (rosterSize + names.length > LIMITS.playersPerSession) return { reason: 'tooMany' };
  const name = names.find((candidate) => characterCount(candidate) > LIMITS.nameLength);
  return name === undefined ? null : { reason: 'tooLong', name };
}
