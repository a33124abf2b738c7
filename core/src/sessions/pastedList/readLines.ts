import { cleanLine } from '../../common/text';
import {
  plainNumbering,
  readMarker,
  spaceOutNumbers,
  splitAtNumbers,
  trimOrnaments,
  type MarkedLine,
} from './markers';
import { BRACKETED, peopleAfter, SHORT_NAME, splitOpening } from './readNames';
import {
  isAlsoName,
  isAnnouncement,
  isFiller,
  isRemark,
  isWeakHeading,
  meansDetail,
  meansGroup,
  meansName,
  meansNotPlaying,
  meansPlaying,
  meansRole,
  meansRules,
} from './vocabulary';

/** What a heading introduces. A `detail` is one line, such as a place, and a `table` has a row for each player. */
export type Section =
  'playing' | 'group' | 'notPlaying' | 'rules' | 'detail' | 'table' | 'twoNameTable' | 'other';

export interface Line extends MarkedLine {
  text: string;
  /** The same for lines with no blank one between them. */
  paragraph: number;
  /** Set where the line opens with a heading. `body` then holds any names that follow it. */
  heading?: {
    text: string;
    section: Section;
    /** No colon, bracket or dash sets it off, as in "Maybe Dan". */
    isRunIn?: boolean;
  };
}

/** The time and sender before a message copied from LINE, WhatsApp (two forms) or KakaoTalk. */
const MESSAGE_PREFIXES = [
  /^\d\d?:\d\d\t/,
  /^\[[^\]]{0,20}\d[:.]\d\d[^\]]{0,20}\] [^:]{1,40}: /,
  /^[\d/.]{6,10},? \d+[:.]\d\d(?: ?[ap]m)? - [^:]{1,40}: /i,
  /^\[[^\]]{1,40}\] \[[^\]]{0,4}\d+:\d\d[^\]]{0,4}\] /,
];
/** An email address, or "<This message was edited>". */
const TRAILING_TAG = /(\p{L}) <[^<>]*>/gu;
/** "Label: rest", though not at the colon of a time or a link. */
const COLON_LABEL = /^(.*?)[:：](?!\/\/|\p{Nd}\p{Nd}(?![:：]))(.*)$/u;
const DASH_LABEL = /^(.+?)(?: [-–—] |[?？!！])(.+)$/u;
const BRACKET_LABEL = /^[^\p{L}\p{N}]{0,4}[【[<＜《〈](.*?)[】\]>＞》〉](.*)$/u;

function sectionNamed(text: string, isLabel: boolean): Section | undefined {
  const words = trimOrnaments(text.replace(BRACKETED, '')) || text;
  // "Waitlist for Wednesday:" goes by how it opens.
  const openings = isLabel ? [1, 2, 3].map((count) => words.split(' ', count).join(' ')) : [];
  if ([words, ...openings].some(meansNotPlaying)) return 'notPlaying';
  // "Player 1" is somebody.
  if (!isLabel && /\p{L} ?\p{Nd}+$/u.test(words)) return undefined;
  if (meansPlaying(words) || meansName(words)) return 'playing';
  if (meansGroup(words)) return 'group';
  if (meansRules(words)) return 'rules';
  return isLabel && meansDetail(words) ? 'detail' : undefined;
}

/** A heading with no colon, as in "Waitlist - Dan, Eve", "대기1 정하늘" and "참석 민수 서연". */
function withOpeningAsHeading(line: Line): Line {
  const waiting = splitOpening(line.body, meansNotPlaying);
  const [text, rest] =
    waiting ?? splitOpening(line.body, (words) => meansPlaying(words) || meansGroup(words)) ?? [];
  if (!text || !rest) {
    // "Court 1 - Ana, Bo" and "Who is coming? Ana, Bo", but not the pairs in "Ana - Bo, Cy - Di".
    const [, label, names = ''] = DASH_LABEL.exec(line.body) ?? [];
    return label && (!SHORT_NAME.test(label) || isAnnouncement(label)) && peopleAfter(label, names).length > 1
      ? { ...line, body: names.trim(), heading: { text: label, section: 'other' } }
      : line;
  }
  const names = rest.replace(/^[-–—=→…]+ ?/, '');
  const isRunIn = names === rest;
  // "In Young" and "Player 2" are people.
  if (!waiting && isRunIn && /[a-z]/i.test(text)) return line;
  const isSentence = isRunIn && /^\P{L}*\p{Lu}/u.test(text) && /^\p{Ll}/u.test(names);
  const section = waiting ? 'notPlaying' : 'playing';
  return {
    ...line,
    body: isSentence ? '' : names,
    heading: { text: isSentence ? line.text : text, section, isRunIn },
  };
}

function readLine(text: string, paragraph: number): Line {
  const line = { text, paragraph, ...readMarker(text) };
  const headed = (section: Section, label = text, names = ''): Line => ({
    text,
    paragraph,
    body: names,
    heading: { text: label, section },
  });
  const cells = text.split(/[\t,;]/, 2);
  if (cells.length > 1 && cells.some(meansName))
    return headed(/first.?name.{1,2}(?:last|sur)/i.test(text) ? 'twoNameTable' : 'table');

  const [, label, rest = ''] = BRACKET_LABEL.exec(line.body) ?? COLON_LABEL.exec(line.body) ?? [];
  const section = sectionNamed(label ?? line.body, label !== undefined);
  if (line.marker === 'number' && !(label && section)) return line;
  if (section === 'detail' || section === 'rules') return headed(trimOrnaments(rest) ? 'other' : section);
  if (section) return headed(section, label, rest.trim());
  if (label === undefined) return line.marker ? line : withOpeningAsHeading(line);
  if (!trimOrnaments(rest)) return headed('other');
  // "Court 1: Ana, Bo" lists people, as does "Late: Cy", while "Ken: Going" is a person and a reply.
  const people = peopleAfter(label, rest);
  const isNobody = meansRole(label) || isFiller(label) || (isRemark(label) && !isAlsoName(label));
  const listsPeople = people.length > 1 || (isNobody && people.some((name) => SHORT_NAME.test(name)));
  return isAnnouncement(label) || /^(?:team|group|pair)\b/i.test(label) || listsPeople
    ? headed('other', label, rest.trim())
    : line;
}

/** Gives a waiting list its own line and colon, in "Ana, Bo Waitlist: Cy" and in "候補1.雅婷". */
function splitAtWaitlist(line: string): string[] {
  return line
    .replace(/^(?:WL?|R(?=\d+[.)]))\d+[.)]? /, 'WL: ')
    .replace(/^(?:[候备備] ?(?=\p{Nd})|(?:候[补補]|[备備]取)[一二三四五六七八九十][ .、])/u, '候補: ')
    .replace(/^(\p{L}+) ?(?=\p{Nd}+[.．、)])/u, (text, word: string) =>
      meansNotPlaying(word) ? `${word}: ` : text,
    )
    .replace(/ ([^\s:：]{1,20}[:：])/gu, (text, label: string, at: number, whole: string) =>
      meansNotPlaying(label) && /^\p{Nd}[.)]|[:：]\P{Nd}/u.test(whole.slice(0, at)) ? `\n${label}` : text,
    )
    .split('\n');
}

/** "ลา" (on leave) is somebody among plain names, unless it answers a "มา" (coming) that heads them. */
function withWeakHeadingAsText(line: Line, index: number, lines: readonly Line[]): Line {
  const { text, paragraph, heading } = line;
  if (!heading || !/^[\p{L}\p{M}]+$/u.test(trimOrnaments(text)) || !isWeakHeading(text)) return line;
  const plain = { text, paragraph, ...readMarker(text) };
  const [previous, next] = [lines[index - 1], lines[index + 1]];
  const isSetOff =
    (previous && previous.paragraph !== paragraph) ||
    [previous, next].some((other) => other && !other.heading && other.marker !== plain.marker) ||
    (next && /^\p{Ll}/u.test(next.text) && /^\p{Lu}/u.test(text)) ||
    (!plain.marker && trimOrnaments(text) !== text) ||
    lines.slice(0, index).some((above) => /^มา(?![ก-๎])/u.test(above.text));
  return isSetOff ? line : plain;
}

/** "Away" is a team where the message has a "Home" too. */
function withTeams(lines: Line[]): Line[] {
  const labels = lines.map(({ heading, text }) => trimOrnaments(heading?.text ?? text));
  const sides = labels.map(
    (label) => /^(home|away)(?: team| players)?\P{L}*$/u.exec(label.toLowerCase())?.[1],
  );
  if (!sides.includes('home') || !sides.includes('away')) return lines;
  return lines.map((line, index) =>
    sides[index]
      ? { ...line, body: line.heading ? line.body : '', heading: { text: labels[index]!, section: 'group' } }
      : line,
  );
}

/** Cuts a message into lines that each hold one heading or one item of a list. */
export function readLines(message: string): Line[] {
  const texts = message.split(/\r\n|[\n\r\u2028\u2029]/).map((text) => {
    const cleaned = text.split('\t').map(cleanLine).join('\t').trim();
    const said = MESSAGE_PREFIXES.reduce((rest, prefix) => rest.replace(prefix, ''), cleaned);
    return plainNumbering(said.replace(TRAILING_TAG, '$1'));
  });
  // "R1." marks a reserve only where there are others to play.
  const isAllR = texts.every((text) => /^(?:R\d+[.)]|$)/.test(text));
  let paragraph = 0;
  const lines = spaceOutNumbers(isAllR ? texts.map((text) => text.slice(1)) : texts).flatMap((text) => {
    if (text === '') paragraph++;
    return splitAtWaitlist(text)
      .flatMap(splitAtNumbers)
      .filter(Boolean)
      .map((part) => readLine(part, paragraph));
  });
  // "13 Jan" above "1. Ana" is no part of the numbering.
  const [first, second] = lines.filter(({ marker }) => marker === 'number');
  const isDate = first && second && /^\d+ /.test(first.text) && /^1[.)]/.test(second.text);
  return withTeams(lines)
    .map(withWeakHeadingAsText)
    .map((line) => (isDate && line === first ? { ...line, marker: undefined, body: line.text } : line));
}
