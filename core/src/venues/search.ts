import { comparable } from '../common/text';
import type { Venue } from './schema';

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
  const grams: string[] = [];
  for (let start = 0; start + length <= characters.length; start++) {
    let gram = '';
    for (let at = start; at < start + length; at++) gram += characters[at];
    grams.push(gram);
  }
  return grams;
}

/** No word holds a space, so this is never one of the grams. */
function nameKeyOf(words: string[]): string {
  return ` ${words.join('')}`;
}

interface SearchEntry {
  /** The words run together, since Korean and Chinese names are spaced at will. */
  text: string;
  /** What an index finds the venue by. */
  keys: string[];
}

export function searchEntryOf({ name, address }: { name: string; address: string }): SearchEntry {
  const nameWords = wordsOf(name);
  const fields = [nameWords, wordsOf(address)];
  const keys = new Set([nameKeyOf(nameWords)]);
  for (const words of fields) {
    const joined = words.join('');
    for (const gram of gramsOf(joined, GRAM)) keys.add(gram);
    // One or two Latin letters match only the start of a word. Other short text, such as 公園, matches anywhere.
    for (const [first = '', second = ''] of words) keys.add(first).add(first + second);
    for (const gram of [...joined, ...gramsOf(joined, 2)]) if (!/^[a-z]+$/.test(gram)) keys.add(gram);
  }
  return { text: fields.map((words) => words.join('')).join(' '), keys: [...keys] };
}

/** An entry matches when it has every key and its text holds every word. */
export interface Search {
  words: string[];
  keys: string[];
  /** The key of a venue whose whole name was typed. */
  nameKey: string;
}

export function parseSearch(typed: string): Search {
  const words = wordsOf(typed);
  const keys = words.flatMap((word) => {
    const grams = gramsOf(word, GRAM);
    // Grams that do not overlap narrow the search as well, for a third of the index work.
    return grams.length === 0 ? word : grams.filter((_, at) => at % GRAM === 0 || at === grams.length - 1);
  });
  return { words, keys: [...new Set(keys)], nameKey: nameKeyOf(words) };
}

export function matches(entry: SearchEntry, { words, keys }: Search): boolean {
  return keys.every((key) => entry.keys.includes(key)) && words.every((word) => entry.text.includes(word));
}

/** The server's search, for venues held on the device. */
export function venuesMatching(venues: Venue[], typed: string): Venue[] {
  if (typed === '') return venues;
  const search = parseSearch(typed);
  return venues.filter((venue) => search.words.length > 0 && matches(searchEntryOf(venue), search));
}
