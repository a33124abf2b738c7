import { LIMITS } from '../../common/limits';
import { characterCount, cleanLine, comparable } from '../../common/text';
import { isNumberedOne, readMarker, trimOrnaments } from './markers';
import { readLines, type Line, type Section } from './readLines';
import { BRACKETED, readNames, SHORT_NAME, splitOpening, type ListedName } from './readNames';
import { hasTime, isAnnouncement, isSmallTalk, meansWaitlist } from './vocabulary';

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
/** Fewer could be an address, as in "Wednesday 7pm, Riverside, Leeds". */
const FEWEST_NAMES_AFTER_PROSE = 3;
const EMOJI_NAME = /^[\u{1F300}-\u{1FAFF}]/u;

type ReadEntry = ListEntry & Pick<ListedName, 'aside' | 'isDoubtful'>;

function countPlayers(lines: readonly Line[], enough: number): number {
  let count = 0;
  for (const line of lines) {
    count += entriesOn(line, 'inList').filter(({ leftOut }) => !leftOut).length;
    if (count >= enough) break;
  }
  return count;
}

/** "Total players: 4" and "RSVP: Ken" close a list: its names are above them, and no other list follows. */
function isFooter(lines: readonly Line[], index: number): boolean {
  const rest = lines.slice(index);
  const end = rest.findIndex(
    ({ heading }) =>
      heading && ['notPlaying', 'rules', 'detail'].includes(heading.section) && !heading.isRunIn,
  );
  const below = countPlayers(end < 0 ? rest : rest.slice(0, end), 2);
  return (
    below < 2 &&
    countPlayers(
      lines.slice(0, index).filter(({ heading }) => !heading),
      below + 2,
    ) >=
      below + 2
  );
}

/**
 * The title and small print around a list: what is above its heading or its first number or bullet,
 * and the paragraphs apart from it. A name added straight below the list still belongs to it.
 */
function linesOutsideList(lines: readonly Line[]): Set<Line> {
  const end = lines.findIndex(
    ({ heading, body }) =>
      heading?.section === 'rules' || (heading?.section === 'notPlaying' && !heading.isRunIn && body === ''),
  );
  const main = end < 0 ? lines : lines.slice(0, end);
  const kind = main.some(({ text }) => text.startsWith('1. '))
    ? 'number'
    : (['number', 'bullet'] as const).find((each) => main.filter(({ marker }) => marker === each).length > 1);
  const listParagraphs = new Set(
    lines.filter(({ marker }) => marker === kind).map(({ paragraph }) => paragraph),
  );
  const headingAt = lines.findIndex(({ heading }) => heading?.section === 'playing' && !heading.isRunIn);
  const start = headingAt > 0 && !isFooter(lines, headingAt) ? headingAt : 0;
  let markedParagraph = -1;
  return new Set(
    lines.filter(({ marker, paragraph, heading }, index) => {
      if (marker) markedParagraph = paragraph;
      return kind
        ? !listParagraphs.has(paragraph) || paragraph !== markedParagraph
        : index < start && !heading;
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

function asEntries(
  { name, aside, isWithdrawn, isDoubtful, plus }: ListedName,
  isWaiting: boolean,
): ReadEntry[] {
  if (isDoubtful) return [{ name, leftOut: 'notName', isDoubtful }];
  return [
    { name, aside, leftOut: isWaiting || isWithdrawn ? 'notPlaying' : undefined },
    ...(plus ? [{ name: `${name} ${plus}`, leftOut: 'guest' as const }] : []),
  ];
}

/** A line that is left out is one row, unless it could be a row of names, which must each be able to come in. */
function leftOutLine(text: string, names: readonly ListedName[]): ListEntry[] {
  const isRow = names.length > 1 && !/\p{Nd}|[:：]/u.test(readMarker(text).body);
  return (isRow ? names.map(({ name }) => name) : [text]).flatMap(notName);
}

function entriesOn(line: Line, place: 'inList' | 'waiting' | 'around'): ReadEntry[] {
  const { text, marker, body, heading } = line;
  const names = readNames(heading ? readMarker(body).body : body);
  if (place === 'around') return leftOutLine(heading ? body : text, names);
  // Some go by an emoji alone. Otherwise a number with no name after it is a free slot.
  if (!names[0] && marker === 'number') {
    if (!EMOJI_NAME.test(body)) return notName(body);
    names.push({ name: cleanLine(body), isWithdrawn: false });
  }
  const entriesOf = (listed: ListedName): ReadEntry[] => asEntries(listed, place === 'waiting');
  const [first, ...others] = names;
  if (first && !isProse(line, first.name)) return names.flatMap(entriesOf);
  const followers = others.filter(({ name, isDoubtful }) => !isDoubtful && SHORT_NAME.test(name));
  if (!first || followers.length < FEWEST_NAMES_AFTER_PROSE) return leftOutLine(heading ? body : text, names);
  // "Tonight we have Ana, Bo, Cy and Dan"
  const [, opening = first.name, name] =
    /^(.* \p{Ll}+ |.+有)(\p{Lu}\p{Ll}+|[一-鿿]{2,3})$/u.exec(first.name) ?? [];
  return [...notName(opening), ...(name ? [{ ...first, name }, ...others] : others).flatMap(entriesOf)];
}

/** In a table, a row is one person, and the cells after the name are about them. */
function asRowOf(section: Section, cells: ReadEntry[]): ReadEntry[] {
  if (!cells[0] || (section !== 'table' && section !== 'twoNameTable')) return cells;
  const parts = cells.slice(0, section === 'table' ? 1 : 2);
  return [{ ...cells[0], name: parts.map(({ name }) => name).join(' ') }];
}

/** The lines between a list's heading and its first number, where WeChat's form has a title and an example. */
function linesAboveNumbers(lines: readonly Line[]): Set<Line> {
  const above = lines.slice(
    0,
    Math.max(
      0,
      lines.findIndex(({ marker }) => marker === 'number'),
    ),
  );
  const start = above.findLastIndex(
    ({ heading }) => heading && !['other', 'detail'].includes(heading.section),
  );
  return new Set(above[start]?.heading?.section === 'playing' ? above.slice(start + 1) : []);
}

/** The list carries on after "Maybe late" or "Out: Dan", unless its numbering starts again. */
function resumesAfterRemark({ heading }: Line, { marker, text }: Line): boolean {
  if (!heading || meansWaitlist(heading.text) || splitOpening(heading.text, meansWaitlist)) return false;
  return marker === 'number' ? !isNumberedOne(text) : heading.isRunIn === true;
}

/** Below the players, a waiting list runs on to the next heading. Above them, it must leave room for them. */
function isStillWaiting(opener: Line, line: Line, previous: Line, isBelowPlayers: boolean): boolean {
  const isSameParagraph = line.paragraph === previous.paragraph;
  const isOneLiner = opener.heading?.isRunIn || opener.body !== '';
  if (isOneLiner && previous === opener && resumesAfterRemark(opener, line)) return false;
  if (opener.heading?.isRunIn) return isBelowPlayers && isSameParagraph && line.marker !== undefined;
  if (opener.body !== '') return isBelowPlayers && isSameParagraph;
  return isBelowPlayers || isSameParagraph || previous === opener;
}

function readEntries(lines: readonly Line[]): ReadEntry[] {
  const [outside, aboveNumbers] = [linesOutsideList(lines), linesAboveNumbers(lines)];
  const entries: ReadEntry[] = [];
  let opener: Line | undefined;
  for (const [index, line] of lines.entries()) {
    const { text, heading, paragraph, marker } = line;
    const previous = lines[index - 1];
    const followsHeading = previous?.heading !== undefined && previous.body === '';
    const opensParagraph = paragraph !== previous?.paragraph;
    const isBelowPlayers = entries.findLast(({ leftOut }) => !leftOut) !== undefined;
    // Other sections end with their paragraph.
    const goesOn =
      opener?.heading?.section === 'notPlaying'
        ? isStillWaiting(opener, line, previous!, isBelowPlayers)
        : followsHeading || (opener?.heading?.section !== 'detail' && !opensParagraph);
    if (heading || !goesOn) opener = line;
    const section = opener?.heading?.section ?? 'other';
    const place = section === 'notPlaying' ? 'waiting' : 'inList';

    if (heading) {
      // "Snacks: Chips, Fruit" above a numbered list names no players.
      const isUnsure = section === 'other' || (section === 'playing' && heading.isRunIn);
      entries.push(
        ...notName(heading.text),
        ...entriesOn(line, isUnsure && outside.has(line) ? 'around' : place),
      );
      continue;
    }
    // "Riverside 7pm" above the names is a title, and "Ken 7:30" among them is a latecomer.
    const isTitle = !marker && !isBelowPlayers && hasTime(text.replace(BRACKETED, ''));
    const isAround =
      section === 'rules' ||
      (section === 'detail' && !marker) ||
      (section === 'other' && isTitle) ||
      (outside.has(line) &&
        (section === 'other' || aboveNumbers.has(line) || (opensParagraph && !followsHeading)));
    entries.push(...(isAround ? entriesOn(line, 'around') : asRowOf(section, entriesOn(line, place))));
  }
  // A remark made on every line needs only one row.
  const doubted = new Set<string>();
  return entries.filter(
    ({ name, isDoubtful }) =>
      cleanLine(name) !== '' && (!isDoubtful || (!doubted.has(name) && doubted.add(name))),
  );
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
