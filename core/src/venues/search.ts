import { comparable } from '../schemas/text';

const GRAM = 3;
const HIRAGANA_TO_KATAKANA = 0x60;

/** Drops what people leave out or type another way: case, width, accents, apostrophes and the choice of kana. */
function wordsOf(text: string): string[] {
  return comparable(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f'`‘’ʻʼ\u200b-\u200d]/g, '')
    .normalize('NFC')
    .replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA))
    .split(/[\s,.;:/()、。・–—-]+/)
    .filter(Boolean);
}

function gramsOf(word: string, length: number): string[] {
  const characters = [...word];
  return characters.slice(length - 1).map((_, start) => characters.slice(start, start + length).join(''));
}

export interface SearchEntry {
  /** The words run together, since Korean and Chinese names are spaced at will. */
  text: string;
  /** What an index finds the venue by. */
  keys: string[];
}

export function searchEntryOf({ name, address }: { name: string; address: string }): SearchEntry {
  const fields = [wordsOf(name), wordsOf(address)];
  const joined = fields.map((words) => words.join(''));
  const keys = [
    ...joined.flatMap((field) => gramsOf(field, GRAM)),
    // One or two Latin letters match only the start of a word. Other short text, such as 公園, matches anywhere.
    ...[1, 2].flatMap((length) => [
      ...fields.flat().flatMap((word) => gramsOf(word, length).slice(0, 1)),
      ...joined.flatMap((field) => gramsOf(field, length)).filter((gram) => !/^[a-z]+$/.test(gram)),
    ]),
  ];
  return { text: joined.join(' '), keys: [...new Set(keys)] };
}

/** An entry matches when it has every key and its text holds every word. */
export interface Search {
  words: string[];
  keys: string[];
}

export function parseSearch(typed: string): Search {
  const words = wordsOf(typed);
  const keys = words.flatMap((word) => {
    const grams = gramsOf(word, GRAM);
    // Grams that do not overlap narrow the search as well, for a third of the index work.
    return grams.length === 0 ? word : grams.filter((_, at) => at % GRAM === 0 || at === grams.length - 1);
  });
  return { words, keys: [...new Set(keys)] };
}

export function matches(entry: SearchEntry, { words, keys }: Search): boolean {
  return keys.every((key) => entry.keys.includes(key)) && words.every((word) => entry.text.includes(word));
}
