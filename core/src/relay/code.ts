import { comparable } from '../common/text';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
const CODE_LENGTH = 6;
export const CODE_PATTERN = /^[A-Z2-9]{6}$/;
/** What a display's link holds in place of a code. It lasts, so it is too long to guess. */
export const PASS_PATTERN = /^[\w-]{22}$/;
/** Four bytes for each character, so that none is measurably likelier than another. */
export const RANDOM_BYTES_PER_CODE = 4 * CODE_LENGTH;

export function codeFromBytes(bytes: Uint8Array): string {
  const words = new DataView(bytes.buffer, bytes.byteOffset);
  return Array.from(
    { length: CODE_LENGTH },
    (_, index) => ALPHABET[words.getUint32(4 * index) % ALPHABET.length],
  ).join('');
}

/** Reads a code in any case or width, or from an invitation's link. Codes have no 0 or 1, so those mean O and I. */
export function parseCode(text: string): string | null {
  const typed = comparable(text);
  const code = (typed.match(/\/(?:assist|remote)\?(?:.*&)?code=([^&#]*)/)?.[1] ?? typed)
    .replace(/[\s\p{Pd}ー._]/gu, '')
    .replaceAll('0', 'o')
    .replaceAll('1', 'i')
    .toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}

/** Reads a display's pass, alone or from its link. */
export function parsePass(text: string): string | null {
  const pass = text.match(/\/display\?(?:.*&)?code=([^&#\s]*)/)?.[1] ?? text.trim();
  return PASS_PATTERN.test(pass) ? pass : null;
}
