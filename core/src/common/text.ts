export function characterCount(text: string): number {
  return [...text].length;
}

/** One line with single spaces. Control characters go, since pasted text carries them and databases refuse some. */
export function cleanLine(text: string): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/\p{Cs}/gu, '')
    .trim();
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
