/** What fits in a small circle: two narrow letters, or one wide character with its marks. */
export function initials(name: string): string {
  return name.match(/^(?:[ -ɏ]{1,2}|\P{M})\p{M}*/u)?.[0].trim() ?? '';
}
