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
  const people = names.map(choicesFor).map((choices) => ({ choices, keys: choices.map(keyOf) }));
  const taken = new Set<string>();
  const firstChoices = new Set(people.map(({ keys }) => keys[0]));
  return people.map((person) => {
    const { choices, keys } = person;
    const rivals = people.filter((other) => other !== person && other.keys[0] === keys[0]);
    const isFree = (key: string): boolean => !taken.has(key) && (key === keys[0] || !firstChoices.has(key));
    const unshared = choices.filter((choice) => !rivals.some((rival) => rival.keys.includes(keyOf(choice))));
    const hasNamesake = rivals.some((rival) => rival.keys.join() === keys.join());
    let picked = hasNamesake ? undefined : [...unshared, ...choices].find((choice) => isFree(keyOf(choice)));
    const first = choices.reduce((shortest, choice) => (choice.length < shortest.length ? choice : shortest));
    for (let number = 1; picked === undefined; number++)
      if (isFree(keyOf(first + number))) picked = first + number;
    taken.add(keyOf(picked));
    return picked;
  });
}

function keyOf(choice: string): string {
  return choice.toLowerCase();
}
