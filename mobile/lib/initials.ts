/** A character as it is read: with its marks, and in Thai with the vowel that is written before it. */
const CHARACTER = /[เ-ไ]?[\p{L}\p{N}]\p{M}*ำ?/gu;
const EMOJI = /[\u{1F1E6}-\u{1F1FF}]{2}|\p{Extended_Pictographic}/gu;
const NARROW = /^[0-\u052f\u1e00-\u1eff]/;

/** What fits in a small circle, best first: two narrow characters, or a single wide one. */
function choicesFor(name: string): string[] {
  const words = name
    .normalize('NFC')
    .split(/\s+/)
    .map((word): string[] => word.match(CHARACTER) ?? [])
    .filter((word) => word.length > 0);
  const [first, ...rest] = words.flat();
  if (!first) return name.match(EMOJI) ?? [[...name][0] ?? ''];
  const laterWords = words.slice(1).map((word) => word[0]!);
  const pairs = [...laterWords.reverse(), ...rest].map((second) => first + second);
  return NARROW.test(first) ? [...pairs, first] : [first, ...pairs];
}

export function initials(name: string): string {
  return choicesFor(name)[0]!;
}

/** For players drawn together: Mark and Mary are Mk and My, and two Kens are K1 and K2. */
export function distinctInitials(names: readonly string[]): string[] {
  const choices = names.map(choicesFor);
  const isSame = (one: string, another: string): boolean => one.toLowerCase() === another.toLowerCase();
  const picked: string[] = [];
  for (const own of choices) {
    const others = choices.filter((each) => each !== own);
    const rivals = others.filter(([best]) => isSame(best!, own[0]!));
    const taken = [...picked, ...rivals.flat(), ...others.map(([best]) => best!)];
    const first = own.reduce((shortest, choice) => (choice.length < shortest.length ? choice : shortest));
    const numbered = Array.from({ length: taken.length + 1 }, (_, index) => `${first}${index + 1}`);
    picked.push([...own, ...numbered].find((choice) => !taken.some((each) => isSame(each, choice)))!);
  }
  return picked;
}
