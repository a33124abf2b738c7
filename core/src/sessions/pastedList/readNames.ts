import { cleanLine } from '../../common/text';
import { readMarker, trimOrnaments } from './markers';
import {
  isAlsoName,
  isAnnouncement,
  isRemark,
  isSmallTalk,
  meansNo,
  meansNotPlaying,
  meansPlaying,
} from './vocabulary';

export interface ListedName {
  name: string;
  /** What stood in brackets after it, which may be all that tells two Kens apart. */
  aside?: string;
  /** Crossed out, or marked as waiting or away. */
  isWithdrawn: boolean;
  /** The "+1" of "Ken +1". */
  plus?: string;
  /** Reads as a remark on the name before it, though it may be somebody. */
  isDoubtful?: boolean;
}

export const BRACKETED = /[(（[【][^()（）[\]【】]*(?:[)）\]】]|$)/gu;
/** Brackets are matched too, so that no comma inside them separates. Never a space alone: names hold them. */
const SEPARATOR = new RegExp(
  `${BRACKETED.source}|([\\t,，、､;；/／|&＆]|・(?=[ぁ-ゖ一-鿿])| (?:and|dan|vs\\.?|และ|กับ) |[+＋](?! ?(?:\\p{Nd}|guest))| (?=[@＠]))`,
  'gu',
);
/** What begins a remark with no brackets: a dash or colon, a time, lateness, a status, a rating or a phone number. */
const REMARK_START =
  / [-–—=] ?|[-–—] |[:：→※]|\.\.| \p{Nd}+[分분]| (?:遅|晚到|[迟遲]到|늦|paid$)|(?:[已未]付|[候替][补補]|[请請]假)$| ?(?:DUPR ?)?\p{Nd}{1,2}[.:．：]\p{Nd}| \p{Nd}+ ?(?:[ap]m\b|[時点點시])| [+\d][\d -]{7}/iu;
const PLUS = /[+＋] ?(?:\p{Nd}(?!\p{Nd})|guest)| [x×]\d$| \d[人名位명]$/u;
const CROSSED_OUT = /[❌✖✗✘❎🚫\u0336]|^[×△]|[×△]$|^~.+~$/u;
/** Scripts that write a name without spaces. Two words may be one person's, unless both are whole Korean names. */
const SPACED_NAMES =
  /^(?:[一-鿿々]{1,4}(?: [一-鿿々]{1,4}){2,}|[가-힣]{2,4}(?: [가-힣]{2,4}){2,}|[가-힣]{3} [가-힣]{3}|[ก-๎]{2,8}(?: [ก-๎]{2,8}){2,})$/u;

/** One or two capitalised words, or a few characters of a script without capitals. */
export const SHORT_NAME = /^(?:\p{Lu}\S*(?: \p{Lu}\S*)?|(?:\p{Lo}\p{M}*){1,4})$/u;
/** In "王 来" the second character is the given name, not "coming". */
const SPACED_OUT_NAME = /^[一-鿿] [来來]$/u;
const LONGEST_OPENING = 30;

const hasLetters = (text: string): boolean => /\p{L}/u.test(text);
const isStatus = (text: string): boolean => isRemark(text) || meansNotPlaying(text);

/** Cuts "Reserve 1 Dan" or "Waiting list - Dan" after the longest opening that passes the test. */
export function splitOpening(text: string, passes: (words: string) => boolean): [string, string] | undefined {
  const end = [...text.slice(0, LONGEST_OPENING).matchAll(/[\p{L}\p{M}](?=[\s\p{Nd}\p{Pd}#→…=])/gu)]
    .map(({ index, 0: letter }) => index + letter.length)
    .findLast((at) => passes(text.slice(0, at)));
  return end === undefined ? undefined : [text.slice(0, end), text.slice(end).trim()];
}

/** `tail` is what follows a dash or colon, unless it is a known remark. */
function readName(marked: string): ListedName & { tail: string } {
  const afterStatus = readMarker(splitOpening(marked, meansNotPlaying)?.[1] ?? '').body;
  const piece = /^[\p{Lu}\p{Lo}]/u.test(trimOrnaments(afterStatus)) ? afterStatus : marked;
  const plus = PLUS.exec(piece)?.[0].trim();
  const asides = piece.match(BRACKETED) ?? [];
  const text = trimOrnaments(cleanLine(piece.replace(BRACKETED, ' ').replace(PLUS, ' ')));
  const remarkAt = REMARK_START.exec(text)?.index ?? text.length;
  const words = text.slice(0, remarkAt).trim().split(' ');
  const remarks = [...asides, text.slice(remarkAt)];
  // "Ken paid" and "王伟 已付", but not "Ken M", "Johnny Cash" or "Kim Ye in".
  while (
    words.length > 1 &&
    !SPACED_OUT_NAME.test(text) &&
    !/^(?:[A-Z]|[a-z]{1,2}$)/.test(words.at(-1)!) &&
    isStatus(words.at(-1)!)
  )
    remarks.push(words.pop()!);
  const tail = trimOrnaments(/^ ?[-–—=:：→](.*)/.exec(text.slice(remarkAt))?.[1] ?? '');
  const saysNo = /^[:：]/.test(text.slice(remarkAt)) && meansNo(tail) && !/\p{Nd}/u.test(tail);
  return {
    name: trimOrnaments(words.join(' ')).replace(/(\p{L}{3})\.$/u, '$1'),
    aside: asides.find((aside) => !aside.split(/[,，、]/).some(isStatus)),
    isWithdrawn: saysNo || piece !== marked || CROSSED_OUT.test(piece) || remarks.some(meansNotPlaying),
    plus,
    tail: saysNo || isStatus(tail) || meansPlaying(tail) ? '' : tail,
  };
}

/** Whether what follows a comma says something about the name before it, as in "Ken, 3.5" or "Ken, running late". */
function isAbout(previous: string, text: string, piece: string): boolean {
  const isSentence = /^\p{Lu}/u.test(previous) && /^\p{Ll}+ \p{Ll}\P{Lu}*$/u.test(piece.trim());
  return (
    !hasLetters(text) ||
    isStatus(text) ||
    isSmallTalk(text) ||
    isAnnouncement(text) ||
    isSentence ||
    /\S@\S+\./.test(text)
  );
}

/** "New" is somebody in "Ton, Nan, New", and "M" is not in "Ken, M". */
function withLookalikes(names: ListedName[]): ListedName[] {
  const sure = names.map(({ isDoubtful }) => !isDoubtful);
  const isRowOfNames =
    sure.filter(Boolean).length > names.length / 2 || sure.some((one, index) => one && sure[index + 1]);
  return names.map((listed) =>
    isRowOfNames && /^[\p{Lu}\p{Lo}]\p{L}*$/u.test(listed.name) && isAlsoName(listed.name)
      ? { ...listed, isDoubtful: false }
      : listed,
  );
}

/** The people on one line of a list. Whatever else stands apart on it comes back as doubtful. */
export function readNames(line: string): ListedName[] {
  const names: ListedName[] = [];
  const pieces = line
    .replace(' w/', ' - ')
    .replace(SEPARATOR, (text, separator?: string) => (separator ? '\n' : text))
    .split('\n');
  let previous: ListedName | undefined;
  for (const piece of pieces) {
    const { tail, ...listed } = readName(previous ? readMarker(piece.trim()).body : piece.trim());
    if (previous && /^[JS]r\.?$/.test(listed.name)) previous.name += ` ${listed.name}`;
    else if (previous && isAbout(previous.name, listed.name, piece)) {
      if (!isAlsoName(listed.name) || pieces.length === 2)
        previous.isWithdrawn ||= listed.isWithdrawn || meansNotPlaying(listed.name);
      if (hasLetters(listed.name)) names.push({ ...listed, isDoubtful: true });
    } else if (SPACED_NAMES.test(listed.name) && !isAnnouncement(listed.name))
      names.push(...listed.name.split(' ').map((name) => ({ ...listed, name })));
    else if (hasLetters(listed.name)) names.push(listed);
    if (!names.at(-1)?.isDoubtful) previous = names.at(-1);
    if (hasLetters(tail)) names.push({ name: tail, isWithdrawn: false, isDoubtful: true });
  }
  return withLookalikes(names);
}

/** The people after a label: two in "So far: Ana, Bo", and none in "Ken: yes, paid". */
export function peopleAfter(label: string, rest: string): string[] {
  const names = readNames(rest).flatMap(({ name, isDoubtful }) => (isDoubtful ? [] : name));
  const [first] = names;
  return first === undefined || isAbout(label, first, first) || meansPlaying(first) || meansNo(first)
    ? []
    : names;
}
