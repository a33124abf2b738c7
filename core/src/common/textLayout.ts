/* For pictures, whose text can be neither measured nor wrapped by the platform that draws them. */

/** What no line may break inside: a character with its marks, its Thai vowels or the rest of its emoji. */
const CLUSTER = /[\u{1F1E6}-\u{1F1FF}]{2}|[เ-ไ]?.(?:[\p{M}ะาำ\u{1F3FB}-\u{1F3FF}]|\u200d.)*/gu;

/** In ems, for bold type in a wide system font. The first that matches counts. */
const WIDTHS: [RegExp, number][] = [
  [/[\p{M}\p{Cf}]/u, 0],
  [/[ fijlrtI.,:;'!|/()·-]/, 0.45],
  [/[MWmw@%ЖШЩЮжшщю]/, 1.1],
  [/[\u0e00-\u0e7f]/, 0.65],
  [/\p{Extended_Pictographic}/u, 1.3],
  [/[\u1100-\u11ff\u2014-\u{10FFFF}]/u, 1],
  [/[\p{Lu}&#<>+=]/u, 0.85],
];
const USUAL_WIDTH = 0.7;

/** An estimate, in ems, that errs on the wide side. */
export function textWidth(text: string): number {
  return [...text].reduce(
    (sum, character) => sum + (WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? USUAL_WIDTH),
    0,
  );
}

/** Lines at most `ems` wide, broken at spaces and hyphens, and inside a word only when it fits no line. */
export function wrapText(text: string, ems: number): string[] {
  const pieces = (text.match(/[^ -]*-|[^ -]+| /g) ?? []).flatMap((word) =>
    textWidth(word) > ems ? word.match(CLUSTER)! : word,
  );
  const lines = [''];
  for (const piece of pieces) {
    const line = lines.at(-1)!;
    if (piece !== ' ' && line && textWidth(line + piece) > ems) lines.push(piece);
    else lines[lines.length - 1] = line + piece;
  }
  return lines.map((line) => line.trim());
}
