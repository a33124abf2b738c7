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
  const people = names.map(choicesFor);
  const bests = countKeys(people.map(([best]) => keyOf(best)));
  const namesakes = countKeys(people.map((choices) => keyOf(...choices)));
  const sharers = countKeys(
    people.flatMap((choices) => [...new Set(choices.map((choice) => keyOf(choices[0], choice)))]),
  );
  const taken = new Set<string>();
  const lastNumbers = new Map<string, number>();
  return people.map((choices) => {
    const [best] = choices;
    const isFree = (choice: string): boolean =>
      !taken.has(keyOf(choice)) && (choice === best || !bests.has(keyOf(choice)));
    const unshared = choices.filter((choice) => sharers.get(keyOf(best, choice)) === 1);
    let picked = namesakes.get(keyOf(...choices)) === 1 ? [...unshared, ...choices].find(isFree) : undefined;
    const first = choices.reduce((shortest, choice) => (choice.length < shortest.length ? choice : shortest));
    while (picked === undefined || !isFree(picked)) {
      lastNumbers.set(first, (lastNumbers.get(first) ?? 0) + 1);
      picked = first + lastNumbers.get(first);
    }
    taken.add(keyOf(picked));
    return picked;
  });
}

/** For a list in which one member may appear several times. */
export function initialsById(members: readonly { id: string; displayName: string }[]): Map<string, string> {
  const names = new Map(members.map(({ id, displayName }) => [id, displayName]));
  const letters = distinctInitials([...names.values()]);
  return new Map([...names.keys()].map((id, index) => [id, letters[index]!]));
}

function keyOf(...choices: (string | undefined)[]): string {
  return choices.join().toLowerCase();
}

function countKeys(keys: string[]): Map<string, number> {
  return keys.reduce((counts, key) => counts.set(key, (counts.get(key) ?? 0) + 1), new Map<string, number>());
}
