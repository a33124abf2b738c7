import fs from 'node:fs/promises';
import path from 'node:path';
import type { Font } from 'satori';
import type { Language } from '@pickleball/core/common/language';
import { FONT_FOLDER } from '../../fontFolder';

export type Family = 'Numerals' | 'Thai' | 'JP' | 'SC' | 'TC' | 'KR';

const HAN_FAMILIES: Partial<Record<Language, Family>> = { ja: 'JP', 'zh-Hant': 'TC', ko: 'TC' };
const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;
const HAN = /\p{sc=Han}/u;
const HANGUL = /\p{sc=Hangul}/u;
const THAI = /\p{sc=Thai}/u;
/** The Thai font, which is tiny, also has this much Latin. */
const FITS_THAI_FONT = /^[ -~À-ÿ–—·‘’“”…\p{sc=Thai}]*$/u;

/**
 * The families to try for `text`, in order. One Han character is written differently in Japan, China and Taiwan,
 * so kana decide, and without any the writer's language does.
 */
export function familiesFor(text: string, language: Language): Family[] {
  if (FITS_THAI_FONT.test(text)) return ['Thai'];
  // The Japanese font also serves other alphabets, since the Chinese ones set quotation marks at full width.
  const han = KANA.test(text) || !HAN.test(text) ? 'JP' : (HAN_FAMILIES[language] ?? 'SC');
  const first: Family[] = THAI.test(text) ? ['Thai'] : HANGUL.test(text) ? ['KR'] : [];
  return [...new Set<Family>([...first, han, 'SC', 'JP', 'TC', 'KR', 'Thai'])];
}

const loaded = new Map<Family, Font>();

/** Each file is read when first needed and then kept, since satori parses a buffer only once. */
export async function loadFonts(families: Family[]): Promise<Font[]> {
  const fonts: Font[] = [];
  for (const name of [...new Set(families)].sort()) {
    const font = loaded.get(name) ?? { name, data: await fs.readFile(path.join(FONT_FOLDER, `${name}.ttf`)) };
    loaded.set(name, font);
    fonts.push(font);
  }
  return fonts;
}
