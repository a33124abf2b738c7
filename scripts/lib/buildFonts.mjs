import fs from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { root } from './run.mjs';

const OUTPUT = path.join(root, 'dist/fonts');
const LAST_CODE_POINT = 0x3ffff;
/** Noto Sans SC has all of these, so another font needs only those whose regional form matters. */
const UNIFIED_HAN = /[\u3400-\u4db5\u4e00-\u9fa5]/u;

const noto = (family) => ({
  name: family,
  from: `noto-sans-${family.toLowerCase()}`,
  file: `700Bold/NotoSans${family}_700Bold.ttf`,
});
const FONTS = [
  { name: 'Numerals', from: 'bebas-neue', file: '400Regular/BebasNeue_400Regular.ttf' },
  noto('Thai'),
  noto('SC'),
  { ...noto('JP'), regionalHan: () => repertoireOf('shift_jis') },
  { ...noto('TC'), regionalHan: () => repertoireOf('big5') },
  { ...noto('KR'), regionalHan: () => new Set() },
];

/** Every character of a national two-byte encoding. */
function repertoireOf(encoding) {
  const decoder = new TextDecoder(encoding);
  const characters = new Set();
  for (let lead = 0x81; lead <= 0xfe; lead++)
    for (let trail = 0x40; trail <= 0xfe; trail++) characters.add(decoder.decode(Uint8Array.of(lead, trail)));
  return characters;
}

function charactersToKeep(regionalHan) {
  return Array.from({ length: LAST_CODE_POINT }, (_, index) => String.fromCodePoint(index + 1))
    .filter((character) => !regionalHan || !UNIFIED_HAN.test(character) || regionalHan.has(character))
    .join('');
}

/** The fonts of link previews. Users write the text, so together they keep every character of the originals. */
export async function buildFonts() {
  fs.rmSync(OUTPUT, { recursive: true, force: true });
  fs.mkdirSync(OUTPUT, { recursive: true });
  for (const { name, from, file, regionalHan } of FONTS) {
    const source = path.join(root, 'node_modules/@expo-google-fonts', from);
    const font = await subsetFont(
      fs.readFileSync(path.join(source, file)),
      charactersToKeep(regionalHan?.()),
      {
        targetFormat: 'sfnt',
        noHinting: true,
        dropTables: ['vhea', 'vmtx'],
      },
    );
    fs.writeFileSync(path.join(OUTPUT, `${name}.ttf`), font);
    fs.copyFileSync(path.join(source, 'LICENSE_FONT'), path.join(OUTPUT, `${name}.LICENSE.txt`));
  }
}
