const FAMILY_FIRST = /^[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}ー]+$/u;

/** Joins the parts in the order their script uses. */
export function fullName(given?: string | null, family?: string | null): string | undefined {
  const parts = [given, family].flatMap((part) => part?.trim() || []);
  const isFamilyFirst = parts.every((part) => FAMILY_FIRST.test(part));
  return (isFamilyFirst ? parts.reverse().join('') : parts.join(' ')) || undefined;
}
