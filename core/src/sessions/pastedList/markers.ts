import { parseWholeNumber } from '../../common/text';

/** ①, ⑴, ⒈, ❶, ➀, ㉑, 🔟 and keycaps, which are numbers wherever they stand. */
const NUMBER_SIGN = /[①-⒛⓫-⓾❶-➓㉑-㉟㊱-㊿]\uFE0F?|🔟|(?:\d\uFE0F?\u20E3){1,3}/gu;
const NUMBERING = new RegExp(
  `^(?:${[
    new RegExp(`(?:${NUMBER_SIGN.source})[.．、)]?`, 'u'),
    // "1. Ken", "(2) Ken" and "3 Ken", but not a rating, a time or a date.
    /(?:[(（[#]|No\.? ?)?\p{Nd}{1,3}(?: ?[.．。、,，)）\]:：-]+(?!\p{Nd})|[番号號번](?:[.\s]|$)|\s(?![ap]m\b)|$)/u,
    // "１田中" needs no mark between, but "2Pac" is a name and "7時" a time.
    /\p{Nd}{1,3}(?![時时点點시]|[月월] ?\p{Nd}|[日円元人名位面일원명](?:\s|$))(?=[ก-ไぁ-ヿ一-鿿가-힣])/u,
    /\d{1,2}(?:st|nd|rd|th)[.:]? /u,
    /[一二三四五六七八九十]{1,3}[、.．]/u,
  ]
    .map(({ source }) => source)
    .join('|')})\\s*`,
  'iu',
);
const BULLET = /^[-–—*＊+•◦‣▪●○◯〇◎■□◆◇・･·@＠>✅✔✓☑]/u;
/** Emoji, bullets, quotes and a chat's *bold* and _italic_ marks. */
const ORNAMENT = /[\s\p{So}\p{Sk}\p{Sm}\p{Pd}\p{Cf}\uFE0F*＊_•‣〇・･·@＠"“”「」!！?？。…ㄱ-ㅣ]/u;

export function trimOrnaments(text: string): string {
  const characters = [...text];
  const isPlain = (character: string): boolean => !ORNAMENT.test(character);
  const first = characters.findIndex(isPlain);
  return first < 0 ? '' : characters.slice(first, characters.findLastIndex(isPlain) + 1).join('');
}

export interface MarkedLine {
  marker?: 'number' | 'bullet';
  /** What follows a number. A bullet stays, since a cross or a tilde there has a meaning. */
  body: string;
}

export function readMarker(line: string): MarkedLine {
  const start = line.indexOf(trimOrnaments(line));
  const number = NUMBERING.exec(line);
  if (number) return { marker: 'number', body: line.slice(number[0].length) };
  // A number can also follow an ornament, as in "✅ 1. Ken".
  const later = NUMBERING.exec(line.slice(start));
  if (later) return { marker: 'number', body: line.slice(0, start) + line.slice(start + later[0].length) };
  return { marker: BULLET.test(line) && !/^\*[^ ].*\*$/.test(line) ? 'bullet' : undefined, body: line };
}

export function isNumberedOne(line: string): boolean {
  return /^[^\p{L}\p{N}]*(?:No\.? ?)?0?[1๑❶➀➊一](?!\p{M}*\p{Nd})/iu.test(line.normalize('NFKC'));
}

const INLINE_NUMBER = /(^|[^\p{Nd}.．(（])([(（]?(\p{Nd}{1,3})[.．、)）](?!\p{Nd}))/gu;

/** Breaks "Players: 1. Ken 2. Mika" before each number. A numbering opens the line, or counts up. */
export function splitAtNumbers(line: string): string[] {
  // The "2)" that ends a remark such as "(court 2)" is no number of the list.
  const unremarked = line.replace(/[(（](?!\p{Nd}+[)）])[^()（）]*[)）]/gu, (remark) =>
    ' '.repeat(remark.length),
  );
  const numbers = [...unremarked.matchAll(INLINE_NUMBER)].map((found) => ({
    at: found.index + found[1]!.length,
    value: parseWholeNumber(found[3]!) ?? NaN,
    // In "選手1、選手2、" the numbers end names.
    canOpen: !/\p{L}/u.test(found[1]!),
  }));
  const first = numbers.findIndex(
    ({ value, canOpen, at }, index) => canOpen && (at === 0 || numbers[index + 1]?.value === value + 1),
  );
  const run = numbers.slice(first, first + 1);
  for (const number of first < 0 ? [] : numbers.slice(first + 1))
    if (number.canOpen || number.value === run.at(-1)!.value + 1) run.push(number);

  const cuts = [0, ...run.map(({ at }) => at), ...[...line.matchAll(NUMBER_SIGN)].map(({ index }) => index)];
  return [...new Set(cuts)]
    .sort((a, b) => a - b)
    .map((at, index, all) => line.slice(at, all[index + 1]).trim());
}

/** Turns "1 Ken 2 Mika" and "a. Ken" into the usual numbering. */
export function plainNumbering(line: string): string {
  const first = Number(/^\d+(?= )/.exec(line)?.[0]);
  let next = first;
  const dotted = line.replace(/(^| )(\d+)(?= \p{L})/gu, (text, _space, digits: string) => {
    if (Number(digits) !== next) return text;
    next++;
    return `${text}.`;
  });
  return next > first + 1
    ? dotted
    : line.replace(/^[a-z][.)] /, (letter) => `${letter.charCodeAt(0) - 'a'.charCodeAt(0) + 1}. `);
}

/** "1Ken" and "2Mika" are numbered where the lines around them count on, which "2Pac" alone does not. */
export function spaceOutNumbers(lines: readonly string[]): string[] {
  const numbers = lines.map((line) => parseWholeNumber(/^\p{Nd}*/u.exec(line)![0]) ?? NaN);
  return lines.map((line, index) =>
    numbers[index - 1] === numbers[index]! - 1 || numbers[index + 1] === numbers[index]! + 1
      ? line.replace(/^\p{Nd}+(?!st |nd |rd |th )(?=[A-Za-z])/u, '$& ')
      : line,
  );
}
