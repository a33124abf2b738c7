import { LIMITS } from '../../common/limits';
import { characterCount, cleanLine, comparable } from '../../common/text';
import { readMarker, trimOrnaments } from './markers';
import { readLines, type Line, type Section } from './readLines';
import { BRACKETED, readNames } from './readNames';
import { hasTime, isAnnouncement, isSmallTalk } from './vocabulary';

/** A person on a pasted list, or a line of it that seems to be no player. The organiser has the last word. */
export interface ListEntry {
  name: string;
  /** Why it is left out: it is waiting or away, a "+1" that may or may not be a guest, or no name at all. */
  leftOut?: 'notPlaying' | 'guest' | 'notName';
}

/** Far more than a full roster with a remark on every line. Longer text is refused unread. */
const LONGEST_LIST = 20_000;
const MOST_ENTRIES = 2 * LIMITS.playersPerSession;

const MOST_WORDS_IN_A_NAME = 5;
const EMOJI_NAME = /^[\u{1F300}-\u{1FAFF}]/u;

type ReadEntry = ListEntry & { aside?: string };

/**
 * The title and small print around a list: what is above its heading or its first number or bullet,
 * and the paragraphs apart from it. A name added straight below the list still belongs to it.
 */
function linesOutsideList(lines: readonly Line[]): Set<Line> {
  const end = lines.findIndex(
    ({ heading }) => heading?.section === 'notPlaying' || heading?.section === 'rules',
  );
  const main = end < 0 ? lines : lines.slice(0, end);
  const kind = main.some(({ text }) => text.startsWith('1. '))
    ? 'number'
    : (['number', 'bullet'] as const).find((each) => main.filter(({ marker }) => marker === each).length > 1);
  const listParagraphs = new Set(
    lines.filter(({ marker }) => marker === kind).map(({ paragraph }) => paragraph),
  );
  const start = lines.findIndex(({ heading }) => heading?.section === 'playing');
  let markedParagraph = -1;
  return new Set(
    lines.filter(({ marker, paragraph }, index) => {
      if (marker) markedParagraph = paragraph;
      return kind ? !listParagraphs.has(paragraph) || paragraph !== markedParagraph : index < start;
    }),
  );
}

function notName(text: string): ListEntry[] {
  const name = trimOrnaments(cleanLine(text));
  return /[\p{L}\p{N}]/u.test(name) ? [{ name, leftOut: 'notName' }] : [];
}

/** A line goes by how it opens: "Wednesday 7pm, Riverside Park" is one announcement. */
function isProse({ text, marker, body }: Line, firstName: string): boolean {
  if (isSmallTalk(firstName) || firstName.split(' ').length > MOST_WORDS_IN_A_NAME || /https?:/.test(body))
    return true;
  // After a number even "Sunday" is a name, unless the number is part of a phrase such as "12 spots".
  return isAnnouncement(marker === 'number' ? (/^\P{L}*\p{Nd} ?\p{L}+/u.exec(text)?.[0] ?? '') : firstName);
}

function entriesOn(line: Line, isWaiting: boolean): ReadEntry[] {
  const { text, marker, body, heading } = line;
  const names = readNames(heading ? readMarker(body).body : body);
  // Some go by an emoji alone. Otherwise a number with no name after it is a free slot.
  if (!names[0] && marker === 'number') {
    if (!EMOJI_NAME.test(body)) return notName(body);
    names.push({ name: cleanLine(body), isWithdrawn: false });
  }
  if (!names[0] || isProse(line, names[0].name)) return notName(heading ? body : text);
  return names.flatMap(({ name, aside, isWithdrawn, plus }) => [
    { name, aside, leftOut: isWaiting || isWithdrawn ? 'notPlaying' : undefined },
    ...(plus ? [{ name: `${name} ${plus}`, leftOut: 'guest' as const }] : []),
  ]);
}

/** In a table, a row is one person, and the cells after the name are about them. */
function asRowOf(section: Section, cells: ReadEntry[]): ReadEntry[] {
  if (!cells[0] || (section !== 'table' && section !== 'twoNameTable')) return cells;
  const parts = cells.slice(0, section === 'table' ? 1 : 2);
  return [{ ...cells[0], name: parts.map(({ name }) => name).join(' ') }];
}

function readEntries(lines: readonly Line[]): ReadEntry[] {
  const outside = linesOutsideList(lines);
  const entries: ReadEntry[] = [];
  let section: Section = 'other';
  for (const [index, line] of lines.entries()) {
    const { text, heading, paragraph, marker } = line;
    const previous = lines[index - 1];
    const followsHeading = previous?.heading !== undefined && previous.body === '';
    const opensParagraph = paragraph !== previous?.paragraph;
    // A waiting list runs on to the next heading. Other sections end with their paragraph.
    const isOver: boolean = section === 'detail' || (section !== 'notPlaying' && opensParagraph);
    section = heading?.section ?? (isOver && !followsHeading ? 'other' : section);

    // "Riverside 7pm" above the names is a title, and "Ken 7:30" among them is a latecomer.
    const isTitle =
      !marker && hasTime(text.replace(BRACKETED, '')) && !entries.findLast(({ leftOut }) => !leftOut);
    const isAround =
      section === 'rules' ||
      (section === 'detail' && !marker) ||
      (section === 'other' && isTitle) ||
      (outside.has(line) && (section === 'other' || (opensParagraph && !followsHeading)));
    if (heading) entries.push(...notName(heading.text), ...entriesOn(line, section === 'notPlaying'));
    else if (isAround) entries.push(...notName(text));
    else entries.push(...asRowOf(section, entriesOn(line, section === 'notPlaying')));
  }
  return entries.filter(({ name }) => cleanLine(name) !== '');
}

/** Reads a list pasted from a chat, in order. A repeated name is another person. */
export function readList(text: string): ListEntry[] {
  const entries = readEntries(readLines(text));
  const counts = new Map<string, number>();
  for (const { name } of entries) counts.set(comparable(name), (counts.get(comparable(name)) ?? 0) + 1);
  return entries.map(({ name, aside, leftOut }) => {
    const full = aside && counts.get(comparable(name))! > 1 ? cleanLine(`${name} ${aside}`) : name;
    return { name: characterCount(full) <= LIMITS.nameLength ? full : name, leftOut };
  });
}

export interface ChosenEntry extends ListEntry {
  /** Stays the same while other lines are edited, so that a switch stays with its entry. */
  key: string;
  isIn: boolean;
}

/** Reads a list and applies the organiser's switches, each of which turns one entry the other way. */
export function previewList(text: string, switchedKeys: readonly string[]): ChosenEntry[] | 'tooLong' {
  if (text.length > LONGEST_LIST) return 'tooLong';
  const entries = readList(text);
  if (entries.length > MOST_ENTRIES) return 'tooLong';
  const seen = new Map<string, number>();
  return entries.map((entry) => {
    const label = `${entry.leftOut ?? 'in'} ${entry.name}`;
    seen.set(label, (seen.get(label) ?? 0) + 1);
    const key = `${seen.get(label)} ${label}`;
    return { ...entry, key, isIn: switchedKeys.includes(key) === (entry.leftOut !== undefined) };
  });
}
