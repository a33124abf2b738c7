export function characterCount(text: string): number {
  return [...text].length;
}

/** The first `length` characters. */
export function truncated(text: string, length: number): string {
  return [...text].slice(0, length).join('').trimEnd();
}

/** With the Hangul fillers and the blank Braille cell, which Unicode calls letters and symbols. */
const BLANKS = /[\s\p{Cc}\u2800\u3164\uFFA0]+/gu;
/** Word joiners and direction marks, which chat apps put around names. Emoji and scripts need none of these. */
const STRAY_MARKS = /[\p{Cs}\u00AD\u200E\u200F\u202A-\u202E\u2060-\u206F\uFFFC]/gu;
const VISIBLE = /[^ \p{Default_Ignorable_Code_Point}\p{Cf}\p{M}]/u;

/**
 * One line with single spaces, or nothing if nothing in it can be seen.
 * Control characters go, since pasted text carries them and databases refuse some.
 */
export function cleanLine(text: string): string {
  const line = text.replace(STRAY_MARKS, '').replace(BLANKS, ' ').trim();
  return VISIBLE.test(line) ? line : '';
}

/** For comparing and searching only: NFKC alters Thai, so this form is never stored. */
export function comparable(text: string): string {
  return cleanLine(text).normalize('NFKC').toLowerCase();
}

/** Reads ASCII, full-width and Thai digits. Null for anything else. */
export function parseWholeNumber(text: string): number | null {
  const digits = comparable(text).replace(/[๐-๙]/g, (digit) =>
    String(digit.charCodeAt(0) - '๐'.charCodeAt(0)),
  );
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
