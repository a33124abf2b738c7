import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import subsetFont from 'subset-font';
import { root } from './run.mjs';
import { filesIn, hashOf } from './stale.mjs';

const OUTPUT = path.join(root, 'mobile/assets/generated');
const CACHE = path.join(root, '.cache/fonts');
const FAMILIES = { ja: 'JP', 'zh-Hans': 'SC', 'zh-Hant': 'TC', ko: 'KR', th: 'Thai' };
const WEIGHTS = { regular: '400Regular', bold: '700Bold' };
const DAYJS_LOCALES = { ja: 'ja', 'zh-Hans': 'zh-cn', 'zh-Hant': 'zh-tw', ko: 'ko', th: 'th' };
export const ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));

/** Whole Noto fonts weigh 5 to 11 MB each, so each is cut to the characters its catalogue and dates use. */
async function subset(language, weight) {
  const family = FAMILIES[language];
  const style = WEIGHTS[weight];
  const sources = [
    `mobile/locales/${language}`,
    'mobile/locales/languageNames.ts',
    `node_modules/dayjs/locale/${DAYJS_LOCALES[language]}.js`,
  ];
  const text = sources.flatMap(filesIn).map((file) => fs.readFileSync(file, 'utf8'));
  // Text shaping draws Thai ำ from its two parts.
  const used = `${ASCII}–·×${text.join('')}`;
  const parts = language === 'th' ? used.normalize('NFKD') : '';
  const characters = [...new Set(used + parts)].sort().join('');
  const cached = path.join(CACHE, hashOf([family, style, characters]));
  if (!fs.existsSync(cached)) {
    const whole = path.join(
      root,
      `node_modules/@expo-google-fonts/noto-sans-${family.toLowerCase()}/${style}/NotoSans${family}_${style}.ttf`,
    );
    fs.writeFileSync(cached, await subsetFont(fs.readFileSync(whole), characters, { targetFormat: 'sfnt' }));
  }
  fs.copyFileSync(cached, path.join(OUTPUT, `${language}-${weight}.ttf`));
}

export async function buildAssets() {
  for (const folder of [OUTPUT, CACHE]) fs.mkdirSync(folder, { recursive: true });
  for (const language of Object.keys(FAMILIES))
    for (const weight of Object.keys(WEIGHTS)) await subset(language, weight);
  const mark = sharp(path.join(root, 'mobile/assets/mark.svg'));
  await mark.clone().toFile(path.join(OUTPUT, 'mark.png'));
  await mark.clone().flatten({ background: '#0A1834' }).toFile(path.join(OUTPUT, 'icon.png'));
}
