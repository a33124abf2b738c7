import { cleanLine } from '../../common/text';
import { readMarker, trimOrnaments } from './markers';
import { isAnnouncement, isRemark, meansNotPlaying } from './vocabulary';

export interface ListedName {
  name: string;
  /** What stood in brackets after it, which may be all that tells two Kens apart. */
  aside?: string;
  /** Crossed out, or marked as waiting or away. */
  isWithdrawn: boolean;
  /** The "+1" of "Ken +1". */
  plus?: string;
}

export const BRACKETED = /[(（[【][^()（）[\]【】]*(?:[)）\]】]|$)/gu;
/** Brackets are matched too, so that no comma inside them separates. Never a space alone: names hold them. */
const SEPARATOR = new RegExp(
  `${BRACKETED.source}|([\\t,，、､;；/／|&＆]|・(?=[ぁ-ゖ一-鿿])| (?:and|dan|และ|กับ) |[+＋](?! ?(?:\\p{Nd}|guest))| (?=[@＠]))`,
  'gu',
);
/** What begins a remark with no brackets: a dash or colon, a time, lateness, a rating or a phone number. */
const REMARK_START =
  / [-–—=] ?|[-–—] |[:：→※]|\.\.| \p{Nd}+[分분]| (?:遅|晚到|[迟遲]到|늦)| ?(?:DUPR ?)?\p{Nd}{1,2}[.:．：]\p{Nd}| \p{Nd}+ ?(?:[ap]m\b|[時点點시])| [+\d][\d -]{7}/iu;
const PLUS = /[+＋] ?(?:\p{Nd}(?!\p{Nd})|guest)| [x×]\d$| \d[人名位명]$/u;
const CROSSED_OUT = /[❌✖✗✘❎🚫\u0336]|^[×△]|[×△]$|^~.+~$/u;
/** Scripts that write a name without spaces. Two words may be one person's, unless both are whole Korean names. */
const SPACED_NAMES =
  /^(?:[一-鿿々]{1,4}(?: [一-鿿々]{1,4}){2,}|[가-힣]{2,4}(?: [가-힣]{2,4}){2,}|[가-힣]{3} [가-힣]{3}|[ก-๎]{2,8}(?: [ก-๎]{2,8}){2,})$/u;

const hasLetters = (text: string): boolean => /\p{L}/u.test(text);
const isStatus = (text: string): boolean => isRemark(text) || meansNotPlaying(text);

function readName(piece: string): ListedName {
  const plus = PLUS.exec(piece)?.[0].trim();
  const asides = piece.match(BRACKETED) ?? [];
  const text = trimOrnaments(cleanLine(piece.replace(BRACKETED, ' ').replace(PLUS, ' ')));
  const remarkAt = REMARK_START.exec(text)?.index ?? text.length;
  const words = text.slice(0, remarkAt).trim().split(' ');
  const remarks = [...asides, text.slice(remarkAt)];
  // "Ken paid" and "王伟 已付", but not "Ken M", "Johnny Cash" or "Kim Ye in".
  while (words.length > 1 && !/^(?:[A-Z]|[a-z]{1,2}$)/.test(words.at(-1)!) && isStatus(words.at(-1)!))
    remarks.push(words.pop()!);
  return {
    name: trimOrnaments(words.join(' ')).replace(/(\p{L}{3})\.$/u, '$1'),
    aside: asides.find((aside) => !aside.split(/[,，、]/).some(isStatus)),
    isWithdrawn: CROSSED_OUT.test(piece) || remarks.some(meansNotPlaying),
    plus,
  };
}

/** Whether what follows a comma says something about the name before it, as in "Ken, 3.5" or "Ken, running late". */
function isAbout(previous: string, text: string, piece: string): boolean {
  const isSentence = /^\p{Lu}/u.test(previous) && /^\p{Ll}+ \p{Ll}\P{Lu}*$/u.test(piece.trim());
  return !hasLetters(text) || isStatus(text) || isAnnouncement(text) || isSentence || /\S@\S+\./.test(text);
}

/** The people on one line of a list, without what is written about them. */
export function readNames(line: string): ListedName[] {
  const names: ListedName[] = [];
  const pieces = line
    .replace(' w/', ' - ')
    .replace(SEPARATOR, (text, separator?: string) => (separator ? '\n' : text))
    .split('\n');
  for (const piece of pieces) {
    const previous = names.at(-1);
    const listed = readName(previous ? readMarker(piece.trim()).body : piece.trim());
    if (previous && /^[JS]r\.?$/.test(listed.name)) previous.name += ` ${listed.name}`;
    else if (previous && isAbout(previous.name, listed.name, piece))
      previous.isWithdrawn ||= listed.isWithdrawn || meansNotPlaying(listed.name);
    else if (SPACED_NAMES.test(listed.name) && !isAnnouncement(listed.name))
      names.push(...listed.name.split(' ').map((name) => ({ ...listed, name })));
    else if (hasLetters(listed.name)) names.push(listed);
  }
  return names;
}
